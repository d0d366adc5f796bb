import { ADDED_FRAGRANCE_ALLERGENS } from './data/addedFragranceAllergens';
import { FRAGRANCE_ALLERGENS } from './data/fragranceAllergens';
import { FRAGRANCES } from './data/fragrances';
import { PRESERVATIVE_FAMILIES } from './data/preservativeFamilies';
import { PRESERVATIVES } from './data/preservatives';
import { SOLVENTS } from './data/solvents';
import type { CatalogIngredient } from './types';

export { CATALOG_GROUPS } from './groups';

export const CATALOG_INGREDIENTS: CatalogIngredient[] = [
  ...ADDED_FRAGRANCE_ALLERGENS,
  ...FRAGRANCE_ALLERGENS,
  ...FRAGRANCES,
  ...PRESERVATIVE_FAMILIES,
  ...PRESERVATIVES,
  ...SOLVENTS,
];
