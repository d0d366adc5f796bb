import { renderAsync, screen } from '@testing-library/react-native';
import { type Locale, useLocales } from 'expo-localization';
import { AppState, DeviceEventEmitter, Dimensions, useColorScheme } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/appServices';
import { type Dataset, EMPTY_DATASET } from '@/storage/dataset';
import { createRepository } from '@/storage/repository';
import type { Settings } from '@/types/settings';

import { createTestServices, type TestServices } from './createTestServices';
import { NOW } from './recordStores';
import { APP_STATE_EVENT, waitForIdle } from './userActions';

export interface AppOptions extends Partial<Omit<Dataset, 'settings'>> {
  settings?: Partial<Settings>;
  services?: TestServices;
  /** Replaces `services.ai`. */
  ai?: Services['ai'];
  isPremium?: boolean;
  device?: { colorScheme?: 'light' | 'dark'; fontScale?: number; languageCode?: string };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

function configureDevice({
  colorScheme = 'light',
  fontScale = 1,
  languageCode = 'en',
}: AppOptions['device'] = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  jest.mocked(useLocales).mockReturnValue([{ languageCode } as Locale]);
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_, listener) => DeviceEventEmitter.addListener(APP_STATE_EVENT, listener));
}

/** Stores the given data and launches the app. Each test starts at noon on 20 January 2027. */
export async function renderApp({
  services = createTestServices(),
  ai = services.ai,
  isPremium,
  device,
  ...data
}: AppOptions = {}) {
  configureDevice(device);
  if (isPremium) services.billing.isSubscribed = true;
  if (Object.keys(data).length > 0) {
    const settings = { ...EMPTY_DATASET.settings, ...data.settings };
    await createRepository(services.storage).replaceDataset({
      ...EMPTY_DATASET,
      ...data,
      settings,
    });
  }
  await renderAsync(<App services={{ ...services, ai }} />);
  await waitForIdle();
  return services;
}

export async function relaunchApp(services: TestServices) {
  await screen.unmountAsync();
  services.storage.restartProcess();
  await renderApp({ services });
}
