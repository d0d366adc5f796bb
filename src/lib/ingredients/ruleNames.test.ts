import { describeName, findDuplicateRule } from '.';
import { buildNamedRule } from '../../../test/support/ingredientMatching';

describe('describeName', () => {
  it.each([
    ['parfum', { type: 'ingredient', ingredient: { inci: 'Fragrance' } }],
    ['Aqua/Water', { type: 'ingredient', ingredient: { inci: 'Water' } }],
    ['fragrance mix 2', { type: 'group', group: { id: 'fragranceMix2' } }],
    ['Testane', { type: 'unknown' }],
    ['', { type: 'unknown' }],
  ])('describes %j', (name, expected) => {
    expect(describeName(name)).toMatchObject(expected);
  });
});

describe('findDuplicateRule', () => {
  const rules = [
    buildNamedRule('Ethanol'),
    buildNamedRule('Parabens'),
    buildNamedRule('Testane', 'good', ['Probane']),
  ];

  it.each([
    ['a catalog synonym', { name: 'Alcohol Denat.', aliases: [] }, 'Ethanol'],
    ['an alias of a rule on the other list', { name: 'PROBANE', aliases: [] }, 'Testane'],
    ['an alias of the draft', { name: 'Other', aliases: ['エタノール'] }, 'Ethanol'],
  ])('finds a duplicate through %s', (_, draft, expectedName) => {
    expect(findDuplicateRule(draft, rules).name).toBe(expectedName);
  });

  it('does not treat a member of a group as a duplicate', () => {
    expect(findDuplicateRule({ name: 'Methylparaben', aliases: [] }, rules)).toBeUndefined();
  });

  it('ignores the rule that is being edited', () => {
    expect(findDuplicateRule(buildNamedRule('Ethanol'), rules)).toBeUndefined();
  });
});
