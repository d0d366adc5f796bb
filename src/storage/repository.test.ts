import { EMPTY_DATASET } from './dataset';
import { POINTER_KEY } from './keys';
import { createRepository } from './repository';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildRecord } from '../../test/support/builders';

async function createLoadedRepository(options = {}) {
  const storage = createMemoryStorage(options);
  const repository = createRepository(storage);
  await repository.loadDataset();
  const record = buildRecord();
  await repository.saveRecord(record);
  const [, recordKey] = await storage.getAllKeys();
  return { storage, repository, record, recordKey };
}

it('pads a record beyond the 1,024 characters that iOS keeps in its manifest', async () => {
  const { storage, recordKey } = await createLoadedRepository();
  expect((await storage.getItem(recordKey)).length).toBeGreaterThan(1024);
});

it('keeps the pointer within the iOS manifest', async () => {
  const { storage } = await createLoadedRepository();
  expect((await storage.getItem(POINTER_KEY)).length).toBeLessThanOrEqual(1024);
});

it('measures the size limit of a value in UTF-8 bytes', async () => {
  const { repository } = await createLoadedRepository();
  const buildLargeRecord = (character) =>
    buildRecord({ reviews: Array(600).fill({ memo: character.repeat(1000) }) });
  await repository.saveRecord(buildLargeRecord('a'));
  await expect(repository.saveRecord(buildLargeRecord('あ'))).rejects.toMatchObject({
    code: 'valueTooLarge',
  });
});

it('loads the other products when the read of one key fails', async () => {
  const { storage, repository, record, recordKey } = await createLoadedRepository();
  await storage.setItem(`${recordKey}-oversized`, 'x'.repeat(3_000_000));
  expect(await repository.loadDataset()).toMatchObject({
    dataset: { records: [record] },
    unreadableCount: 1,
  });
});

it('counts a key as unreadable when it has no value after a failed batch read', async () => {
  const { storage, repository, recordKey } = await createLoadedRepository();
  jest.spyOn(storage, 'multiGet').mockImplementation(async () => {
    await storage.removeItem(recordKey);
    throw new Error('Failed to read storage file');
  });
  expect((await repository.loadDataset()).unreadableCount).toBe(1);
});

it('treats a listed key without a value as deleted', async () => {
  const { storage, repository, recordKey } = await createLoadedRepository();
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue([`${recordKey}-removed`]);
  expect(await repository.loadDataset()).toEqual({ dataset: EMPTY_DATASET, unreadableCount: 0 });
});

it('loads records in order of creation', async () => {
  const { repository, record } = await createLoadedRepository();
  const earlierRecord = buildRecord({ createdAt: '2020-01-01T00:00:00.000Z' });
  await repository.saveRecord(earlierRecord);
  expect((await repository.loadDataset()).dataset.records).toEqual([earlierRecord, record]);
});

it('frees the space of a generation that did not fit', async () => {
  const { storage, repository, recordKey } = await createLoadedRepository({ maxTotalBytes: 5000 });
  const records = Array.from({ length: 10 }, () => buildRecord());
  await expect(repository.replaceDataset({ ...EMPTY_DATASET, records })).rejects.toThrow('full');
  expect(await storage.getAllKeys()).toEqual([POINTER_KEY, recordKey]);
});

it('switches to the empty dataset when storage is full', async () => {
  const { repository } = await createLoadedRepository({ maxTotalBytes: 1200 });
  await repository.replaceDataset(EMPTY_DATASET);
  expect((await repository.loadDataset()).dataset).toEqual(EMPTY_DATASET);
});
