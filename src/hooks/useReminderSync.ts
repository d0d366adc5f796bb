import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useForeground } from './useForeground';
import { useDatasetStore, useSettingsStore, useStores } from './useStores';

/** Reconciles the scheduled notifications at launch, on foreground and after each change. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { products, reminders } = useStores();
  const isReady = useDatasetStore((state) => state.status === 'ready');
  const reminderTime = useSettingsStore((state) => state.settings.reminderTime);

  const syncReminders = useCallback(() => {
    // Unreadable storage is not an empty collection, so it must not cancel anything.
    if (!isReady) return;
    void reminders.getState().reconcileReminders(products.getState().records, reminderTime, {
      channelName: t('reminder.channelName'),
      formatContent: (productName) => ({
        title: productName,
        body: t('reminder.notificationBody'),
      }),
    });
  }, [isReady, products, reminders, reminderTime, t]);

  useEffect(() => {
    syncReminders();
    return products.subscribe(syncReminders);
  }, [products, syncReminders]);
  useForeground(syncReminders);
}
