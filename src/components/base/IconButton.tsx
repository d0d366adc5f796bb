import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS, SIZE, type ColorName } from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  muted: 'accent',
  brand: 'onBrand',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'muted' && styles.muted]}
    >
      {variant === 'brand' && <Gradient variant="brand" style={styles.gradient} />}
      <Icon name={icon} size={23} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
}));
