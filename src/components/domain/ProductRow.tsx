import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { SIZE } from '@/theme';
import type { Product } from '@/types/records';

import { formatByline } from './ProductByline';
import { ProductThumbnail } from './ProductThumbnail';

interface ProductRowProps {
  product: Product;
  /** Defaults to the brand and category. */
  subtitle?: string;
}

export function ProductRow({ product, subtitle }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={product.name}
      subtitle={subtitle ?? formatByline(product, t)}
      leading={<ProductThumbnail product={product} size={SIZE.touchTarget} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  );
}
