import { buildRuleIndex, checkLabel } from '..';
import { buildNamedRule, buildWatchIndex } from '../../../../test/support/ingredientMatching';

describe('checkLabel', () => {
  const ruleIndex = buildRuleIndex([
    buildNamedRule('Water', 'good'),
    buildNamedRule('Geraniol'),
    buildNamedRule('Fragrance mix I'),
    buildNamedRule('Linalool'),
  ]);
  const report = checkLabel('Aqua, Testane, Geraniol, LinaIool', ruleIndex);

  it('separates watch, possible and good matches', () => {
    expect(report).toMatchObject({
      watchMatches: [{ rule: { name: 'Geraniol' } }, { rule: { name: 'Fragrance mix I' } }],
      possibleMatches: [{ rule: { name: 'Linalool' } }],
      goodMatches: [{ rule: { name: 'Water' } }],
    });
  });

  it('gives each entry its first match', () => {
    const ruleNames = report.entryMatches.map((match) => match?.rule.name);
    expect(ruleNames).toEqual(['Water', undefined, 'Geraniol', 'Linalool']);
  });

  it('counts an entry once when it matches two rules', () => {
    expect(report).toMatchObject({ watchEntryCount: 1, possibleEntryCount: 1, goodEntryCount: 1 });
  });
});

describe('unitemisedFragrance', () => {
  const listUnclearNames = (text, ...names) =>
    checkLabel(text, buildWatchIndex(...names)).unitemisedFragrance?.rules.map(({ name }) => name);

  it.each([
    ['Parfum alone', 'Aqua, Parfum'],
    ['a misspelled Parfum', 'Aqua, Parfun'],
    ['a named fragrance', 'Aqua, Amber Musk Fragrance'],
    ['Parfum beside an allergen that is a preservative', 'Benzyl Alcohol, Parfum'],
    ['Parfum beside an allergen outside the original 26', 'Water, Fragrance, Menthol'],
    ['a flavour', 'Petrolatum, Aroma'],
    ['Parfum before a caption', 'Aqua, Parfum Made in France'],
    ['香料, even beside an allergen', '水、リモネン、香料'],
  ])('lists the watched allergens for %s', (_, text) => {
    expect(listUnclearNames(text, 'Linalool', 'Fragrance mix II', 'Parabens')).toEqual([
      'Linalool',
      'Fragrance mix II',
    ]);
  });

  it.each([
    ['the label names its allergens', 'Parfum, Limonene'],
    ['the label names its allergens in a bracket', 'Parfum (Limonene, Citral)'],
    ['the label has no fragrance', 'Aqua'],
    ['the watched allergen is found', '香料、リナロール'],
  ])('is null when %s', (_, text) => {
    expect(listUnclearNames(text, 'Linalool')).toBeUndefined();
  });

  it('lists only allergens outside the original 26 when the label names one of those', () => {
    expect(
      listUnclearNames(
        'Parfum, Limonene',
        'Linalool',
        'Fragrance mix I',
        'Linalyl Acetate',
        'Balsam of Peru',
      ),
    ).toEqual(['Linalyl Acetate', 'Balsam of Peru']);
  });

  it('is null for an allergen on the good list', () => {
    const ruleIndex = buildRuleIndex([buildNamedRule('Linalool', 'good')]);
    expect(checkLabel('Parfum', ruleIndex).unitemisedFragrance).toBeNull();
  });
});
