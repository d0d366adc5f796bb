import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { CardHeading } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { TrendLine } from '@/components/chart/TrendLine';
import { ReviewSummary } from '@/components/domain/ReviewSummary';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useStores';
import { calculateScore } from '@/lib/reviews';
import { SPACING } from '@/theme';
import type { Review } from '@/types/records';

/** `reviews` is sorted newest first. */
export function ReviewsHeading({ reviews }: { reviews: Review[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const oldestReview = reviews.at(-1);
  return (
    <View style={styles.row}>
      <CardHeading
        title={t('review.listTitle')}
        accessory={
          oldestReview &&
          t('review.countSince', { count: reviews.length, date: formatDate(oldestReview.date) })
        }
      />
      {reviews.length === 0 && <AppText color="textSecondary">{t('review.empty')}</AppText>}
      {reviews.length > 1 && <TrendLine scores={reviews.map(calculateScore).reverse()} />}
    </View>
  );
}

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  return (
    <Touchable
      accessibilityHint={t('review.editTitle')}
      onPress={() =>
        navigation.navigate('ReviewEdit', { productId: review.productId, reviewId: review.id })
      }
      style={styles.row}
    >
      <Row gap="xs">
        <Column fill>
          <AppText variant="bodyStrong">
            {review.date === today ? t('date.today') : formatDate(review.date)}
          </AppText>
        </Column>
        <AppText variant="captionStrong" color="accent">
          {t('review.score', { score: calculateScore(review) })}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Row>
      <ReviewSummary review={review} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.md, padding: SPACING.lg } });
