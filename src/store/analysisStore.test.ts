import { launchPopulatedStores, launchStores, NOW } from '../../test/support/recordStores';

it('replaces the stored analysis', async () => {
  const { services, stores } = await launchPopulatedStores();
  await stores.analysis.getState().saveAnalysis({ text: ' Oily. ', reviewCount: 5 });
  const { analysis } = (await launchStores(services)).analysis.getState();
  expect(analysis).toMatchObject({ text: 'Oily.', reviewCount: 5, createdAt: NOW.toISOString() });
});
