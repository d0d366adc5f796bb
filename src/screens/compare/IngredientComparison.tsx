import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Divider, Row } from '@/components/base/Layout';
import { Note } from '@/components/base/Note';
import { Tag, TagGroup } from '@/components/base/Tag';
import { IngredientChips } from '@/components/domain/IngredientChips';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import {
  checkProductLabel,
  compareIngredients,
  getProductEntries,
  type IngredientEntry,
} from '@/lib/ingredients';
import type { Product } from '@/types/records';

const COLLAPSED_ENTRY_COUNT = 8;

interface IngredientComparisonProps {
  first: Product;
  second: Product;
}

export function IngredientComparison({ first, second }: IngredientComparisonProps): ReactElement {
  const { t } = useTranslation();
  const unlabelledProducts = [first, second].filter(
    (product) => getProductEntries(product).length === 0,
  );
  if (unlabelledProducts.length > 0) {
    return (
      <Card title={t('label.title')}>
        {unlabelledProducts.map(({ id, name }) => (
          <AppText key={id} color="textSecondary">
            {t('compare.noIngredients', { name })}
          </AppText>
        ))}
      </Card>
    );
  }

  const { shared, onlyInFirst, onlyInSecond } = compareIngredients(
    getProductEntries(first),
    getProductEntries(second),
  );
  return (
    <Card title={`${t('compare.shared')} · ${shared.length}`}>
      <EntryList product={first} entries={shared} />
      <Divider />
      <Row gap="md" align="flex-start">
        <ExclusiveColumn product={first} entries={onlyInFirst} />
        <ExclusiveColumn product={second} entries={onlyInSecond} />
      </Row>
      <Note>{t('label.disclaimer')}</Note>
    </Card>
  );
}

interface EntryListProps {
  product: Product;
  entries: IngredientEntry[];
}

function ExclusiveColumn({ product, entries }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column fill gap="sm">
      <Column>
        <AppText variant="captionStrong" numberOfLines={1}>
          {product.name}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {`${t('compare.exclusive')} · ${entries.length}`}
        </AppText>
      </Column>
      {product.aiFilled && (
        <TagGroup>
          <Tag tone="neutral" icon="sparkles" label={t('ai.draftTag')} />
        </TagGroup>
      )}
      <EntryList product={product} entries={entries} />
    </Column>
  );
}

function EntryList({ product, entries }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const report = checkProductLabel(product, useRuleIndex());
  if (entries.length === 0) return <AppText color="textSecondary">{t('common.none')}</AppText>;
  const entryMatches = report.entryMatches.map((match) =>
    match?.confidence === 'exact' ? match : null,
  );
  return (
    <IngredientChips
      report={{ ...report, entryMatches }}
      entries={entries}
      productId={product.id}
      initialCount={COLLAPSED_ENTRY_COUNT}
    />
  );
}
