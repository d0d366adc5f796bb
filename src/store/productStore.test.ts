import { FREE_PRODUCT_LIMIT } from '@/lib/premium';

import { selectRecord } from './productStore';
import { buildPeriod } from '../../test/support/builders';
import {
  addProduct,
  buildProductInput,
  buildReviewInput,
  createRecordServices,
  launchStores,
} from '../../test/support/recordStores';

async function createProductContext(overrides = {}) {
  const services = createRecordServices();
  const stores = await launchStores(services);
  const productId = await addProduct(stores, overrides);
  const getRecord = () => selectRecord(stores.products.getState(), productId);
  return { services, stores, productId, getRecord, actions: stores.products.getState() };
}

function addProducts(stores, productCount) {
  return Promise.allSettled(Array.from({ length: productCount }, () => addProduct(stores)));
}

describe('createProduct', () => {
  it('stores a record that a relaunch loads', async () => {
    const { services, getRecord } = await createProductContext();
    expect((await launchStores(services)).products.getState().records).toEqual([getRecord()]);
  });

  it('cleans text and stores a blank brand as null', async () => {
    const { getRecord } = await createProductContext({ name: ' Ton\uFEFFer ', brand: '  ' });
    expect(getRecord().product).toMatchObject({ name: 'Toner', brand: null });
  });

  it('counts the name limit in code points', async () => {
    const stores = await launchStores();
    await addProduct(stores, { name: '🧴'.repeat(100) });
    await expect(addProduct(stores, { name: 'a'.repeat(101) })).rejects.toThrow('name must have');
  });

  it('stops at the free limit under concurrent calls', async () => {
    const stores = await launchStores(createRecordServices(), { isPremium: false });
    const results = await addProducts(stores, FREE_PRODUCT_LIMIT + 1);
    expect(results.at(-1)).toMatchObject({ reason: { code: 'productLimit' } });
    expect(stores.products.getState().records).toHaveLength(FREE_PRODUCT_LIMIT);
  });
});

describe('updateProduct', () => {
  it('recomputes the normalised ingredients', async () => {
    const { actions, productId } = await createProductContext();
    const input = buildProductInput({ ingredientsRaw: 'Citric Acid, ＢＧ, citric acid' });
    const { product } = await actions.updateProduct(productId, input);
    expect(product.ingredients).toEqual(['citricacid', 'bg']);
  });

  it('edits a product beyond the free limit after premium lapses', async () => {
    const { services, stores, productId } = await createProductContext();
    await addProducts(stores, FREE_PRODUCT_LIMIT);
    const { products } = await launchStores(services, { isPremium: false });
    await products.getState().updateProduct(productId, buildProductInput({ name: 'Renamed' }));
    expect(selectRecord(products.getState(), productId).product.name).toBe('Renamed');
  });

  it('rejects an unknown productId', async () => {
    const { actions } = await createProductContext();
    await expect(actions.updateProduct('x', buildProductInput())).rejects.toThrow('productId x');
  });
});

describe('status history', () => {
  it('closes the current period today and keeps its id', async () => {
    const { actions, productId, getRecord } = await createProductContext();
    const [firstPeriod] = getRecord().periods;
    await actions.changeStatus(productId, 'stopped');
    expect(getRecord().periods).toMatchObject([
      { ...firstPeriod, endDate: '2027-01-20' },
      buildPeriod('stopped', '2027-01-20'),
    ]);
  });

  it('writes nothing when the status is unchanged', async () => {
    const { actions, productId, services } = await createProductContext();
    const setItem = jest.spyOn(services.storage, 'setItem');
    await actions.changeStatus(productId, 'in_use');
    expect(setItem).not.toHaveBeenCalled();
  });

  it('gives a new id to a period that repeats an id', async () => {
    const { actions, productId, getRecord } = await createProductContext();
    const [period] = getRecord().periods;
    await actions.replacePeriods(productId, [
      { ...period, endDate: '2027-01-05' },
      { ...period, startDate: '2027-01-09' },
    ]);
    expect(getRecord().periods.map(({ id }) => id === period.id)).toEqual([true, false]);
  });

  it('rejects overlapping periods', async () => {
    const { actions, productId } = await createProductContext();
    const periods = [
      buildPeriod('in_use', '2027-01-01', '2027-01-09'),
      buildPeriod('stopped', '2027-01-05'),
    ];
    await expect(actions.replacePeriods(productId, periods)).rejects.toThrow('without overlap');
  });
});

