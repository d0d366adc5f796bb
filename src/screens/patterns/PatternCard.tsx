import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Chip } from '@/components/base/Chip';
import { CountCaption } from '@/components/base/CountCaption';
import { Column, Row } from '@/components/base/Layout';
import { Tag } from '@/components/base/Tag';
import { MATCH_APPEARANCES } from '@/components/domain/matchAppearance';
import { ProductChips } from '@/components/domain/ProductChips';
import { useCatalogText } from '@/hooks/useCatalogText';
import { useRuleActions } from '@/hooks/useRuleActions';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import { useProductStore } from '@/hooks/useStores';
import {
  checkLabel,
  getCatalogIngredient,
  type IngredientPattern,
  type PatternReport,
  type ProductOutcome,
} from '@/lib/ingredients';
import { selectRecord } from '@/store/productStore';
import { RADIUS, useTheme } from '@/theme';

const MAX_DOT_COUNT = 10;

interface PatternCardProps {
  pattern: IngredientPattern;
  report: PatternReport;
}

export function PatternCard({ pattern, report }: PatternCardProps): ReactElement {
  const { t } = useTranslation();
  const { getEntryName } = useCatalogText();
  const { addRules } = useRuleActions();
  const ruleIndex = useRuleIndex();
  const names = pattern.ingredients.map(getEntryName);
  const unwatchedNames = names.filter((name) => checkLabel(name, ruleIndex).watchEntryCount === 0);
  const role = getCatalogIngredient(pattern.ingredients[0].catalogId)?.role;
  const subtitle = names.length > 1 ? t('patterns.together') : role && t(`role.${role}`);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Column fill>
          <AppText role="heading" variant="cardTitle">
            {names.join(' + ')}
          </AppText>
          {subtitle && (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
        {unwatchedNames.length > 0 ? (
          <Chip
            tone="accent"
            icon="add"
            label={t('rule.kind.watch')}
            accessibilityLabel={t('rule.addTo', { list: t('rule.kind.watch') })}
            onPress={() => addRules('watch', unwatchedNames)}
          />
        ) : (
          <Tag {...MATCH_APPEARANCES.watch} label={t('patterns.watching')} />
        )}
      </Row>
      <OutcomeCount
        outcome="reacted"
        productIds={pattern.reactedProductIds}
        totalCount={report.reactedCount}
      />
      <OutcomeCount
        outcome="tolerated"
        productIds={pattern.toleratedProductIds}
        totalCount={report.toleratedCount}
      />
    </Card>
  );
}

interface OutcomeCountProps {
  outcome: ProductOutcome;
  productIds: string[];
  totalCount: number;
}

function OutcomeCount({ outcome, productIds, totalCount }: OutcomeCountProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const products = useProductStore(
    useShallow((state) => productIds.flatMap((id) => selectRecord(state, id)?.product ?? [])),
  );
  const dotColor = outcome === 'reacted' ? colors.scoreLow : colors.scoreHigh;
  // Past MAX_DOT_COUNT products, the dots show the share.
  const dotCount = Math.min(totalCount, MAX_DOT_COUNT);
  const filledCount = (productIds.length * dotCount) / totalCount;
  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <CountCaption>
          {t(`patterns.count.${outcome}`, { productCount: productIds.length, totalCount })}
        </CountCaption>
        <Row gap="xs">
          {Array.from({ length: dotCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: index < filledCount ? dotColor : colors.surfaceMuted },
              ]}
            />
          ))}
        </Row>
      </Row>
      {products.length > 0 && (
        <ProductChips
          products={products}
          onSelect={(productId) => navigation.navigate('ProductDetail', { productId })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ dot: { width: 11, height: 11, borderRadius: RADIUS.pill } });
