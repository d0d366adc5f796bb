import { getCatalogGroup, getCatalogIngredient, parseIngredientList } from '.';
import { findCatalogRecord, listCatalogRecords, listGroupMembers } from './catalogIndex';
import { getMatchConfidence } from '../../../test/support/ingredientMatching';

describe('the catalog index', () => {
  it('gives no name to two ingredients or groups', () => {
    const conflicts = listCatalogRecords().flatMap((record) =>
      record.keys
        .filter((key) => findCatalogRecord(key) !== record)
        .map((key) => `${key}: ${record.names[0]} and ${findCatalogRecord(key).names[0]}`),
    );
    expect(conflicts).toEqual([]);
  });

  it('recognises every ingredient name as one entry of a label', () => {
    const unreadNames = listCatalogRecords()
      .filter(({ item }) => item.type === 'ingredient')
      .flatMap(({ names }) =>
        names.filter((name) => {
          const entries = parseIngredientList(`First, ${name}, Last`);
          return entries.length !== 3 || entries[1].catalogId !== names[0];
        }),
      );
    expect(unreadNames).toEqual([]);
  });

  it('matches every member of a group with a rule that names the group', () => {
    const unmatchedMembers = listCatalogRecords().flatMap(({ item }) =>
      (item.members ?? []).filter(
        ({ inci }) => getMatchConfidence(inci, item.group.name) !== 'exact',
      ),
    );
    expect(unmatchedMembers).toEqual([]);
  });

  it('finds an ingredient by catalogId', () => {
    expect(getCatalogIngredient('Water').ja).toContain('水');
  });

  it('finds no ingredient for an entry without catalogId', () => {
    expect(getCatalogIngredient(undefined)).toBeUndefined();
  });

  it('finds a group by id', () => {
    expect(getCatalogGroup('parabens').name).toBe('Parabens');
  });

  it('lists the eight members of Fragrance mix I', () => {
    expect(listGroupMembers('fragranceMix1')).toHaveLength(8);
  });
});
