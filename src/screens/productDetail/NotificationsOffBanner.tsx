import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, changePermission } = useNotificationPermission();
  if (status === 'granted' || status === 'unknown') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('reminder.notificationsOff')}
      action={{
        label: status === 'denied' ? t('common.openSettings') : t('reminder.allowNotifications'),
        onPress: changePermission,
      }}
    />
  );
}
