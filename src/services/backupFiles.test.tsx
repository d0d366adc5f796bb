import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceBackupFiles } from './backupFiles';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backupFiles = createDeviceBackupFiles();

function pickContents(bytes) {
  const copy = new File(Paths.cache, 'picked.bin');
  copy.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return backupFiles.pickFile();
}

function listFiles(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.uri] : listFiles(entry)));
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('writeFile', () => {
  it('appends text as UTF-8', async () => {
    const uri = await backupFiles.writeFile('a.json', async (appendText) => {
      await appendText('化粧水');
      await appendText('🌿');
    });
    expect(await new File(uri).text()).toBe('化粧水🌿');
  });

  it('replaces a longer file of the same name', async () => {
    await backupFiles.writeFile('a.json', (appendText) => appendText('long text'));
    const uri = await backupFiles.writeFile('a.json', (appendText) => appendText('short'));
    expect(await new File(uri).text()).toBe('short');
  });

  it('closes the handle when writeContents rejects', async () => {
    const open = jest.spyOn(File.prototype, 'open');
    const writing = backupFiles.writeFile('a.json', () => Promise.reject(new Error('disk full')));
    await expect(writing).rejects.toThrow('disk full');
    expect(open.mock.results[0].value.offset).toBeNull();
  });
});

it('shares a file as JSON on both platforms', async () => {
  await backupFiles.shareFile('file:///a.json');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

describe('pickFile', () => {
  it('offers files of every type', async () => {
    await pickContents([1]);
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await backupFiles.pickFile()).toBeNull();
  });

  it('reads byteCount bytes in chunks', async () => {
    const file = await pickContents([1, 2, 3]);
    const chunks = [await file.readBytes(2), await file.readBytes(2), await file.readBytes(2)];
    expect(file.byteCount).toBe(3);
    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });

  it('removes the cached copy on close', async () => {
    await (await pickContents([1])).close();
    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

it('clears written and picked files from the cache', async () => {
  await backupFiles.writeFile('a.json', (appendText) => appendText('{}'));
  await pickContents([1]);
  await backupFiles.clearCache();
  expect(listFiles(Paths.cache)).toEqual([]);
});
