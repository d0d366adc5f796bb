import type { AiClient } from '@/api/aiClient';
import type { Services } from '@/appServices';
import { createRepository } from '@/storage/repository';

import { createRecordServices } from './recordStores';
import { FakeBilling } from '../../dev/standIns/fakeBilling';
import { createFakeClock } from '../../dev/standIns/fakeClock';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { createFakeSystemLinks } from '../../dev/standIns/fakeSystemLinks';

export type TestServices = ReturnType<typeof createTestServices>;

function createFakeAiClient(): jest.Mocked<AiClient> {
  return {
    requestAutofill: jest.fn().mockResolvedValue({
      kind: 'ok',
      data: { category: 'toner', ingredients: ['Water', 'Niacinamide'] },
    }),
    requestAnalysis: jest
      .fn()
      .mockResolvedValue({ kind: 'ok', data: { text: 'Tends to be dry.' } }),
  };
}

/** Stand-ins for every service. The clock follows Jest's fake timers. */
export function createTestServices() {
  /** Each storage or file operation named here throws, such as `setItem`. */
  const failingOperations = new Set<string>();
  const clock = createFakeClock(null);
  const services = {
    ...createRecordServices({
      onOperation(operationName) {
        if (failingOperations.has(operationName)) throw new Error(`${operationName} failed`);
      },
    }),
    ai: createFakeAiClient(),
    billing: new FakeBilling(clock),
    clock,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    systemLinks: createFakeSystemLinks(),
  } satisfies Services;
  return { ...services, failingOperations };
}

/** Returns the data that the next launch would load. */
export async function readDataset({ storage }: TestServices) {
  return (await createRepository(storage).loadDataset()).dataset;
}

export async function readRecords(services: TestServices) {
  return (await readDataset(services)).records;
}
