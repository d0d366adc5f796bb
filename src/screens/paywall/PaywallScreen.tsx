import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { StackHeader } from '@/components/base/Header';
import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Layout';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { ShelfArtwork } from '@/components/domain/ShelfArtwork';
import { StateLayout } from '@/components/state/StateLayout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePremiumStore } from '@/hooks/useStores';
import { FREE_PRODUCT_LIMIT } from '@/lib/premium';
import type { StackScreenProps } from '@/navigation/routes';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/types/premium';

import { PlanList } from './PlanList';
import { PurchaseControls } from './PurchaseControls';
import { usePlanSelection } from './usePlanSelection';

const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  products: 'infinite',
  photos: 'camera',
  aiSearch: 'sparkles',
  skinTendency: 'analytics',
};

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const selection = usePlanSelection();
  // Where space is short, the plans come before the benefits so that they show without scrolling.
  const isCompact = useIsCompact();
  const requestedFeature = route.params.feature;

  if (isPremium) {
    return (
      <Screen isPlain header={<StackHeader isModal />}>
        <ScrollPage>
          <StateLayout
            artwork={<ShelfArtwork />}
            title={t('paywall.successTitle')}
            message={t('paywall.successMessage')}
          >
            <Button label={t('paywall.continue')} onPress={navigation.goBack} />
          </StateLayout>
        </ScrollPage>
      </Screen>
    );
  }

  return (
    <Screen
      isPlain
      header={<StackHeader isModal />}
      footer={<PurchaseControls plan={selection.selectedPlan} />}
    >
      <ScrollPage layout="form">
        <Column align="center" gap="xs">
          {!isCompact && <ShelfArtwork width={140} />}
          <AppText role="heading" variant="title" align="center">
            {t('paywall.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`paywall.reason.${requestedFeature ?? 'none'}`, { limit: FREE_PRODUCT_LIMIT })}
          </AppText>
        </Column>
        {isCompact && <PlanList selection={selection} />}
        <Column gap="sm">
          {PREMIUM_FEATURES.map((feature) => (
            <Row key={feature} gap="md">
              <IconTile
                icon={FEATURE_ICONS[feature]}
                tone={feature === requestedFeature ? 'brand' : 'accent'}
              />
              <Column fill>
                <AppText variant="bodyStrong">{t(`paywall.feature.${feature}.title`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`paywall.feature.${feature}.description`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
        {!isCompact && <PlanList selection={selection} />}
      </ScrollPage>
    </Screen>
  );
}
