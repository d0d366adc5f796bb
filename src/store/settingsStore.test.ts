import { DEFAULT_SETTINGS } from '@/types/settings';

import { createRecordServices, launchStores } from '../../test/support/recordStores';

it('stores both of two concurrent changes', async () => {
  const services = createRecordServices();
  const { updateSettings } = (await launchStores(services)).settings.getState();
  await Promise.all([updateSettings({ language: 'ja' }), updateSettings({ hasAiConsent: true })]);
  const { settings } = (await launchStores(services)).settings.getState();
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, language: 'ja', hasAiConsent: true });
});

it('rejects a reminderTime that is not a time of day', async () => {
  const { updateSettings } = (await launchStores()).settings.getState();
  await expect(updateSettings({ reminderTime: '24:00' })).rejects.toThrow('reminderTime');
});
