import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { SIZE, SPACING, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Drops the side padding, for a parent that has its own. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  isFlush,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const style = [styles.row, isFlush && styles.flush];
  const isValueStacked = useIsCompact();
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="cardTitle" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {value !== undefined && isValueStacked && (
          <AppText variant="captionStrong" color="textSecondary">
            {value}
          </AppText>
        )}
      </Column>
      {value !== undefined && !isValueStacked && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  value: { maxWidth: '35%' },
});
