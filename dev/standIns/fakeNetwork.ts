import type { NetworkService } from '@/services/network';

export interface FakeNetwork extends NetworkService {
  readonly isOffline: boolean;
  setOffline(isOffline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isOffline = false;

  return {
    get isOffline() {
      return isOffline;
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOffline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      listeners.forEach((listener) => listener(isOffline));
    },
  };
}
