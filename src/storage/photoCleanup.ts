import { attemptCleanup } from '@/lib/cleanup';
import type { PhotoService } from '@/services/photos';
import type { ProductRecord } from '@/types/records';

/** Skips null items and never rejects. */
export async function deletePhotos(
  photos: PhotoService,
  photoUris: (string | null)[],
): Promise<void> {
  for (const photoUri of photoUris) {
    if (photoUri !== null) await attemptCleanup(() => photos.deletePhoto(photoUri));
  }
}

/** Deletes each of `photoUris` that none of `records` references. */
export function deleteUnreferencedPhotos(
  photos: PhotoService,
  photoUris: (string | null)[],
  records: ProductRecord[],
): Promise<void> {
  const referencedUris = new Set(records.map(({ product }) => product.photoUri));
  const unreferencedUris = photoUris.filter((photoUri) => !referencedUris.has(photoUri));
  return deletePhotos(photos, unreferencedUris);
}
