import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import type { Product } from '@/types/records';

export function formatByline({ brand, category }: Product, t: TFunction): string {
  return [brand, t(`category.${category}`)].filter(Boolean).join(' · ');
}

interface ProductBylineProps {
  product: Product;
  numberOfLines?: number;
}

export function ProductByline({ product, numberOfLines }: ProductBylineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="small" color="textSecondary" numberOfLines={numberOfLines}>
      {formatByline(product, t)}
    </AppText>
  );
}
