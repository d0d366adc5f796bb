import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/base/Tag';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePremiumStore } from '@/hooks/useStores';
import { useSystemLinks } from '@/hooks/useSystemLinks';
import { FREE_PRODUCT_LIMIT } from '@/lib/premium';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function PlanGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const { openSubscriptions } = useSystemLinks();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const expiresAt = usePremiumStore((state) => state.entitlement?.expiresAt);
  return (
    <SettingsGroup title={t('settings.planGroup')}>
      {isPremium ? (
        <SettingsRow
          icon="sparkles"
          title={t('paywall.title')}
          subtitle={
            expiresAt ? t('settings.paidUntil', { date: formatTimestamp(expiresAt) }) : undefined
          }
          trailing={<Tag tone="success" label={t('settings.active')} />}
        />
      ) : (
        <SettingsRow
          icon="sparkles-outline"
          title={t('settings.upgrade')}
          subtitle={t('settings.freePlan', { limit: FREE_PRODUCT_LIMIT })}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      <SettingsRow
        icon="card-outline"
        title={t('settings.manageSubscription')}
        onPress={openSubscriptions}
      />
    </SettingsGroup>
  );
}
