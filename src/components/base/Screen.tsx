import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

import { ToastOutlet } from './Toast';

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view at the bottom. */
  footer?: ReactNode;
  /** Uses the header's colour for the page, as forms do. */
  isPlain?: boolean;
  children: ReactNode;
}

/** Keeps the content clear of the system bars and the keyboard. */
export function Screen({ header, footer, isPlain, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so its window does not resize. On iOS, SCROLL_PROPS adds insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, isPlain && styles.plain]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      <ToastOutlet />
      {footer ? (
        <View
          style={[styles.footer, !isTab && styles.bar, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  plain: { backgroundColor: colors.surface },
  content: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  bar: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
