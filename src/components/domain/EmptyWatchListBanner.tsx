import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';

export function EmptyWatchListBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon="flask-outline"
      message={t('label.emptyWatchList')}
      action={{
        label: t('rule.add'),
        onPress: () => navigation.navigate('RuleEdit', { kind: 'watch' }),
      }}
    />
  );
}
