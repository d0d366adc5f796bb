import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Column } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { useReviewText } from '@/hooks/useReviewText';
import { useToday } from '@/hooks/useStores';
import { countUseDays } from '@/lib/periods';
import { calculateScore, findWorstReaction } from '@/lib/reviews';
import { SPACING } from '@/theme';
import type { Levels, ProductRecord } from '@/types/records';

interface ProductColumnProps {
  record: ProductRecord;
  averageLevels: Levels;
}

/** The score is above the name so that both scores line up whatever the names' lengths. */
export function ProductColumn({ record, averageLevels }: ProductColumnProps): ReactElement {
  const { t } = useTranslation();
  const { describeDatedReaction } = useReviewText();
  const navigation = useNavigation();
  const { product, periods, reviews } = record;
  const useDayCount = countUseDays(periods, useToday());
  const worstReaction = findWorstReaction(reviews);
  return (
    <Touchable
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={styles.column}
    >
      <ProductThumbnail product={product} size={60} />
      <Column align="center">
        <AppText variant="figureLarge" color="accent">
          {calculateScore(averageLevels)}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {t('compare.averageScore')}
        </AppText>
      </Column>
      <Column style={styles.names}>
        <AppText variant="bodyStrong" align="center" numberOfLines={3}>
          {product.name}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {t('compare.useDays', { count: useDayCount })}
        </AppText>
        {worstReaction && (
          <AppText variant="smallStrong" color="danger" align="center">
            {describeDatedReaction(worstReaction)}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  names: { alignSelf: 'stretch' },
});
