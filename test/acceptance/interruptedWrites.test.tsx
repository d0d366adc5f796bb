import { buildPeriod } from '../support/builders';
import {
  addProduct,
  buildProductInput,
  buildReviewInput,
  buildRuleInput,
  createPhotoChange,
  exportContents,
  importPickedBackup,
  launchPopulatedStores,
  launchStores,
  takeSnapshot,
} from '../support/recordStores';

// Sequential ids make the state after an action comparable between runs.
let mockIdCount = 0;
jest.mock('@/storage/createId', () => ({
  createId: () => `00000000-0000-4000-8000-${String((mockIdCount += 1)).padStart(12, '0')}`,
}));

const ACTIONS = {
  'create a product with a photo': ({ stores, photo }) => addProduct(stores, { photo }),
  'edit a product': ({ products, productId }) =>
    products.updateProduct(productId, buildProductInput()),
  'replace a photo': ({ products, productId, photo }) =>
    products.updateProduct(productId, buildProductInput({ photo })),
  'remove a photo': ({ products, productId }) =>
    products.updateProduct(productId, buildProductInput({ photo: { kind: 'remove' } })),
  'change a status': ({ products, productId }) => products.changeStatus(productId, 'used_up'),
  'edit a history': ({ products, productId }) =>
    products.replacePeriods(productId, [buildPeriod('wanted', '2026-12-01')]),
  'save a review': ({ products, productId }) => products.saveReview(productId, buildReviewInput()),
  'delete a review': ({ products, productId }) =>
    products.deleteReview(productId, products.records[0].reviews[0].id),
  'delete a product': ({ products, productId }) => products.deleteProduct(productId),
  'save a rule': ({ rules }) => rules.saveRule(buildRuleInput({ name: 'Parfum' })),
  'delete a rule': ({ rules }) => rules.deleteRule(rules.rules[0].id),
  'change a setting': ({ stores }) => stores.settings.getState().updateSettings({ language: 'ja' }),
  'save an analysis': ({ stores }) =>
    stores.analysis.getState().saveAnalysis({ text: 'Oily.', reviewCount: 4 }),
  'export a backup': ({ stores, services }) => exportContents(stores, services),
  'import a backup': ({ stores }) => importPickedBackup(stores),
  'delete all data': ({ stores }) => stores.dataset.getState().deleteAllData(),
};

/** A process that survives its faults writes again, which persists what iOS still holds. */
const FAULTS = {
  'one operation fails': { failureCount: 1, doesProcessSurvive: true },
  'two consecutive operations fail': { failureCount: 2, doesProcessSurvive: true },
  'every remaining operation fails': { failureCount: Infinity, doesProcessSurvive: true },
  'the process stops': { failureCount: Infinity, doesProcessSurvive: false },
};

let backupContents;

beforeAll(async () => {
  const { services, stores } = await launchPopulatedStores();
  await addProduct(stores, { photo: await createPhotoChange(services, 'file:///imported.heic') });
  await stores.rules.getState().saveRule(buildRuleInput({ name: 'Menthol' }));
  backupContents = await exportContents(stores, services);
});

/** Runs `action` with a fault that starts at its operation `faultIndex`, then relaunches. */
async function runWithFault(action, faultIndex, { failureCount, doesProcessSurvive }) {
  mockIdCount = 1000;
  const onOperation = jest.fn();
  const { services, stores, productId } = await launchPopulatedStores({ onOperation });
  const photo = await createPhotoChange(services, 'file:///new.heic');
  services.backupFiles.setPickedContents(backupContents);
  const stateBefore = await takeSnapshot(stores, services);

  let operationCount = 0;
  onOperation.mockImplementation((operationName) => {
    const index = operationCount++;
    if (index >= faultIndex && index < faultIndex + failureCount) {
      throw new Error(`Injected fault at operation ${index}, ${operationName}`);
    }
  });
  const [products, rules] = [stores.products.getState(), stores.rules.getState()];
  const [{ status }] = await Promise.allSettled([
    action({ services, stores, products, rules, productId, photo }),
  ]);
  onOperation.mockReset();

  const displayedState = await takeSnapshot(stores, services);
  if (doesProcessSurvive) await services.storage.removeItem('najimi:entitlement');
  services.storage.restartProcess();
  const relaunchedStores = await launchStores(services);
  return {
    operationCount,
    isFulfilled: status === 'fulfilled',
    stateBefore,
    displayedState,
    relaunchedState: await takeSnapshot(relaunchedStores, services),
    photoFileCount: services.photos.storedFiles.size,
    productKeyCount: (await services.storage.getAllKeys()).filter((key) =>
      key.includes(':product:'),
    ).length,
  };
}

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  it.each(Object.entries(FAULTS))(
    'is applied completely or not at all when %s',
    async (_, fault) => {
      const {
        operationCount,
        stateBefore,
        relaunchedState: stateAfter,
      } = await runWithFault(action, Infinity, fault);
      expect(stateAfter).not.toEqual(stateBefore);

      for (let faultIndex = 0; faultIndex < operationCount; faultIndex += 1) {
        const result = await runWithFault(action, faultIndex, fault);
        const expectedState = result.isFulfilled ? stateAfter : stateBefore;
        expect({ faultIndex, ...result }).toMatchObject({
          faultIndex,
          displayedState: expectedState,
          relaunchedState: expectedState,
          photoFileCount: expectedState.records.filter(({ photo }) => photo !== null).length,
          productKeyCount: expectedState.records.length,
        });
      }
    },
  );
});

describe('when a write reports failure but is persisted, and its rollback fails', () => {
  it.each(['create a product with a photo', 'replace a photo', 'import a backup'])(
    'keeps every photo after the action to %s',
    async (actionName) => {
      const persistAndFail = async (context) => {
        const { storage } = context.services;
        const { setItem } = storage;
        jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('I/O error'));
        jest
          .spyOn(storage, 'setItem')
          .mockRejectedValue(new Error('I/O error'))
          .mockImplementationOnce(async (key, value) => {
            await setItem(key, value);
            throw new Error('I/O error');
          });
        await ACTIONS[actionName](context);
      };
      const fault = FAULTS['the process stops'];
      const { relaunchedState } = await runWithFault(ACTIONS[actionName], Infinity, fault);
      expect(await runWithFault(persistAndFail, Infinity, fault)).toMatchObject({
        isFulfilled: false,
        relaunchedState,
      });
    },
  );
});
