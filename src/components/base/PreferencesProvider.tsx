import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/hooks/useStores';
import { createI18n, resolveLanguage } from '@/i18n';
import { buildTheme, ThemeContext } from '@/theme';

/** Provides the language and theme chosen in Settings, which default to the phone's. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const languageSetting = useSettingsStore((state) => state.settings.language);
  const systemAppearance = useColorScheme();
  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);

  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const language = resolveLanguage(languageSetting, systemLanguageCodes);
  const theme = useMemo(() => buildTheme(isDark, language), [isDark, language]);
  const i18n = useMemo(() => createI18n(language), [language]);

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
