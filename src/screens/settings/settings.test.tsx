import { screen } from '@testing-library/react-native';

import { ja } from '@/i18n/ja';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme';

import {
  type AppOptions,
  buildRecord,
  createTestServices,
  expectHeading,
  expectSaveFailure,
  expectText,
  fillNewProduct,
  getButton,
  openTab,
  pressButton,
  pressElement,
  purchasePremium,
  relaunchApp,
  renderApp,
  returnToForeground,
  selectOption,
} from '../../../test/support/app';

async function openSettings(options?: AppOptions) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

describe('the plan', () => {
  it('shows premium as active after a purchase', async () => {
    await openSettings();
    await pressButton('Get Najimi Premium');
    await purchasePremium();

    expectText('Active');
    expectText('Paid until 20 Jan 2028');
  });

  it('opens the subscriptions page of the store', async () => {
    const { systemLinks } = await openSettings({ isPremium: true });
    await pressButton('Manage subscription');

    expect(systemLinks.openedPages).toEqual(['subscriptions']);
  });
});

describe('notification permission', () => {
  it('is requested from its row', async () => {
    await openSettings();
    await pressButton('Notifications');

    expect(getButton('Notifications')).toHaveTextContent(/Allowed/);
  });

  it('is refreshed on return from the system settings', async () => {
    const services = createTestServices();
    services.notifications.permission = { isGranted: false, canAskAgain: false };
    await openSettings({ services });
    await pressButton('Notifications');
    expect(services.systemLinks.openedPages).toEqual(['settings']);

    services.notifications.permission = { isGranted: true, canAskAgain: true };
    await returnToForeground();

    expect(getButton('Notifications')).toHaveTextContent(/Allowed/);
  });
});

describe('appearance', () => {
  it('follows the phone until the user chooses', async () => {
    await openSettings({ device: { colorScheme: 'dark' } });
    expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_COLORS.textPrimary });

    await pressButton('Appearance');
    await selectOption('Light');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: LIGHT_COLORS.textPrimary });
  });

  it('stays unchanged when the write fails', async () => {
    const services = await openSettings();
    services.failingOperations.add('setItem');
    await pressButton('Appearance');
    await selectOption('Dark');

    expectSaveFailure();
    expect(getButton('Appearance')).toHaveTextContent(/Match phone/);
  });
});

describe('language', () => {
  it('changes at once and lasts after a restart', async () => {
    const services = await openSettings();
    await pressButton('Language');
    await selectOption('日本語');
    expectHeading(ja.tab.Settings);

    await relaunchApp(services);

    expectHeading(ja.tab.Collection);
  });

  it('follows the phone, also in the analysis request', async () => {
    const { ai } = await renderApp({
      device: { languageCode: 'ja' },
      isPremium: true,
      settings: { hasAiConsent: true },
      records: [buildRecord({ reviews: [{}, {}, {}] })],
    });
    await openTab(ja.tab.Compatibility);
    await pressButton(ja.tendency.title);
    await pressButton(ja.tendency.analyse);

    expect(ai.requestAnalysis.mock.calls[0][1]).toBe('ja');
  });
});

it('asks for AI consent again after it is revoked', async () => {
  await openSettings({ isPremium: true, settings: { hasAiConsent: true } });
  await pressElement(screen.getByRole('switch', { name: 'Share with AI', checked: true }));
  await openTab('Collection');
  await fillNewProduct('Rice Toner');
  await pressButton('AI search');

  expectHeading('Before you use AI');
});

it.each([
  ['Privacy', /the developer collects no data/],
  ['Disclaimers', /make no medical claim/],
  ['Licences', /checked against CosIng/],
])('opens the %s page', async (title, expectedText) => {
  await openSettings();
  await pressButton(title);

  expectText(expectedText);
});
