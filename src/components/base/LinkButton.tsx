import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** A small text action beside a heading or a field label. */
export function LinkButton({ label, onPress, icon }: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={17} color="accent" />}
      <AppText variant="bodyStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    // The touch target overflows the row so that the row keeps the height of its text.
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
