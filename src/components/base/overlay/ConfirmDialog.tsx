import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SPACING, TRANSITION_MS } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { useOverlay } from './OverlayProvider';

interface ConfirmOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showOverlay = useOverlay();
  return useCallback(
    async (options) =>
      (await showOverlay<boolean>((close) => <ConfirmDialog {...options} onAnswer={close} />)) ??
      false,
    [showOverlay],
  );
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.scrim}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <Column
          gap="xl"
          collapsable={false}
          onAccessibilityEscape={() => onAnswer(false)}
          style={styles.dialog}
        >
          <Column gap="sm" align="center">
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          <Column gap="sm">
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Column>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 64,
  },
  dialog: { padding: SPACING.xxl, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
