import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '@/store/createStores';
import type { CalendarDate } from '@/types/records';

export const StoresContext = createContext<Stores | null>(null);

/** For reading the latest state inside an event handler. It does not subscribe. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor');
  return stores;
}

type StoreHook<State> = <Value>(select: (state: State) => Value) => Value;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useSelectedState(select) {
    return useStore(getStore(useStores()), select);
  };
}

export const useAnalysisStore = createStoreHook((stores) => stores.analysis);
export const useDatasetStore = createStoreHook((stores) => stores.dataset);
export const useNetworkStore = createStoreHook((stores) => stores.network);
export const usePremiumStore = createStoreHook((stores) => stores.premium);
export const useProductStore = createStoreHook((stores) => stores.products);
export const useReminderStore = createStoreHook((stores) => stores.reminders);
export const useRuleStore = createStoreHook((stores) => stores.rules);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useToastStore = createStoreHook((stores) => stores.toast);

export function useToday(): CalendarDate {
  return useStore(useStores().today, (state) => state.today);
}
