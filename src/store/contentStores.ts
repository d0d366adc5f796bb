import type { StoreApi } from 'zustand/vanilla';

import type { Dataset } from '@/storage/dataset';

import type { AnalysisState } from './analysisStore';
import type { ProductState } from './productStore';
import { indexRecords } from './recordIndex';
import type { RuleState } from './ruleStore';
import type { SettingsState } from './settingsStore';

/** The stores that each hold one part of the dataset. */
export interface ContentStores {
  products: StoreApi<ProductState>;
  rules: StoreApi<RuleState>;
  settings: StoreApi<SettingsState>;
  analysis: StoreApi<AnalysisState>;
}

export function getDataset(stores: ContentStores): Dataset {
  return {
    records: stores.products.getState().records,
    rules: stores.rules.getState().rules,
    settings: stores.settings.getState().settings,
    analysis: stores.analysis.getState().analysis,
  };
}

export function setDataset(stores: ContentStores, dataset: Dataset, unreadableCount: number): void {
  const { records, rules, settings, analysis } = dataset;
  stores.settings.setState({ settings });
  stores.rules.setState({ rules });
  stores.analysis.setState({ analysis });
  stores.products.setState({ ...indexRecords(records), unreadableCount });
}
