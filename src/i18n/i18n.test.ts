import { createI18n, resolveLanguage } from '.';
import { en } from './en';
import { ja } from './ja';

const ENGLISH_ONLY_PLURAL_KEY = /_(one|two|few)$/;
const VARIABLE_NAME = /(?<=\{\{)\w+/g;

/** Returns the sorted interpolation variables of each text, by key path. */
function listVariables(resource: object, keyPrefix = ''): [string, string[]][] {
  return Object.entries(resource)
    .filter(([key]) => !ENGLISH_ONLY_PLURAL_KEY.test(key))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[keyPrefix + key, [...new Set(value.match(VARIABLE_NAME))].sort()]]
        : listVariables(value, `${keyPrefix}${key}.`),
    );
}

it('uses the same keys and interpolation variables in English and Japanese', () => {
  const englishVariables = Object.fromEntries(listVariables(en));

  expect(englishVariables['date.range']).toEqual(['end', 'start']);
  expect(Object.fromEntries(listVariables(ja))).toEqual(englishVariables);
});

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
])('words position %i as %s', (count, expectedOrdinal) => {
  const text = createI18n('en').t('label.position', { count, ordinal: true, entryCount: 30 });
  expect(text).toBe(`${expectedOrdinal} of 30`);
});

it('words a count of 1 in Japanese, which has no singular key', () => {
  expect(createI18n('ja').t('count.days', { count: 1 })).toMatch(/^1日/);
});

describe('resolveLanguage', () => {
  it('takes the first supported language of the phone', () => {
    expect(resolveLanguage('system', ['ko', null, 'ja', 'en'])).toBe('ja');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['ko'])).toBe('en');
  });

  it('prefers the language setting', () => {
    expect(resolveLanguage('en', ['ja'])).toBe('en');
  });
});
