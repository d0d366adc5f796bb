import * as fc from 'fast-check';

import { buildRuleIndex, findRuleMatches, normaliseName, parseIngredientList } from '..';
import labelCases from '../../../../test/fixtures/labelCases.json';
import {
  buildNamedRule,
  buildWatchIndex,
  getMatchConfidence,
} from '../../../../test/support/ingredientMatching';

describe('an exact match', () => {
  it.each([
    ['no-break spaces', 'Aqua,\u00a0Benzyl\u00a0Alcohol', 'Benzyl Alcohol'],
    ['zero-width characters and soft hyphens', '\ufeffLina\u200blo\u00adol', 'Linalool'],
    ['a typographic dash', 'Testeth\u201120', 'Testeth-20'],
    ['a long vowel mark as a hyphen', '水、テストー10', 'テスト-10'],
    ['missing accents', 'Beurre de Tésté', 'beurre de teste'],
    ['a rule typed in hiragana', '水、エタノール', 'えたのーる'],
    ['a colour index read by OCR', 'Talc, Cl 77891', 'Titanium Dioxide'],
    ['a bare colour index number', 'CI 77491, 77891', 'CI 77891'],
    ['a name before its colour index', 'Testane CI 12345', 'Testane'],
    ['a qualifier', 'Certified Organic Testus Oil', 'Testus Oil'],
    ['synonyms outside the catalog', 'Testus Alba Oil/Testnut Oil', 'Testnut Oil'],
    ['a common name outside the catalog', 'Testus Alba (Testnut) Oil', 'Testnut Oil'],
    ['nested brackets', 'Testane (Testus Alba (Testnut) Oil)', 'Testnut Oil'],
    ['allergens listed in a bracket', 'Parfum (Limonene, Linalool)', 'リナロール'],
    ['a rule copied from another label', 'Aqua, 香料', 'Parfum (Fragrance)*'],
    ['a rule with an annotation', 'Testus Alba Oil', 'Testus Alba (Testnut) Oil'],
    ['a whole text with middle dots', 'テスト酸・アルキル', 'テスト酸アルキル'],
    ['an unknown name before a colon', 'Testane: soothes. Aqua', 'Testane'],
    ['a name that is only a code', 'B12345', 'B12345'],
    ['an abbreviation that is also a word', '水、TEA', 'Triethanolamine'],
    ['abbreviations listed in a bracket', 'Retinol (BHA, BHT)', 'BHA'],
    ['a patch-test mixture', 'Aqua, Methylisothiazolinone', 'MCI/MI'],
    ['a caption with a colon', 'Water, Fragrance Caution: avoid eyes', 'Fragrance'],
    ['a caption after a wrapped comma', 'Water,\nParfum (Fragrance) Caution: avoid eyes', '香料'],
    ['a caption after a wrapped name', 'Water, Benzyl\nAlcohol Caution: hot', 'Benzyl Alcohol'],
    ['a Japanese caption', '水、BG、香料　内容量：150mL', '香料'],
    ['a Japanese caption without a space', '水、BG、香料内容量：150mL', '香料'],
    ['a Korean caption', '정제수, 향료 사용기한: 별도표기', '향료'],
    ['a title that ends like a name', 'Aqua, Linalool Cleansing Oil: Squalane', 'Linalool'],
    ['a Japanese "and so on"', '水、香料など', '香料'],
    ['a numbered footnote mark', '水、エタノール※1、香料※2', 'エタノール'],
    [
      'a numbered footnote mark before a locant',
      '水、エタノール*1、3-O-エチルアスコルビン酸',
      'Ethanol',
    ],
    ['a Drug Facts heading', 'Active ingredient Salicylic acid 2%', 'Salicylic Acid'],
    ['leader dots', 'Zinc Oxide 20%.......Sunscreen', 'Zinc Oxide'],
    ['a Drug Facts purpose', 'Octocrylene (10%) Sunscreen\nWater', 'Octocrylene'],
    ['kanji read for katakana', '水、工夕ノ一ル', 'エタノール'],
    ['an emoji', '💧 Water\n🌿 Niacinamide', 'Niacinamide'],
    ['a list number without punctuation', '1 Water\n2 Niacinamide', 'Niacinamide'],
    ['a grade before the name', 'Extra Virgin Coconut Oil, Beeswax', 'Coconut Oil'],
    ['a grade after the name', 'Lanolin Anhydrous, Water', 'Lanolin'],
    ['the wording of a medicine leaflet', 'Also contains lanolin, water', 'Lanolin'],
    ['"essential" in the name of an oil', 'Testus Essential Oil', 'Testus Oil'],
    ['"essential" after a common name', 'Testus Alba (Testnut) Essential Oil', 'Testnut Oil'],
    ['"essential" in the rule', 'Melaleuca Alternifolia Leaf Oil', 'Tea Tree Essential Oil'],
    ['"essential" in Japanese', '水、ラベンダー精油', 'Lavender Oil'],
    ['"essential" in Korean', '정제수, 라벤더 에센셜 오일', 'Lavender Oil'],
    ['a next line that completes a catalog name', 'Glycerin\nLavender\nWater', 'Lavender'],
    ['a previous line that starts a catalog name', 'Glycerin\nLavender\nWater', 'Aqua'],
    ['one name on two lines of its own', 'Glycerin\nCitric\nAcid', 'Citric Acid'],
    ['a claim in its bracket', 'Aqua, Fragrance (Phthalate-Free)', 'Fragrance'],
    ['a claim after a dash', 'Aqua - Parfum - Free from parabens', 'Parfum'],
    ['a claim after a list with spaces', '정제수 글리세린 향료 파라벤 무첨가', '향료'],
    ['a name that ends like a claim', '水、有機コンフリー※', '有機コンフリー'],
  ])('is found despite %s', (_, text, term) => {
    expect(getMatchConfidence(text, term)).toBe('exact');
  });

  it('is found through an alias', () => {
    const ruleIndex = buildRuleIndex([buildNamedRule('Testane', 'watch', ['テスタン'])]);
    expect(findRuleMatches(parseIngredientList('水、テスタン'), ruleIndex)).toMatchObject([
      { rule: { name: 'Testane' }, entry: { displayName: 'テスタン', index: 1 } },
    ]);
  });

  const listUnmatchedPieces = (text) =>
    text
      .split(/[,\n]/)
      .filter((piece) => normaliseName(piece) && getMatchConfidence(text, piece) !== 'exact');

  it('is found for all text between commas or line breaks in the label cases', () => {
    const texts = labelCases.map((label) => label.ingredientsText);
    const unwrappedTexts = texts.filter((text) => !text.includes('-\n'));
    expect(unwrappedTexts.flatMap(listUnmatchedPieces)).toEqual([]);
  });

  it('is found for all text between commas or line breaks in generated labels', () => {
    const unit = fc.constantFrom(...'()/,,.:;*%¹・、 \n-1a水', 'Aqua', 'Ingredients', 'Free from ');
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 20 }),
        (text) => /- *\n/.test(text) || listUnmatchedPieces(`Urea,${text}`).length === 0,
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('a possible match', () => {
  it.each([
    ['a missing comma', 'Aqua, Limonene Geraniol', 'Geraniol'],
    ['a missing comma before a bracket', 'Aqua, Limonene Parfum (Fragrance)', 'Limonene'],
    ['a missing comma in Korean', '정제수, 리모넨리날룰', 'Linalool'],
    ['a list without commas', 'Aqua Testane Limonene Geraniol', 'Limonene'],
    ['a part of a Japanese mixture', '水、テスト液・エタノール', 'Ethanol'],
    ['a misread letter', 'Aqua, LinaIool', 'Linalool'],
    ['swapped letters', 'Aqua, Limnoene', 'Limonene'],
    ['two errors in a long name', 'MethylisothiazoIinene', 'Methylisothiazolinone'],
    ['a misspelled synonym', 'Aqua, Parfun', 'Fragrance'],
    ['a misspelled group member', 'Aqua, Geranoil', 'Fragrance mix I'],
    ['a misspelled rule', 'Aqua, Parfum', 'Fragrence'],
    ['a wrapped name outside the catalog', 'Aqua, Testus\nAlba Oil', 'Testus Alba Oil'],
    ['two lines that may be one name', 'Lanolin\nAlcohol', 'Lanolin Alcohol'],
    ['a named fragrance', 'Aqua, Amber Musk Fragrance', 'Parfum'],
    ['the common name of a plant', 'Testus Alba (Testnut) Seed Oil', 'Testnut Oil'],
    ['an ambiguous abbreviation after an unknown name', 'Antioxidant (BHA)', 'BHA'],
    ['a group name on the label', 'Aqua, Parabens', 'Methylparaben'],
    ['a caption without a colon', 'Water, Fragrance Made in Korea', 'Fragrance'],
    ['a volume', 'Water, Phenoxyethanol 50ml', 'Phenoxyethanol'],
    ['page text on several lines', 'Water, Linalool Show less\nAdd to basket', 'Linalool'],
    ['a caption in a list without commas', 'Aqua\nParfum Caution: avoid eyes', 'Parfum'],
    ['a caption after "and"', 'Aqua, Urea and Parfum Caution: avoid eyes', 'Parfum'],
    ['a name before a claim', 'Aqua, Limonene and Linalool Paraben Free', 'Linalool'],
    ['an essential oil outside the catalog', 'Testus Essential Oil', 'Essential oils'],
  ])('is given for %s', (_, text, term) => {
    expect(getMatchConfidence(text, term)).toBe('possible');
  });

  it('is never given for a good rule', () => {
    const ruleIndex = buildRuleIndex([buildNamedRule('Linalool', 'good')]);
    expect(findRuleMatches(parseIngredientList('LinaIool'), ruleIndex)).toEqual([]);
  });
});

describe('no match', () => {
  it.each([
    ['a substring of an unknown name', 'Testyl Alcohol', 'Alcohol'],
    ['the second line of a wrapped name', 'Aqua, Benzyl\nAlcohol', 'Ethanol'],
    ['the text after a soft hyphen at a line end', 'Phenoxy\u00ad\nethanol', 'Ethanol'],
    ['two catalog names one edit apart', 'Ethylparaben', 'Methylparaben'],
    ['names that differ in a digit', 'Testosorbate 21', 'Testosorbate 20'],
    ['a name with an added digit', 'Testosorbate-1', 'Testosorbate'],
    ['vitamins with different letters', 'Vitamin Q', 'Vitamin E'],
    ['the explanation in a rule name', 'BHA', 'Salicylic Acid (BHA)'],
    ['the tea plant', 'Camellia Sinensis (Tea)', 'Triethanolamine'],
    ['the tea plant in an unknown name', 'CAMELLIA SINENSIS (TEA) WAX', 'Triethanolamine'],
    ['an ambiguous abbreviation after a catalog name', 'Salicylic Acid (BHA)', 'BHA'],
    ['short names one edit apart', 'Mint', 'Mist'],
    ['a monomer of a polymer', 'Dimethicone/Testyl Crosspolymer', 'Dimethicone'],
    ['the substrate of a ferment', 'Testobacillus/Honey Ferment', 'Testobacillus'],
    ['a component in a Japanese bracket', '(ジメチコン/テスト)クロスポリマー', 'ジメチコン'],
    ['a claim with a colon', 'Aqua. Free from: parfum', 'Parfum'],
    ['a claim as a suffix', 'Aqua, Fragrance-free', 'Fragrance'],
    ['a claim with an ampersand', 'Aqua, Urea. Fragrance & Paraben Free', 'Fragrance'],
    ['a claim with "and"', 'Aqua, Urea\nAlcohol and paraben free', 'Alcohol'],
    ['a claim with a slash', 'Aqua, Urea\nFragrance/Paraben-free', 'Fragrance'],
    ['a claim with a dash', 'Aqua, Urea. Fragrance - free', 'Fragrance'],
    ['a Japanese claim with a middle dot', '水、BG\nパラベン・アルコールフリー', 'パラベン'],
    ['a Japanese claim with a space', '水、BG\nパラベン 不使用', 'パラベン'],
    ['a Japanese claim as a sentence', '水、BG\n香料・着色料は使用していません', '香料'],
    ['a Korean claim', '정제수, 글리세린\n파라벤 무첨가', '파라벤'],
    ['a last name that ends in a head word', 'Urea, Water Lily Root Extract', 'Water'],
    ['a last name that ends in a chemical word', 'Aqua, Lanolin Testate', 'Lanolin'],
    ['a last name that starts with the word tea', 'Aqua, Tea tree', 'Triethanolamine'],
    ['a longer name before a title', 'Aqua, Urea Peroxide Caution: avoid eyes', 'Urea'],
    ['the first word of a name inside the list', 'Honey Testbush, Aqua', 'Honey'],
    ['a title that opens a line', 'Talc, Mica\nGold Digger: Talc, Silica', 'Gold'],
    ['a title after a full stop', 'Talc, Mica. Gold Digger: Talc, Silica', 'Gold'],
    ['a negated fragrance', 'Aqua. No added fragrance', 'Fragrance'],
    ['a part of a rule name with a comma', 'Limonene', 'Limonene, Linalool'],
    ['a blank rule', 'Aqua, , Urea', ' '],
  ])('is given for %s', (_, text, term) => {
    expect(getMatchConfidence(text, term)).toBe('none');
  });
});

describe('findRuleMatches', () => {
  it('names the group and the member behind a group match', () => {
    const matches = findRuleMatches(
      parseIngredientList('メチルパラベン'),
      buildWatchIndex('Parabens'),
    );
    expect(matches).toMatchObject([
      { group: { id: 'parabens' }, member: { inci: 'Methylparaben' } },
    ]);
  });

  it('returns one match when several names of an entry match one rule', () => {
    const ruleIndex = buildRuleIndex([buildNamedRule('Parfum', 'watch', ['Fragrance'])]);
    expect(findRuleMatches(parseIngredientList('Parfum/Fragrance'), ruleIndex)).toHaveLength(1);
  });

  it('returns only the watch match when a good rule matches the same entry', () => {
    const ruleIndex = buildRuleIndex([
      buildNamedRule('Geraniol', 'good'),
      buildNamedRule('Fragrance mix I'),
    ]);
    expect(findRuleMatches(parseIngredientList('Geraniol'), ruleIndex)).toMatchObject([
      { rule: { kind: 'watch' } },
    ]);
  });
});
