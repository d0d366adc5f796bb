import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  isOffline: boolean;
  setOffline(isOffline: boolean): void;
}

export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>()((set, get) => ({
    isOffline: false,
    setOffline(isOffline) {
      // NetInfo also reports other changes, and each update here starts an entitlement check.
      if (isOffline !== get().isOffline) set({ isOffline });
    },
  }));
}
