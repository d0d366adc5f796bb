import type { PhotoService } from '@/services/photos';
import { createId } from '@/storage/createId';
import { createPhotoUri } from '@/storage/photoUri';
import { Buffer } from 'node:buffer';

import type { StandInOptions } from './operationHook';

export interface MemoryPhotos extends PhotoService {
  /** File contents by `photoUri`. */
  storedFiles: Map<string, Uint8Array>;
  /** File contents by `draftUri`. A draft holds its source's URI as UTF-8 in place of an image. */
  draftFiles: Map<string, Uint8Array>;
}

export function createMemoryPhotos({ onOperation }: StandInOptions = {}): MemoryPhotos {
  const storedFiles = new Map<string, Uint8Array>();
  const draftFiles = new Map<string, Uint8Array>();

  /** A failed write leaves a partial file. */
  async function writePhoto(bytes: Uint8Array): Promise<string> {
    const photoUri = createPhotoUri();
    storedFiles.set(photoUri, bytes.subarray(0, 1));
    onOperation?.('writePhoto');
    storedFiles.set(photoUri, bytes);
    return photoUri;
  }

  return {
    storedFiles,
    draftFiles,
    writePhotoBase64: (base64) => writePhoto(new Uint8Array(Buffer.from(base64, 'base64'))),
    pickFromLibrary: async () => `file:///cache/picked/${createId()}.heic`,
    async createDraftPhoto(sourceUri) {
      const draftUri = `file:///cache/photo-drafts/${createId()}.jpg`;
      draftFiles.set(draftUri, new TextEncoder().encode(sourceUri));
      return draftUri;
    },
    async discardDraftPhoto(draftUri) {
      draftFiles.delete(draftUri);
    },
    async clearDraftPhotos() {
      onOperation?.('clearDraftPhotos');
      draftFiles.clear();
    },
    async saveDraftPhoto(draftUri) {
      const bytes = draftFiles.get(draftUri);
      if (!bytes) throw new Error(`draftUri ${draftUri} does not exist`);
      return writePhoto(bytes);
    },
    async readPhotoBase64(photoUri) {
      onOperation?.('readPhotoBase64');
      const bytes = storedFiles.get(photoUri);
      return bytes ? Buffer.from(bytes).toString('base64') : null;
    },
    async deletePhoto(photoUri) {
      onOperation?.('deletePhoto');
      storedFiles.delete(photoUri);
    },
    async listPhotos() {
      onOperation?.('listPhotos');
      return [...storedFiles.keys()];
    },
    resolveUri: (photoUri) => `file:///documents/${photoUri}`,
  };
}
