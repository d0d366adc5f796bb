import { useNavigation } from '@react-navigation/native';

import type { Status } from '@/types/records';

import { usePremiumGate } from './usePremiumGate';

type AddProduct = (prefill?: { status?: Status; ingredientsRaw?: string }) => Promise<void>;

/** Opens Product Edit for a new product, by way of the Paywall at the free limit. */
export function useAddProduct(): AddProduct {
  const navigation = useNavigation();
  const { requireProductCapacity } = usePremiumGate();
  return async (prefill = {}) => {
    if (await requireProductCapacity()) navigation.navigate('ProductEdit', prefill);
  };
}
