import { cleanText, countCharacters } from '.';

it('removes U+FEFF inside a text', () => {
  expect(cleanText('Aqua\uFEFF, Urea')).toBe('Aqua, Urea');
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('肌🌸')).toBe(2);
});

it('does not count surrounding whitespace', () => {
  expect(countCharacters('\u3000 toner\n')).toBe(5);
});
