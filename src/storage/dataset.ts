import type { Analysis, IngredientRule, ProductRecord } from '@/types/records';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

/** Everything that one generation of keys holds. */
export interface Dataset {
  records: ProductRecord[];
  rules: IngredientRule[];
  settings: Settings;
  analysis: Analysis | null;
}

/** The parts of a dataset that are stored under one key each. */
export type SectionName = Exclude<keyof Dataset, 'records'>;

export const EMPTY_DATASET: Dataset = {
  records: [],
  rules: [],
  settings: DEFAULT_SETTINGS,
  analysis: null,
};

export function listPhotoUris(records: ProductRecord[]): string[] {
  return records.map(({ product }) => product.photoUri).filter((photoUri) => photoUri !== null);
}
