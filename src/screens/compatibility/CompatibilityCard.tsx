import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Layout';
import { SelectionMark } from '@/components/base/SelectionMark';
import { Touchable } from '@/components/base/Touchable';
import { LevelBars } from '@/components/chart/LevelBars';
import { ScoreRing } from '@/components/chart/ScoreRing';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReviewText } from '@/hooks/useReviewText';
import { findWorstReaction } from '@/lib/reviews';
import { createThemedStyles, SIZE, SPACING } from '@/theme';
import type { ProductRecord, Review } from '@/types/records';

interface CompatibilityCardProps {
  record: ProductRecord;
  latestReview: Review;
  isSelected: boolean;
  onToggle: (productId: string) => void;
}

export const CompatibilityCard = memo(function CompatibilityCard({
  record: { product, reviews },
  latestReview,
  isSelected,
  onToggle,
}: CompatibilityCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeDatedReaction } = useReviewText();
  const isCompact = useIsCompact();
  const worstReaction = findWorstReaction(reviews);
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        style={styles.content}
      >
        <Row gap="md" style={styles.summary}>
          {!isCompact && <ProductThumbnail product={product} size={46} />}
          <Column fill justify="center" style={styles.names}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {product.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('count.reviews', { count: reviews.length })}
              {latestReview.scentPreference &&
                ` · ${t(`scentSummary.${latestReview.scentPreference}`)}`}
            </AppText>
            {worstReaction && (
              <AppText variant="small" color="danger">
                {describeDatedReaction(worstReaction)}
              </AppText>
            )}
          </Column>
          <ScoreRing levels={latestReview} size={48} />
        </Row>
        <LevelBars levels={latestReview} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('compatibility.select', { name: product.name })}
        onPress={() => onToggle(product.id)}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, borderWidth: 2, borderColor: colors.surface },
  selectedCard: { borderColor: colors.accent },
  content: { gap: SPACING.md, padding: SPACING.md },
  summary: { alignItems: 'flex-start', paddingLeft: 34 },
  names: { alignSelf: 'stretch' },
  checkbox: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: SIZE.input,
    height: 70,
    justifyContent: 'center',
    paddingLeft: 10,
  },
}));
