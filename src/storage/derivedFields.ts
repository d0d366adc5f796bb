import { listNormalisedIngredients, listNormalisedKeys } from '@/lib/ingredients';
import { getCurrentStatus } from '@/lib/periods';
import type { IngredientRule, Product, ProductRecord } from '@/types/records';

export function deriveIngredients(product: Omit<Product, 'ingredients'>): Product {
  return { ...product, ingredients: listNormalisedIngredients(product.ingredientsRaw) };
}

export function deriveRuleKeys(rule: Omit<IngredientRule, 'normalisedKeys'>): IngredientRule {
  return { ...rule, normalisedKeys: listNormalisedKeys(rule) };
}

export function clearReminderIfUsedUp(record: ProductRecord): ProductRecord {
  const { product, periods } = record;
  if (product.reminderDate === null || getCurrentStatus(periods) !== 'used_up') return record;
  return { ...record, product: { ...product, reminderDate: null } };
}
