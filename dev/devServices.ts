import { createAiClient, type AiClient } from '@/api/aiClient';
import { createDeviceServices, type Services } from '@/appServices';
import { toCalendarDate, toLocalInstant } from '@/lib/dates';
import { createPremiumStore } from '@/store/premiumStore';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DevOptions } from './devOptions';
import { FAKE_AI_PORT, SERVER_PORT } from './ports';
import { loadScenario } from './scenarios';
import { createBrowserBackupFiles } from './standIns/browserBackupFiles';
import { createBrowserPhotos } from './standIns/browserPhotos';
import { FakeBilling } from './standIns/fakeBilling';
import { createFakeClock } from './standIns/fakeClock';
import { createFakeNetwork } from './standIns/fakeNetwork';
import { createFakeNotifications } from './standIns/fakeNotifications';
import { createFakeSystemLinks } from './standIns/fakeSystemLinks';
import { createMemoryStorage } from './standIns/memoryStorage';

export const IS_BROWSER = Platform.OS === 'web';

function createDevAiClient(outcome: DevOptions['ai'] = 'server'): AiClient | null {
  if (outcome === 'none') return null;
  const host = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return createAiClient(
    outcome === 'server'
      ? `http://${host}:${SERVER_PORT}`
      : `http://${host}:${FAKE_AI_PORT}/${outcome}`,
  );
}

function createBrowserServices({
  notifications: promptAnswer = 'grant',
  scenario,
}: DevOptions): Partial<Services> {
  const notifications = createFakeNotifications();
  notifications.promptAnswer = promptAnswer;
  notifications.permission.isGranted = promptAnswer === 'grant';
  return {
    backupFiles: createBrowserBackupFiles(),
    notifications,
    photos: createBrowserPhotos(),
    systemLinks: createFakeSystemLinks(),
    // Generated collections exceed a browser's storage quota.
    ...(scenario?.startsWith('generated') && { storage: createMemoryStorage() }),
  };
}

async function createDevBilling(services: Services, options: DevOptions): Promise<FakeBilling> {
  const { plan, billing: outcome = 'success' } = options;
  const premium = createPremiumStore(services);
  await premium.getState().loadEntitlement();

  const billing = new FakeBilling(services.clock);
  // Without a `plan` option, a purchase survives a reload.
  billing.isSubscribed = plan ? plan !== 'free' : premium.getState().isPremium;
  billing.requiresRestore = plan === 'restorable';
  if (outcome === 'loading') billing.plansPending = true;
  else billing.outcome = outcome;
  return billing;
}

/** Returns the device services with stand-ins as `options` selects. A `scenario` replaces the data. */
export async function createDevServices(options: DevOptions): Promise<Services> {
  const services: Services = {
    ...createDeviceServices(undefined),
    ...(IS_BROWSER && createBrowserServices(options)),
    ai: createDevAiClient(options.ai),
  };
  if (options.today) services.clock = createFakeClock(toLocalInstant(options.today, '12:00'));
  if (options.network === 'offline') {
    const network = createFakeNetwork();
    network.setOffline(true);
    services.network = network;
  }
  services.billing = await createDevBilling(services, options);
  if (options.scenario)
    await loadScenario(options.scenario, services.storage, toCalendarDate(services.clock.now()));
  // bench/screens.spec.ts times the launch from this mark.
  performance.mark('servicesReady');
  return services;
}
