import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export interface SystemLinks {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the subscription list of the platform's app store. */
  openSubscriptions(): Promise<void>;
}

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createDeviceSystemLinks(): SystemLinks {
  return {
    openSettings: () => Linking.openSettings(),
    async openSubscriptions() {
      await Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
      );
    },
  };
}
