import {
  buildRecords,
  expectNoText,
  expectText,
  getButton,
  openSkinTendency,
  renderApp,
} from '../support/app';

async function openWithReviews(reviewCount: number) {
  await renderApp({
    isPremium: true,
    records: buildRecords(reviewCount, () => ({ reviews: [{}] })),
  });
  await openSkinTendency();
}

it('disables Analyse with the hint "needs 3 reviews" at 2 reviews', async () => {
  await openWithReviews(2);

  expect(getButton('Analyse')).toBeDisabled();
  expectText('needs 3 reviews');
});

it('enables Analyse at 3 reviews', async () => {
  await openWithReviews(3);

  expect(getButton('Analyse')).toBeEnabled();
  expectNoText('needs 3 reviews');
});
