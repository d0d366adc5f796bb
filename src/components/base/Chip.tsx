import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/theme';

import { Row } from './Layout';
import { Tag, type TagProps } from './Tag';
import { Touchable } from './Touchable';

/** Brings a 32-point tag to the size of a touch target. */
const TOUCH_PADDING = 6;

interface ChipProps extends Omit<TagProps, 'isLarge'> {
  onPress: () => void;
  accessibilityLabel?: string;
  /** Makes the chip one option of a choice. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function Chip({
  onPress,
  accessibilityLabel,
  isSelected,
  disabled,
  ...tagProps
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? tagProps.label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Tag isLarge {...tagProps} {...(isSelected && { tone: 'accent', icon: 'checkmark' })} />
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING / 2,
  },
  group: { columnGap: TOUCH_PADDING },
});
