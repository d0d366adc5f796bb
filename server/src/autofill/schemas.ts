import { z } from 'zod';

import { categorySchema } from '../products/schemas.js';

export const MAX_AUTOFILL_BODY_BYTES = 4 * 1024;

export const autofillRequestSchema = z
  .strictObject({
    name: z.string().trim().min(1).max(100),
    brand: z.string().trim().max(60).nullish(),
  })
  .meta({ id: 'AutofillRequest' });

export const autofillResponseSchema = z
  .object({
    category: categorySchema,
    ingredients: z
      .array(z.string().trim().min(1))
      .meta({ description: 'In label order. Empty when the model does not know the product.' }),
  })
  .meta({ id: 'AutofillResponse' });

export type AutofillRequest = z.infer<typeof autofillRequestSchema>;
export type AutofillResponse = z.infer<typeof autofillResponseSchema>;
