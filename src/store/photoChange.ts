import { IndeterminateWriteError } from '@/storage/commitValue';
import { DataError } from '@/storage/dataError';
import { deletePhotos } from '@/storage/photoCleanup';
import type { ProductRecord } from '@/types/records';

import type { RecordStoreContext } from './recordStoreContext';

export type PhotoChange =
  { kind: 'keep' } | { kind: 'remove' } | { kind: 'replace'; draftUri: string };

/**
 * Writes the new photo, commits the record, then deletes the old photo, so that an interruption
 * at any step leaves the stored record with its file.
 */
export async function commitWithPhotoChange(
  { photos, isPremium }: RecordStoreContext,
  previousUri: string | null,
  change: PhotoChange,
  commitRecord: (photoUri: string | null) => Promise<ProductRecord>,
): Promise<ProductRecord> {
  if (change.kind === 'keep') return commitRecord(previousUri);
  if (change.kind === 'replace' && !isPremium()) {
    throw new DataError('premiumRequired', 'A photo change of kind replace requires premium');
  }
  const photoUri = change.kind === 'replace' ? await photos.saveDraftPhoto(change.draftUri) : null;
  try {
    const record = await commitRecord(photoUri);
    await deletePhotos(photos, [previousUri]);
    return record;
  } catch (error) {
    if (!(error instanceof IndeterminateWriteError)) await deletePhotos(photos, [photoUri]);
    throw error;
  }
}
