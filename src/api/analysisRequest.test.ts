import { addDaysToDate } from '@/lib/dates';

import { buildAnalysisRequest } from './analysisRequest';
import { buildRecord, buildRecords } from '../../test/support/builders';

const TODAY = '2027-01-20';

it('sends each known ingredient once under its catalog name, and no other text', () => {
  const record = buildRecord({
    ingredientsRaw: 'Rice Toner by Aoi Lab, グリセリン, Glycerin',
    reviews: [{}],
  });
  expect(buildAnalysisRequest([record], TODAY).products[0].ingredients).toEqual(['Glycerin']);
});

it('keeps the 100 most recently reviewed products', () => {
  const records = buildRecords(101, (index) => ({
    category: index === 0 ? 'lip' : 'toner',
    reviews: [{ date: addDaysToDate('2026-01-01', index) }],
  }));
  const categories = buildAnalysisRequest(records, TODAY).products.map(({ category }) => category);
  expect(categories).toEqual(Array(100).fill('toner'));
});
