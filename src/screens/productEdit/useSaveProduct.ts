import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useStores } from '@/hooks/useStores';
import { createInitialPeriods } from '@/lib/periods';
import { playSaveHaptic } from '@/services/haptics';
import type { Product } from '@/types/records';

import type { ProductFormValues } from './productForm';

/** The returned function resolves with null if the user leaves the Paywall without premium. */
export function useSaveProduct(
  productId: string | undefined,
): (values: ProductFormValues) => Promise<Product | null> {
  const { products } = useStores();
  const { requireProductCapacity } = usePremiumGate();
  const { requestPermissionOnce } = useNotificationPermission();

  return async ({ status, startDate, useStartDate, ...input }) => {
    if (!productId && !(await requireProductCapacity())) return null;

    const { createProduct, updateProduct } = products.getState();
    const { product } = productId
      ? await updateProduct(productId, input)
      : await createProduct(input, createInitialPeriods(status, startDate, useStartDate));
    playSaveHaptic();
    if (product.reminderDate) await requestPermissionOnce();
    return product;
  };
}
