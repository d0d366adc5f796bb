import { array, object, string, type ObjectSchema } from 'yup';

import { CATEGORIES } from '@/types/records';

import type { components } from './generated/schema';

type Schemas = components['schemas'];

const NON_BLANK_PATTERN = /\S/;

export const autofillResponseSchema: ObjectSchema<Schemas['AutofillResponse']> = object({
  category: string().oneOf(CATEGORIES).required(),
  ingredients: array(string().matches(NON_BLANK_PATTERN).required()).min(1).required(),
}).required();

export const analysisResponseSchema: ObjectSchema<Schemas['AnalysisResponse']> = object({
  text: string().matches(NON_BLANK_PATTERN).required(),
}).required();
