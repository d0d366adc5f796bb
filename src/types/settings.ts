export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export interface Settings {
  /** Local time of day as `HH:mm`. */
  reminderTime: string;
  appearance: Appearance;
  language: LanguageSetting;
  notificationsAsked: boolean;
  hasAiConsent: boolean;
  lastExportAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  reminderTime: '09:00',
  appearance: 'system',
  language: 'system',
  notificationsAsked: false,
  hasAiConsent: false,
  lastExportAt: null,
};
