import { Directory, File, Paths } from 'expo-file-system';

import { attemptCleanup } from '@/lib/cleanup';
import { createPhotoUri, PHOTO_DIRECTORY } from '@/storage/photoUri';

import { deleteIfExists, ensureDirectory } from './fileSystem';
import { encodeScaledJpeg, pickLibraryImage } from './images';

/** A `draftUri` is absolute and displayable. A `photoUri` is relative to the document directory. */
export interface PhotoService {
  /** Resolves to the URI of a temporary file, or to null if the picker is cancelled. */
  pickFromLibrary(): Promise<string | null>;
  /** Scales a picked or captured file into a cached JPEG, removes it, and returns the draft URI. */
  createDraftPhoto(sourceUri: string): Promise<string>;
  /** Never rejects. */
  discardDraftPhoto(draftUri: string): Promise<void>;
  clearDraftPhotos(): Promise<void>;
  /** Copies a draft to a new stored photo and returns its `photoUri`. The draft stays usable. */
  saveDraftPhoto(draftUri: string): Promise<string>;
  /** Decodes `base64` into a new photo and returns its `photoUri`. */
  writePhotoBase64(base64: string): Promise<string>;
  /** Resolves to null if the file is missing. */
  readPhotoBase64(photoUri: string): Promise<string | null>;
  /** Succeeds if the file is missing. */
  deletePhoto(photoUri: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  /** Returns the displayable URI of a stored photo. */
  resolveUri(photoUri: string): string;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY);
}

function getDraftDirectory(): Directory {
  return new Directory(Paths.cache, 'photo-drafts');
}

function getPhotoFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

async function createPhotoFile(writeFile: (file: File) => void | Promise<void>): Promise<string> {
  ensureDirectory(getPhotoDirectory());
  const photoUri = createPhotoUri();
  const file = getPhotoFile(photoUri);
  try {
    await writeFile(file);
  } catch (error) {
    await attemptCleanup(() => deleteIfExists(file));
    throw error;
  }
  return photoUri;
}

function discardTemporaryFile(uri: string): Promise<void> {
  return attemptCleanup(() => deleteIfExists(new File(uri)));
}

export function createDevicePhotos(): PhotoService {
  return {
    pickFromLibrary: pickLibraryImage,

    async createDraftPhoto(sourceUri) {
      try {
        const draftFile = new File(await encodeScaledJpeg(sourceUri));
        await draftFile.move(ensureDirectory(getDraftDirectory()));
        return draftFile.uri;
      } finally {
        await discardTemporaryFile(sourceUri);
      }
    },

    discardDraftPhoto: discardTemporaryFile,
    clearDraftPhotos: async () => deleteIfExists(getDraftDirectory()),
    saveDraftPhoto: (draftUri) => createPhotoFile((file) => new File(draftUri).copy(file)),
    writePhotoBase64: (base64) =>
      createPhotoFile((file) => file.write(base64, { encoding: 'base64' })),

    async readPhotoBase64(photoUri) {
      const file = getPhotoFile(photoUri);
      return file.exists ? file.base64() : null;
    },

    deletePhoto: async (photoUri) => deleteIfExists(getPhotoFile(photoUri)),

    async listPhotos() {
      const directory = getPhotoDirectory();
      return directory.exists
        ? directory.list().map(({ name }) => `${PHOTO_DIRECTORY}/${name}`)
        : [];
    },

    resolveUri: (photoUri) => getPhotoFile(photoUri).uri,
  };
}
