import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useSyncExternalStore } from 'react';

import { selectRecord } from '@/store/productStore';
import type { ProductRecord } from '@/types/records';

import { useProductStore, useStores } from './useStores';

/** Returns undefined without a `productId` and for a deleted product. */
export function useRecord(productId: string | undefined): ProductRecord | undefined {
  return useProductStore((state) => (productId ? selectRecord(state, productId) : undefined));
}

function skipSubscription(): () => void {
  return () => {};
}

/** Follows the records only while the screen is focused, so a save recomputes no hidden screen. */
export function useRecordsWhileFocused(): ProductRecord[] {
  const { products } = useStores();
  const subscribe = useIsFocused() ? products.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => products.getState().records);
}

/** Null in the first render, so that a screen appears before it parses every label. */
export function useDeferredRecords(): ProductRecord[] | null {
  return useDeferredValue<ProductRecord[] | null>(useRecordsWhileFocused(), null);
}
