import { Directory, File, Paths } from 'expo-file-system';

import { encodeScaledJpeg } from './images';
import { createDevicePhotos } from './photos';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('./images', () => ({ encodeScaledJpeg: jest.fn() }));

const photos = createDevicePhotos();

function createCachedFile(fileName, contents) {
  const file = new File(Paths.cache, fileName);
  file.write(contents);
  return file;
}

function createDraft() {
  return photos.createDraftPhoto(createCachedFile('source.heic', 'heic').uri);
}

beforeEach(() => {
  encodeScaledJpeg.mockImplementation(async () => createCachedFile('scaled.jpg', 'jpeg').uri);
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('drafts', () => {
  it('replaces the source file with the scaled file', async () => {
    expect(await new File(await createDraft()).text()).toBe('jpeg');
    expect(new File(Paths.cache, 'source.heic').exists).toBe(false);
  });

  it('removes the source file when it cannot be decoded', async () => {
    encodeScaledJpeg.mockRejectedValue(new Error('corrupt image'));
    await expect(createDraft()).rejects.toThrow('corrupt image');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('discards a draft twice without rejecting', async () => {
    const draftUri = await createDraft();
    await photos.discardDraftPhoto(draftUri);
    await photos.discardDraftPhoto(draftUri);
    expect(new File(draftUri).exists).toBe(false);
  });

  it('leaves an empty cache after clearDraftPhotos', async () => {
    await createDraft();
    await photos.clearDraftPhotos();
    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps a draft after saving it', async () => {
    const draftUri = await createDraft();
    await photos.saveDraftPhoto(draftUri);
    expect(new File(draftUri).exists).toBe(true);
  });
});

describe('stored photos', () => {
  it('resolves a photo after the document directory moves', async () => {
    const photoUri = await photos.saveDraftPhoto(await createDraft());
    const movedDirectory = new Directory(Paths.cache, 'new-container');
    movedDirectory.create();
    await new Directory(Paths.document, 'photos').move(movedDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
    expect(await new File(photos.resolveUri(photoUri)).text()).toBe('jpeg');
  });

  it('writes base64 as its decoded bytes', async () => {
    const file = new File(photos.resolveUri(await photos.writePhotoBase64('/9j/')));
    expect([...(await file.bytes())]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('reads a written photo as base64', async () => {
    const photoUri = await photos.writePhotoBase64('/9j/');
    expect(await photos.readPhotoBase64(photoUri)).toBe('/9j/');
  });

  it('reads a missing file as null', async () => {
    expect(await photos.readPhotoBase64('photos/missing.jpg')).toBeNull();
  });

  it('lists no photo on a fresh install', async () => {
    expect(await photos.listPhotos()).toEqual([]);
  });

  it('lists the photos that remain after a repeated deletion', async () => {
    const deletedUri = await photos.writePhotoBase64('AQ==');
    const remainingUri = await photos.writePhotoBase64('Ag==');
    await photos.deletePhoto(deletedUri);
    await photos.deletePhoto(deletedUri);
    expect(await photos.listPhotos()).toEqual([remainingUri]);
  });

  it('removes the partial file of a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(function () {
      this.create();
      throw new Error('disk full');
    });
    await expect(photos.writePhotoBase64('AQ==')).rejects.toThrow('disk full');
    expect(await photos.listPhotos()).toEqual([]);
  });
});
