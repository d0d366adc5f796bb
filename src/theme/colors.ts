import type { Aspect, Category } from '@/types/records';

const SHARED_COLORS = {
  brandStart: '#9B8CF5',
  brandEnd: '#FF8FC7',
  onBrand: '#1F1C31',
  alert: '#B3352A',
  onAlert: '#FFFFFF',
  media: '#0B0A12',
  onMedia: '#FFFFFF',
  scrim: 'rgba(20, 18, 31, 0.55)',
  scoreHigh: '#3FAE8B',
  scoreMedium: '#EFA02E',
  scoreLow: '#FF6B5B',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F2FF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9FF',
  divider: '#E3DDF5',
  outline: '#C9BFE6',
  inputBorder: '#9489BD',
  textPrimary: '#352F4F',
  textSecondary: '#6B6388',
  accent: '#6250C8',
  danger: '#B3352A',
  dangerTint: '#FFE6E1',
  success: '#1F7357',
  successTint: '#E1F5EE',
  warning: '#96500A',
  warningTint: '#FFF1D8',
  highlight: '#A82F74',
  highlightTint: '#FDE7F3',
  neutral: '#5B5673',
  neutralTint: '#ECEAF2',
  softStart: '#EDE9FF',
  softEnd: '#FCE8F4',
  toast: '#352F4F',
  onToast: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#14121F',
  surface: '#1F1C31',
  surfaceMuted: '#2D2947',
  divider: '#353050',
  outline: '#565078',
  inputBorder: '#756C9F',
  textPrimary: '#F3F0FF',
  textSecondary: '#B1A9CF',
  accent: '#B9ADFF',
  danger: '#FFA396',
  dangerTint: '#452325',
  success: '#7FDDBA',
  successTint: '#173A31',
  warning: '#FFCB7D',
  warningTint: '#40311A',
  highlight: '#FFA9D5',
  highlightTint: '#43223A',
  neutral: '#C4BFD9',
  neutralTint: '#2F2C40',
  softStart: '#2D2947',
  softEnd: '#3A2540',
  toast: '#48416E',
  onToast: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Pairs of text and background colours for tags, icon tiles and banners. */
export const TONES = {
  plain: { foreground: 'textPrimary', background: 'background' },
  accent: { foreground: 'accent', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  highlight: { foreground: 'highlight', background: 'highlightTint' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
  alert: { foreground: 'onAlert', background: 'alert' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Fills only: their contrast is too low for text. */
export const ASPECT_COLORS: Record<Aspect, string> = {
  redness: '#F0629B',
  tightness: '#4FA3E0',
  oiliness: '#EFA02E',
  pores: '#9B8CF5',
  breakouts: '#FF6B5B',
  scent: '#3FAE8B',
};

export interface CategoryPalette {
  body: string;
  cap: string;
  detail: string;
  /** `body` at 20% opacity. */
  tint: string;
}

function buildPalette(body: string, cap: string, detail: string = '#FFFFFF'): CategoryPalette {
  return { body, cap, detail, tint: `${body}33` };
}

export const CATEGORY_PALETTES: Record<Category, CategoryPalette> = {
  cleanser: buildPalette('#7CC4EE', '#3F8FC4'),
  toner: buildPalette('#8FDCC4', '#3AA384'),
  serum: buildPalette('#B3A6FA', '#6F5BDB'),
  moisturiser: buildPalette('#FFB1D6', '#DB5C9F'),
  sunscreen: buildPalette('#FFCF7D', '#E3932B'),
  base: buildPalette('#F3C3A2', '#B97B55'),
  lip: buildPalette('#FF8E9E', '#9C3F68', '#F2CF94'),
  eye: buildPalette('#9AA6F2', '#4B54A8'),
  other: buildPalette('#C9BFE6', '#8678B5'),
};
