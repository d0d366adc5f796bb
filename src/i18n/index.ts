import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language, type LanguageSetting } from '@/types/settings';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `systemLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageCodes: (string | null)[],
): Language {
  return setting === 'system' ? (systemLanguageCodes.find(isLanguage) ?? 'en') : setting;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders strings as text, so HTML escapes would be shown literally.
    interpolation: { escapeValue: false },
  });
  return instance;
}
