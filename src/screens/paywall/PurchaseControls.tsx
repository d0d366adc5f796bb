import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Column, Row } from '@/components/base/Layout';
import { useAction } from '@/hooks/useAction';
import { usePremiumStore } from '@/hooks/useStores';
import type { Plan } from '@/types/premium';

type BillingStatus =
  'idle' | 'purchasing' | 'restoring' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

/** `plan` is undefined until the plans have loaded. Restore does not need them. */
export function PurchaseControls({ plan }: { plan: Plan | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchasePlan, restorePurchase } = usePremiumStore((state) => state);
  const { runAction } = useAction();
  const [status, setStatus] = useState<BillingStatus>('idle');

  async function startPurchase(): Promise<void> {
    if (!plan) return;
    setStatus('purchasing');
    setStatus((await purchasePlan(plan.id)) === 'failed' ? 'purchaseFailed' : 'idle');
  }

  async function startRestore(): Promise<void> {
    setStatus('restoring');
    const outcome = await restorePurchase();
    if (outcome !== 'restored') setStatus(outcome === 'failed' ? 'restoreFailed' : outcome);
  }

  return (
    <>
      {(status === 'purchaseFailed' ||
        status === 'restoreFailed' ||
        status === 'nothingToRestore') && <Banner tone="danger" message={t(`paywall.${status}`)} />}
      {plan && (
        <AppText variant="small" color="textSecondary" align="center">
          {t(`paywall.plan.${plan.period}.terms`, { price: plan.displayPrice })}
        </AppText>
      )}
      <Column>
        <Button
          label={t('paywall.purchase')}
          disabled={!plan}
          isLoading={status === 'purchasing'}
          onPress={() => runAction(startPurchase)}
        />
        <Row wrap justify="center">
          <Button
            variant="text"
            label={t('paywall.restore')}
            isLoading={status === 'restoring'}
            onPress={() => runAction(startRestore)}
          />
          <Button
            variant="text"
            label={t('document.terms.title')}
            onPress={() => navigation.navigate('Document', { name: 'terms' })}
          />
          <Button
            variant="text"
            label={t('document.privacy.title')}
            onPress={() => navigation.navigate('Document', { name: 'privacy' })}
          />
        </Row>
      </Column>
    </>
  );
}
