import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { CATEGORY_PALETTES, type CategoryPalette } from '@/theme';
import type { Category } from '@/types/records';

const DRAWINGS: Record<Category, (palette: CategoryPalette) => ReactElement> = {
  cleanser: ({ body, cap, detail }) => (
    <G>
      <Path d="M20 9h24l-3 35H23z" fill={body} />
      <Rect x={19} y={7} width={26} height={4} rx={1.5} fill={cap} />
      <Rect x={23} y={44} width={18} height={12} rx={3} fill={cap} />
      <Circle cx={30} cy={27} r={4.5} fill={detail} opacity={0.85} />
      <Circle cx={36} cy={20} r={2.5} fill={detail} opacity={0.85} />
    </G>
  ),
  toner: ({ body, cap, detail }) => (
    <G>
      <Rect x={26} y={7} width={12} height={11} rx={2.5} fill={cap} />
      <Rect x={21} y={17} width={22} height={40} rx={7} fill={body} />
      <Rect x={25} y={31} width={14} height={16} rx={3} fill={detail} opacity={0.85} />
    </G>
  ),
  serum: ({ body, cap, detail }) => (
    <G>
      <Rect x={28} y={6} width={8} height={14} rx={4} fill={cap} />
      <Rect x={25} y={17} width={14} height={9} rx={2} fill={cap} />
      <Rect x={19} y={25} width={26} height={32} rx={8} fill={body} />
      <Path
        d="M32 33c3.5 4.5 5.5 7 5.5 10a5.5 5.5 0 0 1-11 0c0-3 2-5.5 5.5-10z"
        fill={detail}
        opacity={0.9}
      />
    </G>
  ),
  moisturiser: ({ body, cap, detail }) => (
    <G>
      <Path d="M23 23c0-5 6-5 8-11 5 3 10 6 10 11z" fill={body} opacity={0.7} />
      <Rect x={13} y={22} width={38} height={10} rx={3.5} fill={cap} />
      <Path d="M14 33h36v11a8 8 0 0 1-8 8H22a8 8 0 0 1-8-8z" fill={body} />
      <Rect x={23} y={38} width={18} height={8} rx={3} fill={detail} opacity={0.85} />
    </G>
  ),
  sunscreen: ({ body, cap, detail }) => (
    <G>
      <Rect x={25} y={8} width={14} height={11} rx={3} fill={cap} />
      <Rect x={17} y={18} width={30} height={38} rx={11} fill={body} />
      <Circle cx={32} cy={37} r={4.5} fill={detail} />
      <Path
        d="M32 27.5v2M32 44.5v2M22.5 37h2M39.5 37h2M25.3 30.3l1.4 1.4M37.3 42.3l1.4 1.4M25.3 43.7l1.4-1.4M37.3 31.7l1.4-1.4"
        stroke={detail}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  ),
  base: ({ body, cap, detail }) => (
    <G>
      <Path d="M28 8h14v4h-6v7h-8z" fill={cap} />
      <Rect x={25} y={17} width={14} height={8} rx={2} fill={cap} />
      <Rect x={20} y={24} width={24} height={33} rx={5} fill={body} />
      <Rect x={25} y={36} width={14} height={3} rx={1.5} fill={detail} />
      <Rect x={28} y={42} width={8} height={3} rx={1.5} fill={detail} />
    </G>
  ),
  lip: ({ body, cap, detail }) => (
    <G>
      <Path d="M26 17c0-4 8-10 11-9 1 .4 1 2 1 3v17H26z" fill={body} />
      <Rect x={24} y={27} width={16} height={10} rx={1.5} fill={detail} />
      <Rect x={22} y={36} width={20} height={21} rx={3.5} fill={cap} />
    </G>
  ),
  eye: ({ body, cap }) => (
    <G>
      <Rect x={18} y={24} width={12} height={33} rx={4} fill={body} />
      <Rect x={21} y={19} width={6} height={6} rx={1} fill={cap} />
      <Rect x={36} y={38} width={10} height={19} rx={4} fill={cap} />
      <Path
        d="M41 8v31M38.5 11h5M37.5 15h7M37 19h8M38 23h6"
        stroke={cap}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  ),
  other: ({ body, cap, detail }) => (
    <G>
      <Path d="M17 23h30l4 22a6 6 0 0 1-6 7H19a6 6 0 0 1-6-7z" fill={body} />
      <Rect x={15} y={18} width={34} height={6} rx={3} fill={cap} />
      <Path d="M32 30l2.2 5.8L40 38l-5.8 2.2L32 46l-2.2-5.8L24 38l5.8-2.2z" fill={detail} />
    </G>
  ),
};

/** The shapes of a category in a 64 by 64 box, for use inside an Svg. */
export function CategoryDrawing({ category }: { category: Category }): ReactElement {
  return DRAWINGS[category](CATEGORY_PALETTES[category]);
}

interface CategoryArtProps {
  category: Category;
  size: number;
}

export const CategoryArt = memo(function CategoryArt({
  category,
  size,
}: CategoryArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" pointerEvents="none">
      <CategoryDrawing category={category} />
    </Svg>
  );
});
