import { createI18n } from '@/i18n';

import { buildTextSchema } from './textSchema';

const { t } = createI18n('en');

it('counts code points after trimming', () => {
  expect(buildTextSchema(t, 2).isValidSync(' 🌿🌿\n')).toBe(true);
});

it('names the limit of a text that is too long', () => {
  expect(() => buildTextSchema(t, 2).validateSync('abc')).toThrow('Use at most 2 characters.');
});

it('rejects a blank text only when it has a requiredMessage', () => {
  expect(buildTextSchema(t, 2).isValidSync('\u3000')).toBe(true);
  expect(() => buildTextSchema(t, 2, 'Required').validateSync('\u3000')).toThrow('Required');
});
