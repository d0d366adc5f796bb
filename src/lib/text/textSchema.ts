import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { countCharacters } from '.';

/** A form field of at most `limit` characters. With a `requiredMessage` it must not be blank. */
export function buildTextSchema(
  t: TFunction,
  limit: number,
  requiredMessage?: string,
): StringSchema<string> {
  return string()
    .defined()
    .test('length', (text, context) => {
      const length = countCharacters(text);
      if (length > limit) return context.createError({ message: t('form.tooLong', { limit }) });
      if (length === 0 && requiredMessage) return context.createError({ message: requiredMessage });
      return true;
    });
}
