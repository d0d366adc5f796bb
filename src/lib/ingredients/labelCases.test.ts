import { parseIngredientList } from '.';
import labelCases from '../../../test/fixtures/labelCases.json';
import { getMatchConfidence } from '../../../test/support/ingredientMatching';

// The cases are model-labelled, one for each kind of label.
describe.each(labelCases)('the label $ingredientsText', (labelCase) => {
  const { ingredientsText, expectedEntryCount } = labelCase;

  for (const term of labelCase.expectedLiteralTerms) {
    it(`matches the printed name ${term} exactly`, () => {
      expect(getMatchConfidence(ingredientsText, term)).toBe('exact');
    });
  }

  for (const term of labelCase.expectedSynonymTerms) {
    it(`matches ${term} through the catalog`, () => {
      expect(getMatchConfidence(ingredientsText, term)).not.toBe('none');
    });
  }

  for (const term of labelCase.expectedAbsentTerms) {
    it(`does not match ${term}`, () => {
      expect(getMatchConfidence(ingredientsText, term)).toBe('none');
    });
  }

  if (expectedEntryCount !== undefined) {
    it(`has ${expectedEntryCount} entries`, () => {
      expect(parseIngredientList(ingredientsText)).toHaveLength(expectedEntryCount);
    });
  }
});
