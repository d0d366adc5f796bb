import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SIZE, SPACING, TONES, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Banner({
  message,
  tone,
  icon = 'alert-circle',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Column fill align="flex-start">
        <AppText role={isError ? 'alert' : undefined} variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={14} color={foreground} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.tile },
  action: {
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
