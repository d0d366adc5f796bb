import { z } from 'zod';

import { categorySchema } from '../products/schemas.js';

export const MAX_ANALYSIS_BODY_BYTES = 512 * 1024;

const averageLevelSchema = z.number().min(0).max(3);

function isNameList(value: unknown): boolean {
  return Array.isArray(value) && value.every((name) => typeof name === 'string' && name.trim());
}

// The predicate stops at the first invalid name. z.array builds an issue for each one, which blocks
// the event loop on a full-size body.
const ingredientNamesSchema = z
  .custom<string[]>(isNameList, 'Expected an array of non-blank strings')
  .meta({ type: 'array', items: { type: 'string', minLength: 1 } });

const productSummarySchema = z
  .strictObject({
    category: categorySchema,
    levels: z
      .strictObject({
        redness: averageLevelSchema,
        tightness: averageLevelSchema,
        oiliness: averageLevelSchema,
        pores: averageLevelSchema,
        breakouts: averageLevelSchema,
        scent: averageLevelSchema,
      })
      .meta({ description: "Averages of the product's reviews, from 0 (none) to 3 (strong)." }),
    useDays: z.int().min(0),
    ingredients: ingredientNamesSchema,
  })
  .meta({ id: 'ProductSummary' });

export const analysisRequestSchema = z
  .strictObject({ products: z.array(productSummarySchema).min(1).max(100) })
  .meta({ id: 'AnalysisRequest' });

export const analysisResponseSchema = z
  .object({ text: z.string().min(1).meta({ description: 'Plain text.' }) })
  .meta({ id: 'AnalysisResponse' });

export type AnalysisLanguage = 'en' | 'ja';
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
