import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { SIZE } from '@/theme';
import type { Product } from '@/types/records';

import { ProductThumbnail } from './ProductThumbnail';

interface ProductRowProps {
  product: Product;
  subtitle?: string;
  trailing?: ReactNode;
  isFlush?: boolean;
}

export function ProductRow({ product, ...rowProps }: ProductRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      title={product.name}
      leading={<ProductThumbnail product={product} size={SIZE.touchTarget} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  );
}