describe('reminder', () => {
  const reminderDate = '2027-06-01';
  const usedUpPeriods = [buildPeriod('used_up', '2027-01-05')];

  it.each([
    ['changeStatus', 'used_up'],
    ['replacePeriods', usedUpPeriods],
    ['clearReminder', undefined],
  ])('is cleared by %s', async (actionName, argument) => {
    const { actions, productId, getRecord } = await createProductContext({ reminderDate });
    await actions[actionName](productId, argument);
    expect(getRecord().product.reminderDate).toBeNull();
  });

  it('is not stored for a product created as used up', async () => {
    const stores = await launchStores();
    await addProduct(stores, { reminderDate }, usedUpPeriods);
    expect(stores.products.getState().records[0].product.reminderDate).toBeNull();
  });

  it('is kept when the product is stopped', async () => {
    const { actions, productId, getRecord } = await createProductContext({ reminderDate });
    await actions.changeStatus(productId, 'stopped');
    expect(getRecord().product.reminderDate).toBe(reminderDate);
  });
});

describe('reviews', () => {
  it('keeps every review that is saved concurrently', async () => {
    const { actions, productId, getRecord } = await createProductContext();
    const memos = ['a', 'b', 'c'];
    await Promise.all(
      memos.map((memo) => actions.saveReview(productId, buildReviewInput({ memo }))),
    );
    expect(getRecord().reviews.map(({ memo }) => memo)).toEqual(memos);
  });

  it('keeps the id and createdAt of an edited review', async () => {
    const { actions, productId, getRecord, services } = await createProductContext();
    await actions.saveReview(productId, buildReviewInput());
    const [review] = getRecord().reviews;
    services.clock.setNow(new Date(2027, 5, 1));
    await actions.saveReview(productId, buildReviewInput({ redness: 3 }), review.id);
    expect(getRecord().reviews).toEqual([{ ...review, redness: 3 }]);
  });

  it('deletes only the review with reviewId', async () => {
    const { actions, productId, getRecord } = await createProductContext();
    await actions.saveReview(productId, buildReviewInput());
    await actions.saveReview(productId, buildReviewInput());
    const [firstReview, secondReview] = getRecord().reviews;
    await actions.deleteReview(productId, firstReview.id);
    expect(getRecord().reviews).toEqual([secondReview]);
  });

  it('rejects a level above 3', async () => {
    const { actions, productId } = await createProductContext();
    await expect(actions.saveReview(productId, buildReviewInput({ pores: 4 }))).rejects.toThrow(
      'pores',
    );
  });
});

describe('state', () => {
  it('keeps the identity of the product object when a review is saved', async () => {
    const { actions, productId, getRecord } = await createProductContext();
    const { product } = getRecord();
    await actions.saveReview(productId, buildReviewInput());
    expect(getRecord().product).toBe(product);
  });

  it('keeps the identity of a record when another changes', async () => {
    const { actions, stores, getRecord } = await createProductContext();
    const record = getRecord();
    await actions.changeStatus(await addProduct(stores), 'stopped');
    expect(getRecord()).toBe(record);
  });

  it('is unchanged after a failed write', async () => {
    const { actions, productId, services, stores } = await createProductContext();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await expect(actions.changeStatus(productId, 'stopped')).rejects.toThrow('disk full');
    expect(stores.products.getState().records).toBe(actions.records);
  });

  it('selects the remaining record after a deletion', async () => {
    const { actions, productId, stores, getRecord } = await createProductContext();
    const otherId = await addProduct(stores);
    await actions.deleteProduct(productId);
    expect(getRecord()).toBeUndefined();
    expect(selectRecord(stores.products.getState(), otherId).product.id).toBe(otherId);
  });

  it('clears aiFilled when the ingredients are confirmed', async () => {
    const { actions, productId, getRecord } = await createProductContext({ aiFilled: true });
    await actions.confirmIngredients(productId);
    expect(getRecord().product.aiFilled).toBe(false);
  });
});
