import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Column } from '@/components/base/Layout';
import { SelectionMark } from '@/components/base/SelectionMark';
import { Touchable } from '@/components/base/Touchable';
import { LoadingState } from '@/components/state/LoadingState';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import type { PlanSelection } from './usePlanSelection';

export function PlanList({ selection }: { selection: PlanSelection }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { plans, isLoading, selectedPlan, selectPlan, reloadPlans } = selection;

  if (isLoading) return <LoadingState message={t('paywall.loadingPlans')} />;
  if (plans.length === 0) {
    return (
      <Column gap="sm">
        <Banner tone="warning" icon="cloud-offline" message={t('paywall.plansFailed')} />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={reloadPlans}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('paywall.plans')}>
      {plans.map((plan) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-checked={plan === selectedPlan}
          onPress={() => selectPlan(plan.id)}
          style={[styles.plan, plan === selectedPlan && styles.selectedPlan]}
        >
          <SelectionMark isSelected={plan === selectedPlan} />
          <Column fill>
            <AppText variant="cardTitle">{t(`paywall.plan.${plan.period}.name`)}</AppText>
            <AppText variant="small" color="textSecondary">
              {t(`paywall.plan.${plan.period}.renewal`)}
            </AppText>
          </Column>
          <AppText variant="figure">{plan.displayPrice}</AppText>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.button,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.surfaceMuted },
}));
