import * as fc from 'fast-check';

import { parseIngredientList } from '..';
import { listDisplayNames } from '../../../../test/support/ingredientMatching';

const parseNames = (text) => listDisplayNames(parseIngredientList(text));

describe('parseIngredientList', () => {
  it.each([
    ['blank text', ' \n, ., *\n', []],
    ['a final full stop', 'Aqua, Parfum.', ['Aqua', 'Parfum']],
    [
      'the full stop of an abbreviation',
      'Alcohol Denat., Red No. 7',
      ['Alcohol Denat.', 'Red No. 7'],
    ],
    ['full stops without spaces', 'Glycerin.Parfum', ['Glycerin', 'Parfum']],
    ['bulleted lines', '* Aqua\n* Testane\n- Urea\n• Mica', ['Aqua', 'Testane', 'Urea', 'Mica']],
    ['numbered lines', '1. Aqua\n2) Testane', ['Aqua', 'Testane']],
    ['tabs from a table', 'Aqua\tTestane', ['Aqua', 'Testane']],
    ['a final "and"', 'water, glycerin and parfum', ['water', 'glycerin', 'parfum']],
    ['"and" after a comma', 'water, glycerin, and testane', ['water', 'glycerin', 'testane']],
    ['a blend', 'Testane (and) Phenoxyethanol', ['Testane', 'Phenoxyethanol']],
    ['slashes as delimiters', 'Aqua / Linalool / Parfum', ['Aqua', 'Linalool', 'Parfum']],
    ['slashes between synonyms', 'Aqua / Water / Eau', ['Aqua / Water / Eau']],
    ['a number before a locant', 'Laureth-4,1,2-Hexanediol', ['Laureth-4', '1,2-Hexanediol']],
    ['a 1 before a locant', 'Tripeptide-1,1,2-Hexanediol', ['Tripeptide-1', '1,2-Hexanediol']],
    ['locants after a word', 'Ethyl 3,5,5-Trimethylhexanoate', ['Ethyl 3,5,5-Trimethylhexanoate']],
    ['a colour number before locants', 'Red 7,2,3-Butanediol', ['Red 7', '2,3-Butanediol']],
    ['"may contain" without punctuation', 'Testane May Contain Mica', ['Testane', 'Mica']],
    ['a space inside locants', 'Aqua, 1, 2-Hexanediol', ['Aqua', '1, 2-Hexanediol']],
    ['a line break inside locants', 'Aqua, 1,\n2-Hexanediol', ['Aqua', '1,2-Hexanediol']],
    ['chain lengths', '水、(C12,13)パレス-3', ['水', '(C12,13)パレス-3']],
    ['a concentration', 'Urea (2,5 %), Mica', ['Urea (2,5 %)', 'Mica']],
    ['a name directly after a concentration', 'Zinc Oxide 3.0%Water', ['Zinc Oxide 3.0%', 'Water']],
    ['a bilingual heading', 'INGREDIENTS/INGRÉDIENTS : Aqua', ['Aqua']],
    ['a heading without a colon', 'Ingredients Aqua, Urea', ['Aqua', 'Urea']],
    ['a Japanese heading without a colon', '全成分水、香料', ['水', '香料']],
    ['a product title', '[수분 크림] 정제수, 향료', ['정제수', '향료']],
    ['several shades', 'Rose: Talc, Mica\nNude: Talc, Silica', ['Talc', 'Mica', 'Silica']],
    ['shades on one line', 'Shade 1: Talc, Mica Shade 2: Silica', ['Talc', 'Mica', 'Silica']],
    ['an opening title with a catalog name', 'Retinol Serum: Aqua, Urea', ['Aqua', 'Urea']],
    ['list numbers without spaces', '1.Aqua\n2.Testane', ['Aqua', 'Testane']],
    ['circled numbers', '①水②香料', ['水', '香料']],
    ['full stops between Japanese names', '水.グリセリン.香料', ['水', 'グリセリン', '香料']],
    ['a mark before locants', 'Aqua, *1,2-Hexanediol', ['Aqua', '1,2-Hexanediol']],
    ['a mark before a concentration', 'Aqua, Retinol*0.3%', ['Aqua', 'Retinol*0.3%']],
    ['a concentration inside a name', 'Testus (10%) Extract', ['Testus (10%) Extract']],
    ['a known name before a colon', 'Linalool: a scent', ['Linalool', 'a scent']],
    ['formula codes', '123456 7 - Aqua <ILN1234>, Urea. (F.I.L. B12345/1)', ['Aqua', 'Urea']],
    ['a footnote on its own line', 'Aqua, Urea*\n*Organic origin', ['Aqua', 'Urea']],
    ['marks before names', '*Testane, *Urea, *Probane', ['Testane', 'Urea', 'Probane']],
    ['a bracketed list', 'Talc, +/- (CI 77491, CI 77891)', ['Talc', 'CI 77491', 'CI 77891']],
    ['a wrapped catalog name', 'Aqua, Benzyl\nAlcohol, Urea', ['Aqua', 'Benzyl Alcohol', 'Urea']],
    ['a hyphenated word', 'Phenoxy-\r\nethanol, PEG-\n100', ['Phenoxyethanol', 'PEG-100']],
    ['a dash delimiter at a line end', 'Aqua -\nUrea', ['Aqua', 'Urea']],
    ['two Korean words', '정제수 향료', ['정제수', '향료']],
    [
      'a stray space in a Korean list',
      '정제수 페녹시 에탄올 향료',
      ['정제수', '페녹시 에탄올', '향료'],
    ],
    ['a middle dot beside a line break', 'テスト酸・アルキル\n水', ['テスト酸・アルキル', '水']],
    ['another script', 'Вода, Глицерин', ['Вода', 'Глицерин']],
    ['object property names', 'constructor, __proto__', ['constructor', 'proto']],
  ])('reads %s', (_, text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it('numbers entries by position after dropping duplicates', () => {
    expect(parseIngredientList('Aqua, AQUA, Urea').map(({ index }) => index)).toEqual([0, 1]);
  });

  it('sets catalogId for known names only', () => {
    const catalogIds = parseIngredientList('香料、Testane').map(({ catalogId }) => catalogId);
    expect(catalogIds).toEqual(['Fragrance', undefined]);
  });

  it('returns trimmed, non-empty names for arbitrary text', () => {
    const token = fc.constantFrom(...'()[]/,.:;*%・、 \n-1a水', 'Aqua', 'and', '成分', 'CI 77891');
    const text = fc.oneof(fc.string({ unit: token, maxLength: 40 }), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, (label) => parseNames(label).every((name) => name && name === name.trim())),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each(['(', '(a)', 'a/', '1,', ' ', 'a\n', '水・', '*', 'a ', ':'])(
    'finds the last name after 20,000 characters of %j',
    (unit) => {
      expect(parseNames(`${unit.repeat(20_000 / unit.length)}, Linalool`)).toContain('Linalool');
    },
  );
});
