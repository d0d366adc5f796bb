import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from './builders';
import { type AppOptions, renderApp } from './renderApp';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  runEvent,
  selectOption,
} from './userActions';

/** The width of one day on the timeline of a 31-day month. */
export const DAY_WIDTH = 10;

export async function fillNewProduct(name: string, ingredients?: string) {
  await pressButton('Add product');
  await enterText('Name', name);
  if (ingredients) await enterText('Ingredients', ingredients);
}

export async function saveNewProduct(name: string, ingredients?: string) {
  await fillNewProduct(name, ingredients);
  await pressButton('Save');
}

export async function changeStatus(status: string) {
  await pressButton('Change status');
  await selectOption(status);
}

export async function setLevel(aspect: string, level: number) {
  const control = screen.getByRole('adjustable', { name: aspect });
  const slider = control.findByType(Slider);
  await runEvent(() => fireEvent(slider, 'valueChange', level));
}

export async function openCalendar() {
  await openTab('Calendar');
  const axis = screen.queryByTestId('day-axis');
  const layout = { width: 31 * DAY_WIDTH };
  if (axis) await runEvent(() => fireEvent(axis, 'layout', { nativeEvent: { layout } }));
}

export async function selectProducts(...names: string[]) {
  for (const name of names) {
    await pressElement(screen.getByRole('checkbox', { name: `Select ${name}` }));
  }
}

export async function compareProducts(firstName: string, secondName: string) {
  await openTab('Compatibility');
  await selectProducts(firstName, secondName);
  await pressButton('Compare');
}

export async function openSkinTendency() {
  await openTab('Compatibility');
  await pressButton('Skin Tendency');
}

/** Launches the app with one product, "Rice Toner" by default, and opens its Product Detail. */
export async function openProduct(
  overrides: Parameters<typeof buildRecord>[0] = {},
  { records = [], ...options }: AppOptions = {},
) {
  const record = buildRecord({ name: 'Rice Toner', ...overrides });
  const services = await renderApp({ records: [record, ...records], ...options });
  await pressButton(record.product.name);
  return { services, record };
}

export async function purchasePremium() {
  await pressButton('Purchase');
  await pressButton('Continue');
}
