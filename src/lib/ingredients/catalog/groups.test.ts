import { CATALOG_GROUPS, CATALOG_INGREDIENTS } from '.';
import { buildRuleIndex, findRuleMatches, parseIngredientList } from '..';
import { listGroupMembers } from '../catalogIndex';
import type { GroupId } from './types';

function listMemberIds(groupId: GroupId) {
  return listGroupMembers(groupId)
    .map(({ inci }) => inci)
    .sort();
}

function listExactMatches(ruleName: string, ingredientsText: string) {
  const ruleIndex = buildRuleIndex([{ id: 'rule', kind: 'watch', name: ruleName, aliases: [] }]);
  return findRuleMatches(parseIngredientList(ingredientsText), ruleIndex)
    .filter(({ confidence }) => confidence === 'exact')
    .map(({ entry }) => entry.displayName);
}

describe('group membership', () => {
  it.each(CATALOG_GROUPS)('$name has several members', ({ id }) => {
    expect(listMemberIds(id).length).toBeGreaterThan(1);
  });

  it('lists the 8 components of Fragrance mix I', () => {
    expect(listMemberIds('fragranceMix1')).toEqual([
      'Amyl Cinnamal',
      'Cinnamal',
      'Cinnamyl Alcohol',
      'Eugenol',
      'Evernia Prunastri Extract',
      'Geraniol',
      'Hydroxycitronellal',
      'Isoeugenol',
    ]);
  });

  it('lists the 6 components of Fragrance mix II', () => {
    expect(listMemberIds('fragranceMix2')).toEqual([
      'Citral',
      'Citronellol',
      'Coumarin',
      'Farnesol',
      'Hexyl Cinnamal',
      'Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde',
    ]);
  });

  it('includes both fragrance mixes in the EU fragrance allergens', () => {
    const componentIds = [...listMemberIds('fragranceMix1'), ...listMemberIds('fragranceMix2')];
    expect(listMemberIds('euFragranceAllergens')).toEqual(expect.arrayContaining(componentIds));
  });

  it.each<[GroupId, RegExp]>([
    ['parabens', /paraben/i],
    ['isothiazolinones', /isothiazolinone/i],
    ['lanolinDerivatives', /\blanol|laneth/i],
    ['sulfates', /(yl|eth(-\d+)?|coco)[ -]sulfate/i],
    ['silicones', /methicon|silox|silicone|silsesquioxane/i],
    ['retinoids', /\bretin/i],
    ['ceramides', /ceramide/i],
  ])('%s includes every INCI name that matches %s', (groupId, inciPattern) => {
    const expectedIds = CATALOG_INGREDIENTS.map(({ inci }) => inci).filter((inci) =>
      inciPattern.test(inci),
    );
    expect(listMemberIds(groupId)).toEqual(expect.arrayContaining(expectedIds));
  });

  it.each([
    ['Sulfates', 'Magnesium Sulfate, Behentrimonium Methosulfate, Sodium Lauryl Sulfoacetate'],
    ['Drying alcohols', 'Cetearyl Alcohol, Benzyl Alcohol, (C14-22)アルコール'],
    ['Silicones', 'Silica, Magnesium Aluminum Silicate'],
    ['Essential oils', 'Olea Europaea (Olive) Fruit Oil, Rosa Canina Fruit Oil'],
    ['Chemical UV filters', 'Zinc Oxide, Titanium Dioxide'],
    ['Exfoliating acids', 'Citric Acid, Hyaluronic Acid, BHA'],
    ['AHA', 'Salicylic Acid, Gluconolactone'],
  ])('%s excludes %s', (ruleName, ingredientsText) => {
    expect(listExactMatches(ruleName, ingredientsText)).toEqual([]);
  });
});

describe('patch-test and collective names', () => {
  it.each([
    ['MCI/MI', ['Methylchloroisothiazolinone', 'Methylisothiazolinone']],
    ['Kathon CG', ['Methylchloroisothiazolinone', 'Methylisothiazolinone']],
    ['Paraben mix', ['Methylparaben', 'Ethylparaben', 'Propylparaben', 'Butylparaben']],
    ['Balsam of Peru', ['Myroxylon Pereirae Resin']],
    ['Wool alcohols', ['Lanolin Alcohol', 'Lanolin']],
    ['Amerchol L-101', ['Lanolin Alcohol', 'Lanolin']],
    ['Hydroperoxides of linalool', ['Linalool']],
    ['Hydroperoxides of limonene', ['Limonene']],
    ['Fragrance mix 1', ['Geraniol']],
    ['Lyral', ['Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde']],
    ['AHA', ['Glycolic Acid', 'Lactic Acid']],
    ['AHAs', ['Mandelic Acid']],
    ['BHA (Salicylic Acid)', ['サリチル酸']],
    ['Parabens/Phenoxyethanol', ['Methylparaben', 'Phenoxyethanol']],
    ['Fragrance', ['天然香料', '合成香料', '인공향료', 'Fragrance Oil']],
    [
      'Silicones',
      ['PEG/PPG-15/15 Dimethicone', 'Amodimethicone/Morpholinomethyl Silsesquioxane Copolymer'],
    ],
    ['Colophony', ['Colophonium']],
    ['Parabens', ['パラベン']],
    ['パラベン', ['メチルパラベン']],
  ])('the rule %s matches %j', (ruleName, expectedNames) => {
    const ingredientsText = ['Water', ...expectedNames].join(', ');
    expect(listExactMatches(ruleName, ingredientsText)).toEqual(expectedNames);
  });
});
