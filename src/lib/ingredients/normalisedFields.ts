import { removeDuplicates } from '@/lib/lists';

import { parseIngredientList } from './parser/parseIngredientList';
import { normaliseName } from './text/normaliseName';
import type { RuleNames } from './types';

function normaliseNames(names: readonly string[]): string[] {
  return removeDuplicates(names.map(normaliseName).filter(Boolean));
}

/** The value of `Product.ingredients` for `ingredientsRaw`. */
export function listNormalisedIngredients(ingredientsRaw: string): string[] {
  return normaliseNames(parseIngredientList(ingredientsRaw).map((entry) => entry.displayName));
}

/** The value of `IngredientRule.normalisedKeys`. */
export function listNormalisedKeys({ name, aliases }: RuleNames): string[] {
  return normaliseNames([name, ...aliases]);
}
