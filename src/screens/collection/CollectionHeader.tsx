import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/base/Header';
import { IconButton } from '@/components/base/IconButton';
import { useOptionSheet } from '@/components/base/overlay/useOptionSheet';
import { Segments } from '@/components/base/Segments';
import { TextBox } from '@/components/base/TextBox';
import { useAddProduct } from '@/hooks/useAddProduct';
import { usePremiumStore } from '@/hooks/useStores';
import {
  filterByStatus,
  SORT_ORDERS,
  STATUS_FILTERS,
  type SortOrder,
  type StatusFilter,
} from '@/lib/collection';
import { FREE_PRODUCT_LIMIT } from '@/lib/premium';
import type { ProductRecord } from '@/types/records';

interface CollectionView {
  filter: StatusFilter;
  order: SortOrder;
  /** Null while the search field is closed. */
  query: string | null;
}

export const DEFAULT_VIEW: CollectionView = { filter: 'all', order: 'recent', query: null };

interface CollectionHeaderProps {
  records: ProductRecord[];
  view: CollectionView;
  onChange: (view: CollectionView) => void;
}

export function CollectionHeader({ records, view, onChange }: CollectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const addProduct = useAddProduct();
  const chooseOption = useOptionSheet();
  const isPremium = usePremiumStore((state) => state.isPremium);
  const status = view.filter === 'all' ? undefined : view.filter;
  const addButton = (
    <IconButton
      variant="brand"
      icon="add"
      label={t('collection.add')}
      onPress={() => addProduct({ status })}
    />
  );

  if (records.length === 0) {
    return (
      <TabHeader
        title={t('tab.Collection')}
        subtitle={t('collection.noAccount')}
        actions={addButton}
      />
    );
  }

  async function chooseOrder(): Promise<void> {
    const order = await chooseOption({
      title: t('collection.sort'),
      options: SORT_ORDERS.map((value) => ({ value, label: t(`collection.order.${value}`) })),
      selectedValue: view.order,
    });
    if (order) onChange({ ...view, order });
  }

  const isSearching = view.query !== null;
  const inUseText = t('collection.inUseCount', { count: filterByStatus(records, 'in_use').length });
  const totalText =
    isPremium || records.length > FREE_PRODUCT_LIMIT
      ? t('count.products', { count: records.length })
      : t('collection.limitedCount', { productCount: records.length, limit: FREE_PRODUCT_LIMIT });
  return (
    <TabHeader
      title={t('tab.Collection')}
      subtitle={`${inUseText} · ${totalText}`}
      actions={
        <>
          <IconButton
            variant="muted"
            icon={isSearching ? 'close' : 'search-outline'}
            label={isSearching ? t('collection.closeSearch') : t('collection.search')}
            onPress={() => onChange({ ...view, query: isSearching ? null : '' })}
          />
          <IconButton
            variant="muted"
            icon="swap-vertical-outline"
            label={t('collection.sort')}
            onPress={chooseOrder}
          />
          {addButton}
        </>
      }
    >
      {view.query !== null && (
        <TextBox
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          label={t('collection.searchPlaceholder')}
          placeholder={t('collection.searchPlaceholder')}
          value={view.query}
          onChangeText={(query) => onChange({ ...view, query })}
        />
      )}
      <Segments
        label={t('collection.filter')}
        values={STATUS_FILTERS}
        selectedValue={view.filter}
        getLabel={(filter) => t(`status.${filter}`)}
        onSelect={(filter) => onChange({ ...view, filter })}
      />
    </TabHeader>
  );
}
