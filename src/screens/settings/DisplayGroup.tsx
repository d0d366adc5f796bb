import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOptionSheet } from '@/components/base/overlay/useOptionSheet';
import { APPEARANCES, LANGUAGE_SETTINGS } from '@/types/settings';

import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { useSettings } from './useSettings';

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const chooseOption = useOptionSheet();
  const { settings, saveSettings } = useSettings();

  async function chooseAppearance(): Promise<void> {
    const appearance = await chooseOption({
      title: t('settings.appearance'),
      options: APPEARANCES.map((value) => ({
        value,
        label: t(`settings.appearanceName.${value}`),
      })),
      selectedValue: settings.appearance,
    });
    if (appearance) await saveSettings({ appearance });
  }

  async function chooseLanguage(): Promise<void> {
    const language = await chooseOption({
      title: t('settings.language'),
      options: LANGUAGE_SETTINGS.map((value) => ({
        value,
        label: t(`settings.languageName.${value}`),
      })),
      selectedValue: settings.language,
    });
    if (language) await saveSettings({ language });
  }

  return (
    <SettingsGroup title={t('settings.displayGroup')}>
      <SettingsRow
        icon="contrast-outline"
        title={t('settings.appearance')}
        value={t(`settings.appearanceName.${settings.appearance}`)}
        onPress={chooseAppearance}
      />
      <SettingsRow
        icon="language-outline"
        title={t('settings.language')}
        value={t(`settings.languageName.${settings.language}`)}
        onPress={chooseLanguage}
      />
    </SettingsGroup>
  );
}
