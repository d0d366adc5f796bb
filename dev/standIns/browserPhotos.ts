import { encodeScaledJpeg, pickLibraryImage } from '@/services/images';
import type { PhotoService } from '@/services/photos';
import { createPhotoUri, PHOTO_DIRECTORY } from '@/storage/photoUri';

async function writePhotoBase64(base64: string): Promise<string> {
  const photoUri = createPhotoUri();
  localStorage.setItem(photoUri, base64);
  return photoUri;
}

/**
 * Uses the real picker and scaling. Photos are kept in localStorage because `resolveUri` is
 * synchronous, so they share its quota of about 5 MB with the records. Drafts are object URLs.
 */
export function createBrowserPhotos(): PhotoService {
  const draftUris = new Set<string>();

  async function discardDraftPhoto(draftUri: string): Promise<void> {
    draftUris.delete(draftUri);
    URL.revokeObjectURL(draftUri);
  }

  return {
    pickFromLibrary: pickLibraryImage,
    async createDraftPhoto(sourceUri) {
      const draftUri = await encodeScaledJpeg(sourceUri);
      draftUris.add(draftUri);
      URL.revokeObjectURL(sourceUri);
      return draftUri;
    },
    discardDraftPhoto,
    clearDraftPhotos: async () => draftUris.forEach(discardDraftPhoto),
    async saveDraftPhoto(draftUri) {
      const response = await fetch(draftUri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return writePhotoBase64(
        btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
      );
    },
    writePhotoBase64,
    readPhotoBase64: async (photoUri) => localStorage.getItem(photoUri),
    deletePhoto: async (photoUri) => localStorage.removeItem(photoUri),
    listPhotos: async () =>
      Object.keys(localStorage).filter((key) => key.startsWith(`${PHOTO_DIRECTORY}/`)),
    resolveUri: (photoUri) => `data:image/jpeg;base64,${localStorage.getItem(photoUri) ?? ''}`,
  };
}
