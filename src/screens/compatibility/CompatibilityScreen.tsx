import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/base/Button';
import { HeaderPanel, TabHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { LIST_PROPS, pageStyles } from '@/components/base/ScrollPage';
import { CollectionButton } from '@/components/domain/CollectionButton';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useRecordsWhileFocused } from '@/hooks/useRecords';
import { countReviews, rankProducts } from '@/lib/reviews';

import { CompatibilityCard } from './CompatibilityCard';
import { InsightLinks } from './InsightLinks';

const COMPARED_PRODUCT_COUNT = 2;

export function CompatibilityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecordsWhileFocused();
  const rankedProducts = useMemo(() => rankProducts(records), [records]);
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  // A third selection replaces the oldest.
  const toggleProduct = useCallback((productId: string) => {
    setToggledIds((ids) =>
      ids.includes(productId)
        ? ids.filter((id) => id !== productId)
        : [...ids, productId].slice(-COMPARED_PRODUCT_COUNT),
    );
  }, []);

  // A selected product can since have been deleted or have lost its reviews.
  const selectedIds = toggledIds.filter((id) =>
    rankedProducts.some(({ record }) => record.product.id === id),
  );
  if (selectedIds.length < toggledIds.length) setToggledIds(selectedIds);

  const [firstProductId, secondProductId] = selectedIds;
  const missingCount = COMPARED_PRODUCT_COUNT - selectedIds.length;
  const subtitle = [
    t('count.products', { count: rankedProducts.length }),
    t('count.reviews', { count: countReviews(records) }),
  ].join(' · ');
  return (
    <Screen
      header={<TabHeader title={t('tab.Compatibility')} subtitle={subtitle} />}
      footer={
        rankedProducts.length >= COMPARED_PRODUCT_COUNT && (
          <Button
            label={
              missingCount > 0
                ? t('compatibility.selectMore', { count: missingCount })
                : t('compare.title')
            }
            disabled={missingCount > 0}
            onPress={() => navigation.navigate('Compare', { firstProductId, secondProductId })}
          />
        )
      }
    >
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={6}
        contentContainerStyle={pageStyles.cards}
        data={rankedProducts}
        keyExtractor={({ record }) => record.product.id}
        renderItem={({ item: { record, latestReview } }) => (
          <CompatibilityCard
            record={record}
            latestReview={latestReview}
            isSelected={selectedIds.includes(record.product.id)}
            onToggle={toggleProduct}
          />
        )}
        ListHeaderComponent={
          <HeaderPanel>
            <InsightLinks />
          </HeaderPanel>
        }
        ListEmptyComponent={
          <StateLayout
            artwork={<IconArtwork icon="heart" />}
            title={t('compatibility.emptyTitle')}
            message={t('compatibility.emptyMessage')}
          >
            <CollectionButton />
          </StateLayout>
        }
      />
    </Screen>
  );
}
