import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/base/Button';
import { CardRow } from '@/components/base/Card';
import { StackHeader } from '@/components/base/Header';
import { IconButton } from '@/components/base/IconButton';
import { Column } from '@/components/base/Layout';
import { Screen } from '@/components/base/Screen';
import { LIST_PROPS, pageStyles } from '@/components/base/ScrollPage';
import { MissingRecordScreen } from '@/components/state/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { sortReviewsNewestFirst } from '@/lib/reviews';
import type { StackScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme';

import { HistoryCard } from './HistoryCard';
import { IngredientsCard } from './IngredientsCard';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { ProductSummary } from './ProductSummary';
import { ReviewRow, ReviewsHeading } from './ReviewRows';
import { useProductActions } from './useProductActions';

const COLLAPSED_REVIEW_COUNT = 3;

export function ProductDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const { deletedRecord, changeStatus, deleteProduct } = useProductActions();
  const record = useRecord(productId) ?? deletedRecord;
  const [isExpanded, setIsExpanded] = useState(false);
  const reviews = useMemo(() => sortReviewsNewestFirst(record?.reviews ?? []), [record]);
  if (!record) return <MissingRecordScreen />;

  const visibleReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);
  // The heading is the first row of the reviews card.
  const rowCount = visibleReviews.length + 1;
  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('product.editTitle')}
        onPress={() => navigation.navigate('ProductEdit', { productId })}
      />
      <IconButton
        icon="trash-outline"
        label={t('product.delete')}
        onPress={() => deleteProduct(record)}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader actions={headerActions} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('product.changeStatus')}
            onPress={() => changeStatus(record)}
          />
          <Button
            icon="add"
            label={t('review.add')}
            onPress={() => navigation.navigate('ReviewEdit', { productId })}
          />
        </ButtonRow>
      }
    >
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={pageStyles.rows}
        data={visibleReviews}
        renderItem={({ item, index }) => (
          <CardRow index={index + 1} rowCount={rowCount}>
            <ReviewRow review={item} />
          </CardRow>
        )}
        ListHeaderComponent={
          <Column gap="md">
            <ProductSummary record={record} />
            {record.product.reminderDate && <NotificationsOffBanner />}
            <IngredientsCard product={record.product} />
            <CardRow index={0} rowCount={rowCount}>
              <ReviewsHeading reviews={reviews} />
            </CardRow>
          </Column>
        }
        ListFooterComponent={
          <Column gap="md" style={styles.listFooter}>
            {visibleReviews.length < reviews.length && (
              <Button
                variant="text"
                label={t('review.showAll', { count: reviews.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <HistoryCard record={record} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listFooter: { marginTop: SPACING.md } });
