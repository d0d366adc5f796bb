import { common } from './common';
import { documents } from './documents';
import { ingredients } from './ingredients';
import { insights } from './insights';
import { premium } from './premium';
import { products } from './products';
import { settings } from './settings';

export const en = {
  ...common,
  ...products,
  ...ingredients,
  ...insights,
  ...premium,
  ...settings,
  ...documents,
};
