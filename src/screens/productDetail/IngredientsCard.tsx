import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { LinkButton } from '@/components/base/LinkButton';
import { Note } from '@/components/base/Note';
import { AiDraftBanner } from '@/components/domain/AiDraftBanner';
import { EmptyWatchListBanner } from '@/components/domain/EmptyWatchListBanner';
import { FragranceNotice } from '@/components/domain/FragranceNotice';
import { IngredientChips } from '@/components/domain/IngredientChips';
import { describeReport, MatchSection } from '@/components/domain/MatchList';
import { useAction } from '@/hooks/useAction';
import { useHasWatchRules, useRuleIndex } from '@/hooks/useRuleIndex';
import { useProductStore } from '@/hooks/useStores';
import { checkProductLabel } from '@/lib/ingredients';
import type { Product } from '@/types/records';

const COLLAPSED_ENTRY_COUNT = 6;

export function IngredientsCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAction();
  const confirmIngredients = useProductStore((state) => state.confirmIngredients);
  const hasWatchRules = useHasWatchRules();
  const report = checkProductLabel(product, useRuleIndex());
  const entryCount = report.entries.length;

  if (entryCount === 0) {
    const addButton = (
      <LinkButton
        icon="add"
        label={t('common.add')}
        onPress={() => navigation.navigate('ProductEdit', { productId: product.id })}
      />
    );
    return (
      <Card title={t('label.title')} accessory={addButton}>
        <AppText color="textSecondary">{t('label.empty')}</AppText>
        <Note>{t('label.disclaimer')}</Note>
      </Card>
    );
  }

  return (
    <Card title={t('label.title')} accessory={t('label.entryCount', { count: entryCount })}>
      {product.aiFilled && (
        <AiDraftBanner onConfirm={() => runAction(() => confirmIngredients(product.id))} />
      )}
      {hasWatchRules && (
        <AppText variant="caption" color="textSecondary">
          {describeReport(report, t)}
        </AppText>
      )}
      <IngredientChips
        report={report}
        productId={product.id}
        initialCount={COLLAPSED_ENTRY_COUNT}
      />
      <MatchSection
        title={t('label.possibleSection')}
        matches={report.possibleMatches}
        entryCount={entryCount}
      />
      {report.unitemisedFragrance && <FragranceNotice fragrance={report.unitemisedFragrance} />}
      {!hasWatchRules && <EmptyWatchListBanner />}
      <Note>{t('label.disclaimer')}</Note>
    </Card>
  );
}
