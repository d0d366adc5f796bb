import type { TextStyle } from 'react-native';

import type { Language } from '@/types/settings';

type FontSet = Record<'regular' | 'semibold' | 'bold', TextStyle>;

const PRETENDARD_FONTS: FontSet = {
  regular: { fontFamily: 'Pretendard-Regular' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

// Pretendard Std has no Japanese glyphs.
const SYSTEM_FONTS: FontSet = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

const FIGURE_FONT: TextStyle = { fontFamily: 'Nunito-ExtraBold' };

export type TextVariant =
  | 'title'
  | 'subtitle'
  | 'heading'
  | 'cardTitle'
  | 'button'
  | 'body'
  | 'bodyStrong'
  | 'caption'
  | 'captionStrong'
  | 'small'
  | 'smallStrong'
  | 'tiny'
  | 'figureSmall'
  | 'figure'
  | 'figureLarge';

export type Typography = Record<TextVariant, TextStyle>;

export function buildTypography(language: Language): Typography {
  const { regular, semibold, bold } = language === 'ja' ? SYSTEM_FONTS : PRETENDARD_FONTS;
  return {
    title: { ...bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
    subtitle: { ...bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
    heading: { ...bold, fontSize: 18, lineHeight: 26 },
    cardTitle: { ...semibold, fontSize: 16, lineHeight: 22 },
    button: { ...bold, fontSize: 16, lineHeight: 22 },
    body: { ...regular, fontSize: 15, lineHeight: 22 },
    bodyStrong: { ...semibold, fontSize: 15, lineHeight: 22 },
    caption: { ...regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { ...semibold, fontSize: 13, lineHeight: 18 },
    small: { ...regular, fontSize: 12, lineHeight: 16 },
    smallStrong: { ...semibold, fontSize: 12, lineHeight: 16 },
    tiny: { ...regular, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
    figureSmall: { ...FIGURE_FONT, fontSize: 15, lineHeight: 20 },
    figure: { ...FIGURE_FONT, fontSize: 21, lineHeight: 28 },
    figureLarge: { ...FIGURE_FONT, fontSize: 42, lineHeight: 52 },
  };
}
