import { createStore } from 'zustand/vanilla';

import { buildRuleIndex, groupProductsByRule } from '@/lib/ingredients';

import { PRELOAD_DELAY_MS, preloadLabels, scheduleLabelPreloading } from './labelPreloading';
import { buildNamedRule } from '../../test/support/ingredientMatching';

/** Loads three products. Reading one label advances `performance.now` by a whole frame. */
function loadStores() {
  const readLabel = jest.fn(() => 'Aqua, Parfum');
  jest.spyOn(performance, 'now').mockImplementation(() => readLabel.mock.calls.length * 16);
  const products = Array.from({ length: 3 }, () =>
    Object.defineProperty({}, 'ingredientsRaw', { get: readLabel }),
  );
  const stores = {
    products: createStore(() => ({ records: [] })),
    rules: createStore(() => ({ rules: [buildNamedRule('Fragrance')] })),
  };
  scheduleLabelPreloading(stores);
  stores.products.setState({ records: products.map((product) => ({ product })) });
  return { stores, products, readLabel };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('label preloading', () => {
  it('reads no label before PRELOAD_DELAY_MS', async () => {
    const { readLabel } = loadStores();
    await jest.advanceTimersByTimeAsync(PRELOAD_DELAY_MS - 1);
    expect(readLabel).not.toHaveBeenCalled();
  });

  it('leaves no label for a screen to parse', async () => {
    const { stores, products, readLabel } = loadStores();
    await jest.runAllTimersAsync();
    readLabel.mockClear();
    groupProductsByRule(products, buildRuleIndex(stores.rules.getState().rules));
    expect(readLabel).not.toHaveBeenCalled();
  });

  it('matches the labels again after the rules change', async () => {
    const { stores } = loadStores();
    await jest.runAllTimersAsync();
    const rules = [buildNamedRule('Ethanol')];
    const findNameTargets = jest.spyOn(buildRuleIndex(rules), 'findNameTargets');
    stores.rules.setState({ rules });
    await jest.runAllTimersAsync();
    expect(findNameTargets).toHaveBeenCalled();
  });

  it('yields when a time slice ends', () => {
    const { stores, readLabel } = loadStores();
    void preloadLabels(stores);
    expect(readLabel).toHaveBeenCalledTimes(1);
  });

  it('stops reading records that have been replaced', async () => {
    const { stores, readLabel } = loadStores();
    void preloadLabels(stores);
    stores.products.setState({ records: [] });
    await jest.runAllTimersAsync();
    expect(readLabel).toHaveBeenCalledTimes(1);
  });
});
