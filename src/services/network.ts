import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export function createDeviceNetwork(): NetworkService {
  // The default reachability check contacts a Google host every 60 s on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not disable the AI actions.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected === false)),
  };
}
