import { Linking, Platform } from 'react-native';

import { createDeviceSystemLinks } from './systemLinks';

describe('createDeviceSystemLinks', () => {
  it('opens the system settings', async () => {
    await createDeviceSystemLinks().openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the subscriptions of the platform's app store", async () => {
    await createDeviceSystemLinks().openSubscriptions();
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });
});
