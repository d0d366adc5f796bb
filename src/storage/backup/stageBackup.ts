import { object, string } from 'yup';

import { attemptCleanup } from '@/lib/cleanup';
import type { PickedFile } from '@/services/backupFiles';
import type { PhotoService } from '@/services/photos';
import type { ProductRecord } from '@/types/records';

import { DataError } from '../dataError';
import { countDataset, type DatasetCounts } from '../datasetCounts';
import { deleteUnreferencedPhotos } from '../photoCleanup';
import { type ProgressListener, scaleProgress } from '../progress';
import { parseBackup } from './parseBackup';
import { type BackupContents, validateBackup } from './validateBackup';

/** A validated backup. Its photos are already files, which no stored record references yet. */
export interface StagedBackup extends BackupContents {
  counts: DatasetCounts;
}

const PARSING_PROGRESS_SHARE = 0.8;

/** The native decoders skip these instead of failing. */
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

const photoItemSchema = object({
  productId: string().required(),
  base64: string().defined(),
}).required();

function isBase64(text: string): boolean {
  const paddingIndex = text.indexOf('=');
  const hasValidPadding = paddingIndex < 0 || ['=', '=='].includes(text.slice(paddingIndex));
  return (
    text !== '' && text.length % 4 === 0 && hasValidPadding && !NON_BASE64_CHARACTER.test(text)
  );
}

/** Maps a product id to its staged file, or to null if the photo's data is invalid. */
type StagedPhotos = Map<string, string | null>;

/** The `photoUri` in the file is always replaced, so a backup cannot name a path. */
function attachPhoto(record: ProductRecord, stagedPhotos: StagedPhotos): ProductRecord {
  const { product } = record;
  const photoUri = stagedPhotos.get(product.id);
  if (photoUri === null) {
    const message = `The photo of productId ${product.id} is not valid base64`;
    throw new DataError('backupInvalidRecord', message, {
      subject: product.name,
      field: 'photoUri',
    });
  }
  return { ...record, product: { ...product, photoUri: photoUri ?? null } };
}

/** Reads, validates and closes `file`. A rejection leaves no photo file behind. */
export async function stageBackup(
  file: PickedFile,
  photos: PhotoService,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const stagedPhotos: StagedPhotos = new Map();
  let hasInvalidPhotoItem = false;
  let records: ProductRecord[] = [];

  async function stagePhoto(item: unknown): Promise<void> {
    if (!photoItemSchema.isValidSync(item, { strict: true }) || stagedPhotos.has(item.productId)) {
      // Reported after parsing, which may yet show that this is another format or version.
      hasInvalidPhotoItem = true;
      return;
    }
    const photoUri = isBase64(item.base64) ? await photos.writePhotoBase64(item.base64) : null;
    stagedPhotos.set(item.productId, photoUri);
  }

  try {
    const document = await parseBackup(
      file,
      stagePhoto,
      scaleProgress(onProgress, 0, PARSING_PROGRESS_SHARE),
    );
    if (hasInvalidPhotoItem) {
      const message = 'Each item of photos must have a unique productId and a base64 string';
      throw new DataError('backupInvalidRecord', message, { field: 'photos' });
    }
    const contents = await validateBackup(
      document,
      scaleProgress(onProgress, PARSING_PROGRESS_SHARE, 1),
    );
    records = contents.records.map((record) => attachPhoto(record, stagedPhotos));
    return { ...contents, records, counts: countDataset({ ...contents, records }) };
  } finally {
    await attemptCleanup(() => file.close());
    await deleteUnreferencedPhotos(photos, [...stagedPhotos.values()], records);
  }
}
