import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import {
  createThemedStyles,
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SHADOW,
  SIZE,
  SPACING,
  useTheme,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'accent',
  text: 'accent',
  destructive: 'onAlert',
  destructiveText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'neutral' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, disabled ? styles.disabled : styles[variant]]}
    >
      {variant === 'primary' && !disabled && <Gradient variant="brand" style={styles.gradient} />}
      {/* Flattening this view while its screen is being removed crashes Android. */}
      <Row collapsable={false} gap="xs" justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} color={labelColor} />}
        <AppText
          variant={variant === 'text' ? 'bodyStrong' : 'button'}
          color={labelColor}
          align="center"
        >
          {label}
        </AppText>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

/** Buttons of equal width, side by side or, with enlarged text, stacked. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > FIXED_SHAPE_FONT_SCALE;
  if (isStacked) return <Column gap="sm">{children}</Column>;
  return (
    <Row gap="md">
      {Children.map(children, (child) => (
        <Column fill>{child}</Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  primary: { boxShadow: SHADOW.button },
  secondary: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: colors.alert },
  destructiveText: { minHeight: SIZE.touchTarget },
  // A disabled label can say what is missing, so it keeps its contrast.
  disabled: { opacity: 1, backgroundColor: colors.neutralTint },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.button },
  hidden: { opacity: 0 },
}));
