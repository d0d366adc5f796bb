import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { memoiseByObject } from '@/lib/memoise';
import type { Language } from '@/types/settings';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { buildTypography, type Typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  typography: Typography;
}

export function buildTheme(isDark: boolean, language: Language): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    typography: buildTypography(language),
  };
}

export const ThemeContext = createContext(buildTheme(false, 'en'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that builds the style sheet once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoiseByObject((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
