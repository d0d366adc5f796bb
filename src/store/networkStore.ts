import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  isOffline: boolean;
  setOffline(isOffline: boolean): void;
}

export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>()((set) => ({
    isOffline: false,
    setOffline: (isOffline) => set({ isOffline }),
  }));
}
