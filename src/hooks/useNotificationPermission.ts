import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '@/services/notifications';

import { useReminderStore, useSettingsStore, useStores } from './useStores';
import { useSystemLinks } from './useSystemLinks';

type PermissionStatus = 'unknown' | 'granted' | 'askable' | 'denied';

interface NotificationPermissionControl {
  status: PermissionStatus;
  /** Shows the system prompt unless the app has asked before. Never rejects. */
  requestPermissionOnce: () => Promise<void>;
  /** Shows the system prompt if it can still appear, and otherwise the system settings. */
  changePermission: () => Promise<void>;
}

function getStatus(permission: NotificationPermission | null): PermissionStatus {
  if (!permission) return 'unknown';
  if (permission.isGranted) return 'granted';
  return permission.canAskAgain ? 'askable' : 'denied';
}

export function useNotificationPermission(): NotificationPermissionControl {
  const { t } = useTranslation();
  const { reminders, settings } = useStores();
  const { openSettings } = useSystemLinks();
  const wasAsked = useSettingsStore((state) => state.settings.notificationsAsked);
  const status = useReminderStore((state) => getStatus(state.permission));

  async function requestPermission(): Promise<void> {
    await Promise.allSettled([
      reminders.getState().requestPermission(t('reminder.channelName')),
      settings.getState().updateSettings({ notificationsAsked: true }),
    ]);
  }

  return {
    status,
    requestPermissionOnce: async () => {
      if (!wasAsked) await requestPermission();
    },
    changePermission: status === 'askable' ? requestPermission : openSettings,
  };
}
