import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';
import type { Category } from '@/types/records';

import { CategoryDrawing } from './CategoryArt';

const SPARKLE_PATH = 'M0 -11Q2 -2 11 0Q2 2 0 11Q-2 2 -11 0Q-2 -2 0 -11z';

interface ShelfArtworkProps {
  /** The two products beside the jar. */
  categories?: [Category, Category];
  width?: number;
}

export function ShelfArtwork({
  categories = ['toner', 'serum'],
  width = 240,
}: ShelfArtworkProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width={width} height={(width * 188) / 240} viewBox="0 0 240 188">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colors.softStart} />
          <Stop offset={1} stopColor={colors.softEnd} />
        </LinearGradient>
      </Defs>
      <Circle cx={120} cy={94} r={94} fill={`url(#${gradientId})`} />
      <G transform="translate(4 58) scale(1.75)">
        <CategoryDrawing category={categories[0]} />
      </G>
      <G transform="translate(50 38) scale(2.1)">
        <CategoryDrawing category={categories[1]} />
      </G>
      <G transform="translate(138 80) scale(1.5)">
        <CategoryDrawing category="moisturiser" />
      </G>
      <Rect y={157} width={240} height={8} rx={4} fill={colors.outline} />
      <Path d={SPARKLE_PATH} transform="translate(194 48)" fill={colors.brandEnd} />
      <Path d={SPARKLE_PATH} transform="translate(206 35) scale(0.55)" fill={colors.brandEnd} />
      <Path d={SPARKLE_PATH} transform="translate(186 33) scale(0.4)" fill={colors.brandEnd} />
    </Svg>
  );
}
