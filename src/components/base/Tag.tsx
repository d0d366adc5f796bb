import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TONES, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Tag({ label, tone = 'plain', icon, isLarge = false }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const textSize = isLarge ? 'caption' : 'small';
  return (
    <Row
      gap="xs"
      style={[styles.tag, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={isLarge ? 14 : 13} color={foreground} />}
      <AppText
        variant={tone === 'plain' ? textSize : `${textSize}Strong`}
        color={foreground}
        numberOfLines={4}
      >
        {label}
      </AppText>
    </Row>
  );
}

export function TagGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 7 },
});
