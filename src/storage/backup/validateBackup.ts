import { array, number, object, type Schema, ValidationError } from 'yup';

import { splitIntoBatches } from '@/lib/lists';
import type { IngredientRule, ProductRecord, Timestamp } from '@/types/records';

import { DataError } from '../dataError';
import type { Dataset } from '../dataset';
import { clearReminderIfUsedUp, deriveIngredients, deriveRuleKeys } from '../derivedFields';
import { FORMAT_VERSION } from '../formatVersion';
import { type ProgressListener, yieldToEventLoop } from '../progress';
import {
  analysisSchema,
  assertRuleCount,
  historySchema,
  productSchema,
  reviewSchema,
  ruleSchema,
  settingsSchema,
  timestampSchema,
  validateValue,
} from '../schemas';
import { assertValueSize, countUtf8Bytes } from '../storedValue';
import { type BackupSettings, pickBackupSettings } from './backupFormat';
import { readName, readProductName } from './entryNames';

export interface BackupContents extends Omit<Dataset, 'settings'> {
  exportedAt: Timestamp;
  settings: BackupSettings;
}

const VALIDATION_BATCH_SIZE = 20;

/** Matches `redness` in `reviews[2].redness` and `aliases` in `aliases[0]`. */
const LAST_PATH_SEGMENT = /(\w+)(?:\[\d+\])?$/;

const documentSchema = object({
  formatVersion: number().required().oneOf([FORMAT_VERSION]),
  exportedAt: timestampSchema,
  settings: settingsSchema.pick(['reminderTime', 'appearance', 'language']),
  analysis: analysisSchema.nullable(),
  rules: array().required(),
  records: array().required(),
  photos: array().required(),
});

const recordSchema = object({
  product: productSchema,
  periods: historySchema,
  reviews: array(reviewSchema).required(),
}).required();

function validateEntry<Value>(schema: Schema<Value>, entry: unknown, subject?: string): Value {
  try {
    return validateValue(schema, entry);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path?.match(LAST_PATH_SEGMENT)?.[1];
    throw new DataError('backupInvalidRecord', error.message, { subject, field, cause: error });
  }
}

function registerId(knownIds: Set<string>, id: string, subject: string): void {
  if (knownIds.has(id)) {
    throw new DataError('backupInvalidRecord', `id ${id} is not unique`, { subject, field: 'id' });
  }
  knownIds.add(id);
}

function checkChildIds({ product, periods, reviews }: ProductRecord): void {
  for (const children of [periods, reviews]) {
    const childIds = new Set<string>();
    for (const { id, productId } of children) {
      registerId(childIds, id, product.name);
      if (productId === product.id) continue;
      const message = `productId ${productId} differs from product.id ${product.id}`;
      throw new DataError('backupInvalidRecord', message, {
        subject: product.name,
        field: 'productId',
      });
    }
  }
}

function validateRecord(entry: unknown, productIds: Set<string>): ProductRecord {
  const { product, periods, reviews } = validateEntry(recordSchema, entry, readProductName(entry));
  const record = { product: deriveIngredients(product), periods, reviews };
  registerId(productIds, product.id, product.name);
  checkChildIds(record);
  return clearReminderIfUsedUp(record);
}

function validateRules(entries: unknown[]): IngredientRule[] {
  assertRuleCount(entries.length);
  const ruleIds = new Set<string>();
  return entries.map((entry) => {
    const rule = validateEntry(ruleSchema, entry, readName(entry));
    registerId(ruleIds, rule.id, rule.name);
    return deriveRuleKeys(rule);
  });
}

/** Validates a parsed backup and recomputes its derived fields. */
export async function validateBackup(
  document: unknown,
  onProgress: ProgressListener,
): Promise<BackupContents> {
  const { exportedAt, settings, analysis, ...entries } = validateEntry(documentSchema, document);
  const rules = validateRules(entries.rules);
  for (const section of [rules, analysis]) assertValueSize(countUtf8Bytes(JSON.stringify(section)));

  const records: ProductRecord[] = [];
  const productIds = new Set<string>();
  for (const batch of splitIntoBatches(entries.records, VALIDATION_BATCH_SIZE)) {
    onProgress(records.length / entries.records.length);
    await yieldToEventLoop();
    records.push(...batch.map((entry) => validateRecord(entry, productIds)));
  }
  onProgress(1);
  return { exportedAt, settings: pickBackupSettings(settings), rules, analysis, records };
}
