import type { ReactElement } from 'react';

import { createThemedStyles, FIXED_SHAPE_FONT_SCALE, RADIUS, SIZE } from '@/theme';

import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Touchable } from '../Touchable';

interface GridCellProps {
  label: string;
  accessibilityLabel: string;
  columnCount: number;
  isSelected: boolean;
  /** Marks today, this month or this year. */
  isCurrent?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day, month, hour or minute in a picker. */
export function GridCell({
  label,
  accessibilityLabel,
  columnCount,
  isSelected,
  isCurrent,
  disabled,
  onPress,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isCurrent ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current, { width: getCellWidth(columnCount) }]}
    >
      {isSelected && <Gradient variant="brand" style={styles.gradient} />}
      <AppText
        variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onBrand' : unselectedColor}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Just under an equal share, so that rounding never wraps the last cell of a row. */
export function getCellWidth(columnCount: number): `${number}%` {
  return `${99.9 / columnCount}%`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  current: { backgroundColor: colors.surfaceMuted },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
}));
