import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createAiClient } from '@/api/aiClient';

import {
  advanceTime,
  type AppOptions,
  buildRecord,
  buildRecords,
  buildRule,
  changeStatus,
  compareProducts,
  createTestServices,
  doublePressButton,
  expectAlert,
  expectHeading,
  expectNoText,
  expectText,
  fillNewProduct,
  openCalendar,
  openProduct,
  openSkinTendency,
  openTab,
  pressButton,
  purchasePremium,
  readRecords,
  renderApp,
  runEvent,
  saveNewProduct,
  type TextMatch,
} from '../test/support/app';

const RECORDS = buildRecords(2, () => ({
  ingredientsRaw: 'Water, Ethanol',
  reminderDate: '2027-01-17',
  reviews: [{ redness: 3 }, { pores: 1 }],
}));
const OPTIONS: AppOptions = {
  records: RECORDS,
  rules: [buildRule({ name: 'Ethanol' })],
  settings: { hasAiConsent: true },
};

async function visitScreen(buttonName: TextMatch, expectedHeading: string) {
  await pressButton(buttonName);
  expectHeading(expectedHeading);
  await pressButton('Back');
}

/** Opens every screen, saves, purchases and exports, and ends on the Collection. */
async function visitAllScreens() {
  await saveNewProduct('Rice Toner', 'Water, Ethanol');
  await pressButton('View product');
  await visitScreen('Edit history', 'Status history');
  await pressButton('Add review');
  await pressButton('Save');
  await pressButton('Back');
  await openCalendar();
  await visitScreen(/View day/, '20 January 2027');
  await compareProducts('Product 1', 'Product 2');
  await pressButton('Back');
  await visitScreen('Patterns', 'Patterns');
  await visitScreen('Skin Tendency', 'Skin Tendency');
  await openTab('Ingredients');
  await visitScreen('Ethanol', 'Ethanol');
  await visitScreen('New ingredient', 'New ingredient');
  await visitScreen('Check a label', 'Check a label');
  await openTab('Settings');
  await pressButton('Get Najimi Premium');
  await purchasePremium();
  await pressButton('Export backup');
  for (const title of ['Import backup', 'Privacy', 'Licences', 'Delete all data'])
    await visitScreen(title, title);
  await openTab('Collection');
}

it('renders every screen with text enlarged to 200%', async () => {
  await renderApp({ ...OPTIONS, device: { fontScale: 2 } });
  await visitAllScreens();

  expectText('Rice Toner');
});

describe('network access', () => {
  const { fetch, WebSocket, XMLHttpRequest } = globalThis;
  afterEach(() => void Object.assign(globalThis, { fetch, WebSocket, XMLHttpRequest }));

  it('happens only in the two AI actions', async () => {
    const requestedUrls: string[] = [];
    function blockRequest(target: string | Request): never {
      requestedUrls.push(typeof target === 'string' ? target : target.url);
      throw new Error('Network access is disabled in tests');
    }
    Object.assign(globalThis, {
      fetch: blockRequest,
      WebSocket: blockRequest,
      XMLHttpRequest: jest.fn(() => ({ open: (_: string, url: string) => blockRequest(url) })),
    });
    await renderApp({ ...OPTIONS, ai: createAiClient('https://najimi.invalid') });

    await visitAllScreens();
    expect(requestedUrls).toEqual([]);

    await pressButton('Rice Toner');
    await pressButton('Edit product');
    await pressButton('AI search');
    await pressButton('Use the draft');
    await pressButton('Back');
    await pressButton('Back');
    await openSkinTendency();
    await pressButton('Analyse');
    expect(requestedUrls).toEqual([
      'https://najimi.invalid/ai/autofill',
      'https://najimi.invalid/ai/analysis',
    ]);
  });
});

describe('launch', () => {
  it('keeps the splash screen until the records are read', async () => {
    const services = createTestServices();
    jest.spyOn(services.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
    await renderApp({ services });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expectNoText('Start your shelf');
  });

  it('does not wait for the billing service', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
    await renderApp({ services });

    expect(SplashScreen.hide).toHaveBeenCalled();
    expectHeading('Start your shelf');
  });
});

describe('an overlay', () => {
  it('is cancelled by Android Back', async () => {
    const { services, record } = await openProduct();
    await pressButton('Delete product');
    await runEvent(() => fireEvent(screen.getByTestId('modal'), 'requestClose'));

    expectHeading('Rice Toner');
    expect(await readRecords(services)).toEqual([record]);
  });

  it('opens once on a double tap', async () => {
    await renderApp(OPTIONS);
    await doublePressButton('Sort by');
    await pressButton('Close');

    expectHeading('Collection');
  });
});

if (Platform.OS === 'android') {
  it('asks before Android Back discards a draft', async () => {
    await renderApp();
    await fillNewProduct('Rice Toner');
    await runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expectHeading('Discard your changes?');
  });
}

it('hides a toast after its timeout', async () => {
  await openProduct();
  await changeStatus('Stopped');
  expectAlert('Stopped from today');

  await advanceTime(8_000);

  expectNoText('Stopped from today');
});

it('shows the error boundary on a render error, and the records after Retry', async () => {
  const services = createTestServices();
  const resolveSpy = jest.spyOn(services.photos, 'resolveUri').mockImplementation(() => {
    throw new Error('resolveUri failed');
  });
  // React logs the error that the boundary catches.
  const errorSpy = jest.mocked(console.error).mockImplementationOnce(() => {});
  await renderApp({
    services,
    records: [buildRecord({ name: 'Rice Toner', photoUri: 'photos/toner.jpg' })],
  });
  expectHeading('Something went wrong');

  errorSpy.mockClear();
  resolveSpy.mockRestore();
  await pressButton('Retry');

  expectText('Rice Toner');
});
