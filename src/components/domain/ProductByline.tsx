import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import type { Product } from '@/types/records';

interface ProductBylineProps {
  product: Product;
  numberOfLines?: number;
}

export function ProductByline({ product, numberOfLines }: ProductBylineProps): ReactElement {
  const { t } = useTranslation();
  const category = t(`category.${product.category}`);
  return (
    <AppText variant="small" color="textSecondary" numberOfLines={numberOfLines}>
      {product.brand ? `${product.brand} · ${category}` : category}
    </AppText>
  );
}
