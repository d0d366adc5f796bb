import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/base/overlay/Sheet';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { TimeSheet } from './TimeSheet';
import { useSettings } from './useSettings';

export function ReminderGroup(): ReactElement {
  const { t } = useTranslation();
  const showSheet = useSheet();
  const { settings, saveSettings } = useSettings();
  const { status, changePermission } = useNotificationPermission();

  async function chooseTime(): Promise<void> {
    const reminderTime = await showSheet<string>((close) => (
      <TimeSheet initialTime={settings.reminderTime} onSelect={close} />
    ));
    if (reminderTime) await saveSettings({ reminderTime });
  }

  return (
    <SettingsGroup title={t('reminder.channelName')}>
      <SettingsRow
        icon="notifications-outline"
        title={t('settings.notifications')}
        value={t(`settings.permission.${status}`)}
        onPress={changePermission}
      />
      <SettingsRow
        icon="alarm-outline"
        title={t('settings.reminderTime')}
        value={settings.reminderTime}
        onPress={chooseTime}
      />
    </SettingsGroup>
  );
}
