import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme, type ColorName, type TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
