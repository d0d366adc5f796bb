import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { Screen } from '@/components/base/Screen';
import { LIST_PROPS, pageStyles } from '@/components/base/ScrollPage';
import { useProductStore, useToday } from '@/hooks/useStores';
import { filterByStatus, searchRecords, sortRecords } from '@/lib/collection';
import type { ProductRecord } from '@/types/records';

import { EmptyCollection, NoResults } from './CollectionEmptyStates';
import { CollectionHeader, DEFAULT_VIEW } from './CollectionHeader';
import { ProductCard } from './ProductCard';

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const records = useProductStore((state) => state.records);
  const unreadableCount = useProductStore((state) => state.unreadableCount);
  const [view, setView] = useState(DEFAULT_VIEW);
  const listRef = useRef<FlatList<ProductRecord>>(null);
  useScrollToTop(listRef);

  const query = useDeferredValue(view.query ?? '');
  const sortedRecords = useMemo(
    () => sortRecords(records, view.order, today),
    [records, view.order, today],
  );
  const visibleRecords = useMemo(
    () => searchRecords(filterByStatus(sortedRecords, view.filter), query),
    [sortedRecords, view.filter, query],
  );

  return (
    <Screen header={<CollectionHeader records={records} view={view} onChange={setView} />}>
      <FlatList
        {...LIST_PROPS}
        ref={listRef}
        contentContainerStyle={pageStyles.cards}
        data={visibleRecords}
        keyExtractor={(record) => record.product.id}
        renderItem={({ item }) => <ProductCard record={item} />}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Banner
              tone="warning"
              message={t('collection.unreadable', { count: unreadableCount })}
            />
          ) : null
        }
        ListEmptyComponent={
          records.length === 0 ? (
            <EmptyCollection />
          ) : (
            <NoResults
              filter={view.filter}
              query={query}
              onShowAll={() => setView({ ...DEFAULT_VIEW, order: view.order })}
            />
          )
        }
      />
    </Screen>
  );
}
