import { buildRuleIndex, checkProductLabel, preloadCatalog } from '@/lib/ingredients';
import { yieldToEventLoop } from '@/storage/progress';

import type { ContentStores } from './contentStores';

type LabelStores = Pick<ContentStores, 'products' | 'rules'>;

/** Lets the first screen, or the transition after a save, finish first. */
export const PRELOAD_DELAY_MS = 500;
/** A quarter of a frame. A slice ends with the label that exceeds it. */
const TIME_SLICE_MS = 4;

/**
 * Fills the catalog and label caches in time slices, so that a screen that reads every label does
 * not parse them in one render. Stops when the records or rules change.
 */
export async function preloadLabels({ products, rules }: LabelStores): Promise<void> {
  const { records } = products.getState();
  const ruleIndex = buildRuleIndex(rules.getState().rules);
  let sliceStartMs = performance.now();
  preloadCatalog();
  for (const { product } of records) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      if (products.getState().records !== records) return;
      if (rules.getState().rules !== ruleIndex.rules) return;
      sliceStartMs = performance.now();
    }
    checkProductLabel(product, ruleIndex);
  }
}

/** Runs `preloadLabels` after each load and each change of the records or rules. */
export function scheduleLabelPreloading(stores: LabelStores): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    // After a failure, the screen that needs the label parses it again and reports the error.
    timer = setTimeout(() => preloadLabels(stores).catch(() => undefined), PRELOAD_DELAY_MS);
  }

  stores.products.subscribe(restartTimer);
  stores.rules.subscribe(restartTimer);
}
