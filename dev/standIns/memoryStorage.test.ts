import { createMemoryStorage } from './memoryStorage';

function failOperation() {
  throw new Error('disk full');
}

async function createStorageWithFailedWrite() {
  const storage = createMemoryStorage({
    onOperation: jest.fn().mockImplementationOnce(failOperation),
  });
  await expect(storage.setItem('a', '1')).rejects.toThrow('disk full');
  return storage;
}

it('loses a failed write when the process restarts', async () => {
  const storage = await createStorageWithFailedWrite();
  storage.restartProcess();
  expect(await storage.getItem('a')).toBeNull();
});

it('persists a failed write with the next successful write', async () => {
  const storage = await createStorageWithFailedWrite();
  await storage.setItem('b', '2');
  storage.restartProcess();
  expect(await storage.getItem('a')).toBe('1');
});

it('keeps the first entries of a failed multiSet', async () => {
  const storage = createMemoryStorage({ maxTotalBytes: 1 });
  await expect(storage.multiSet(Object.entries({ a: '1', b: '2' }))).rejects.toThrow('full');
  expect(await storage.getAllKeys()).toEqual(['a']);
});
