import { filterByStatus, searchRecords, sortRecords } from '.';
import { buildPeriod, buildRecord } from '../../../test/support/builders';

const TODAY = '2027-01-20';
const CREAM = buildRecord({
  name: 'Crème de Nuit',
  brand: 'Aoi Lab',
  ingredientsRaw: 'Aqua, Parfum',
});
const TONER = buildRecord({
  name: 'ハトムギ化粧水',
  periods: [
    buildPeriod('in_use', '2027-01-01', '2027-01-05'),
    buildPeriod('stopped', '2027-01-05'),
  ],
});

it('filters by the current status only', () => {
  expect(filterByStatus([CREAM, TONER], 'in_use')).toEqual([CREAM]);
});

describe('searchRecords', () => {
  it.each(['creme', 'ＡＯＩ', 'nuit aoi', 'parf', 'Fragrance'])(
    'finds a product by "%s"',
    (query) => {
      expect(searchRecords([CREAM, TONER], query)).toEqual([CREAM]);
    },
  );

  it('finds a Japanese name typed in half-width characters', () => {
    expect(searchRecords([CREAM, TONER], 'ﾊﾄﾑｷﾞ')).toEqual([TONER]);
  });

  it('needs every word of the query', () => {
    expect(searchRecords([CREAM, TONER], 'aoi serum')).toEqual([]);
  });

  it('keeps every product for a blank query', () => {
    expect(searchRecords([CREAM, TONER], '\u3000 ')).toEqual([CREAM, TONER]);
  });
});

describe('sortRecords', () => {
  const records = ['Serum 10', 'serum 9', 'Éclat'].map((name) => buildRecord({ name }));

  it('sorts names across case and accents, and numbers by value', () => {
    const names = sortRecords(records, 'name', TODAY).map(({ product }) => product.name);
    expect(names).toEqual(['Éclat', 'serum 9', 'Serum 10']);
  });

  it('does not reorder its input', () => {
    sortRecords(records, 'name', TODAY);
    expect(records[0].product.name).toBe('Serum 10');
  });
});
