import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { ShelfArtwork } from '@/components/domain/ShelfArtwork';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useAddProduct } from '@/hooks/useAddProduct';
import type { StatusFilter } from '@/lib/collection';

export function EmptyCollection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  return (
    <StateLayout
      artwork={<ShelfArtwork />}
      title={t('collection.emptyTitle')}
      message={t('collection.emptyMessage')}
    >
      <Button icon="add" label={t('collection.addFirst')} onPress={addProduct} />
      <Button
        variant="text"
        label={t('collection.setUpWatchList')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Ingredients' })}
      />
    </StateLayout>
  );
}

interface NoResultsProps {
  filter: StatusFilter;
  query: string;
  onShowAll: () => void;
}

export function NoResults({ filter, query, onShowAll }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const cause = filter === 'all' || query.trim() !== '' ? 'search' : filter;
  return (
    <StateLayout
      artwork={
        cause === 'search' ? (
          <IconArtwork icon="search" />
        ) : (
          <ShelfArtwork width={180} categories={['cleanser', 'sunscreen']} />
        )
      }
      title={t(`collection.noResults.${cause}.title`)}
      message={t(`collection.noResults.${cause}.message`)}
    >
      <Button variant="secondary" label={t('collection.showAll')} onPress={onShowAll} />
    </StateLayout>
  );
}
