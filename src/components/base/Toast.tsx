import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToastStore } from '@/hooks/useStores';
import type { Toast } from '@/store/toastStore';
import { createThemedStyles, RADIUS, SIZE, SPACING, TRANSITION_MS } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

/** Hides each toast after its duration, however many screens it is shown on. */
export function ToastTimer(): null {
  const { toast, hideToast } = useToastStore((state) => state);
  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
  return null;
}

/** Shows the current toast while the surrounding screen is focused. */
export function ToastOutlet(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastBar toast={toast} /> : null;
}

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const hideToast = useToastStore((state) => state.hideToast);
  const { message, isError, action } = toast;
  useAnnouncement(message);

  // On iOS, the keyboard would cover the toast.
  useEffect(() => {
    if (toast.isError) Keyboard.dismiss();
  }, [toast]);

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[styles.toast, isError && styles.error]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onToast" />
      <AppText role="alert" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="bodyStrong" color="onToast" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.toast,
  },
  error: { backgroundColor: colors.alert },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
}));
