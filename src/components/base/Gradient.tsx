import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientProps extends ViewProps {
  variant: 'brand' | 'soft';
}

export function Gradient({ variant, ...viewProps }: GradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[`${variant}Start`], colors[`${variant}End`]]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
