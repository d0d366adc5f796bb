import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/base/Chip';
import type { Product } from '@/types/records';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 30;

interface ProductChipsProps {
  products: Product[];
  onSelect: (productId: string) => void;
}

export function ProductChips({ products, onSelect }: ProductChipsProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <ChipGroup>
      {products.slice(0, visibleCount).map(({ id, name }) => (
        <Chip key={id} label={name} onPress={() => onSelect(id)} />
      ))}
      {products.length > visibleCount && (
        <Chip
          tone="accent"
          icon="chevron-down"
          label={t('common.showMore', { count: products.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ChipGroup>
  );
}
