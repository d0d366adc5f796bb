import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { useAddProduct } from '@/hooks/useAddProduct';
import { useProductStore } from '@/hooks/useStores';

/** The next step of an empty state: add a product or, if there are some, choose one. */
export function CollectionButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  const hasProducts = useProductStore((state) => state.records.length > 0);
  if (!hasProducts) return <Button icon="add" label={t('collection.add')} onPress={addProduct} />;
  return (
    <Button
      label={t('collection.choose')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true })}
    />
  );
}
