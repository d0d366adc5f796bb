import { array, boolean, number, object, string } from 'yup';
import type { ObjectSchema, Schema, StringSchema } from 'yup';

import { isCalendarDate } from '@/lib/dates';
import {
  MAX_ALIAS_COUNT,
  MAX_BRAND_LENGTH,
  MAX_INGREDIENTS_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_RULE_COUNT,
  MAX_RULE_NAME_LENGTH,
  MAX_RULE_NOTE_LENGTH,
} from '@/lib/limits';
import { isValidHistory } from '@/lib/periods';
import { countCharacters } from '@/lib/text';
import { CATEGORIES, MAX_LEVEL, RULE_KINDS, SCENT_PREFERENCES, STATUSES } from '@/types/records';
import type { Analysis, IngredientRule, Product, Review, StatusPeriod } from '@/types/records';
import { APPEARANCES, LANGUAGE_SETTINGS, type Settings } from '@/types/settings';

import { DataError } from './dataError';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns `value` itself, without coercion, or throws yup's `ValidationError`. */
export function validateValue<Value>(schema: Schema<Value>, value: unknown): Value {
  return schema.validateSync(value, { strict: true });
}

function createTextSchema(minLength: number, maxLength: number): StringSchema<string> {
  const message = `\${path} must have ${minLength} to ${maxLength} code points`;
  return string()
    .defined()
    .test({
      name: 'characterCount',
      message,
      skipAbsent: true,
      test: (text) => {
        const characterCount = countCharacters(text);
        return characterCount >= minLength && characterCount <= maxLength;
      },
    });
}

const idSchema = string().required().uuid();

const levelSchema = number().required().integer().min(0).max(MAX_LEVEL);

const dateSchema = string().defined().test({
  name: 'calendarDate',
  message: '${path} must be a calendar date as YYYY-MM-DD',
  skipAbsent: true,
  test: isCalendarDate,
});

export const timestampSchema = string()
  .defined()
  .datetime()
  .test({
    name: 'instant',
    message: '${path} must be an existing instant',
    skipAbsent: true,
    test: (text) => !isNaN(Date.parse(text)),
  });

/** `ingredients` has no rule because it is recomputed after every validation. */
export const productSchema: ObjectSchema<Omit<Product, 'ingredients'>> = object({
  id: idSchema,
  name: createTextSchema(1, MAX_PRODUCT_NAME_LENGTH),
  brand: createTextSchema(0, MAX_BRAND_LENGTH).nullable(),
  category: string().required().oneOf(CATEGORIES),
  ingredientsRaw: createTextSchema(0, MAX_INGREDIENTS_LENGTH),
  photoUri: string().defined().nullable(),
  reminderDate: dateSchema.nullable(),
  aiFilled: boolean().required(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}).required();

const periodSchema: ObjectSchema<StatusPeriod> = object({
  id: idSchema,
  productId: idSchema,
  status: string().required().oneOf(STATUSES),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
}).required();

export const historySchema = array(periodSchema)
  .required()
  .test({
    name: 'history',
    message: '${path} must be in order, without overlap, and have exactly its last item open',
    // yup runs this before the items' own rules, which report an invalid item more precisely.
    test: (periods) =>
      (periods.every(Boolean) && isValidHistory(periods)) ||
      periods.some((period) => !periodSchema.isValidSync(period, { strict: true })),
  });

export const reviewSchema: ObjectSchema<Review> = object({
  id: idSchema,
  productId: idSchema,
  date: dateSchema,
  redness: levelSchema,
  tightness: levelSchema,
  oiliness: levelSchema,
  pores: levelSchema,
  breakouts: levelSchema,
  scent: levelSchema,
  scentPreference: string().defined().oneOf(SCENT_PREFERENCES).nullable(),
  memo: createTextSchema(0, MAX_MEMO_LENGTH),
  createdAt: timestampSchema,
}).required();

/** `normalisedKeys` has no rule because it is recomputed after every validation. */
export const ruleSchema: ObjectSchema<Omit<IngredientRule, 'normalisedKeys'>> = object({
  id: idSchema,
  kind: string().required().oneOf(RULE_KINDS),
  name: createTextSchema(1, MAX_RULE_NAME_LENGTH),
  aliases: array(createTextSchema(1, MAX_RULE_NAME_LENGTH)).required().max(MAX_ALIAS_COUNT),
  note: createTextSchema(0, MAX_RULE_NOTE_LENGTH),
}).required();

export function assertRuleCount(ruleCount: number): void {
  if (ruleCount <= MAX_RULE_COUNT) return;
  const message = `ruleCount ${ruleCount} exceeds MAX_RULE_COUNT ${MAX_RULE_COUNT}`;
  throw new DataError('ruleLimit', message);
}

export const settingsSchema: ObjectSchema<Settings> = object({
  reminderTime: string().required().matches(TIME_OF_DAY),
  appearance: string().required().oneOf(APPEARANCES),
  language: string().required().oneOf(LANGUAGE_SETTINGS),
  notificationsAsked: boolean().required(),
  hasAiConsent: boolean().required(),
  lastExportAt: timestampSchema.nullable(),
}).required();

export const analysisSchema: ObjectSchema<Analysis> = object({
  id: idSchema,
  createdAt: timestampSchema,
  reviewCount: number().required().integer().min(0),
  text: string().defined(),
}).required();
