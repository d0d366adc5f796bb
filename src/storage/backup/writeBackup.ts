import { attemptCleanup } from '@/lib/cleanup';
import { toCalendarDate } from '@/lib/dates';
import { splitIntoBatches } from '@/lib/lists';
import type { AppendText, BackupFileService } from '@/services/backupFiles';
import type { PhotoService } from '@/services/photos';
import type { ProductRecord } from '@/types/records';

import { type Dataset, listPhotoUris } from '../dataset';
import { FORMAT_VERSION } from '../formatVersion';
import { type ProgressListener, scaleProgress, yieldToEventLoop } from '../progress';
import { countUtf8Bytes } from '../storedValue';
import { assertByteLimit, BACKUP_FORMAT, pickBackupSettings } from './backupFormat';

const RECORD_BATCH_SIZE = 50;
const RECORDS_PROGRESS_SHARE = 0.1;
const ITEM_SEPARATOR = ',\n';

/** Returns the top-level object without its arrays of records and photos or its closing brace. */
function serialiseHeader({ settings, rules, analysis }: Dataset, exportedAt: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    settings: pickBackupSettings(settings),
    rules,
    analysis,
  }).slice(0, -1);
}

function limitFileSize(appendText: AppendText): AppendText {
  let byteCount = 0;
  return (text) => {
    byteCount += countUtf8Bytes(text);
    assertByteLimit('file', byteCount);
    return appendText(text);
  };
}

async function appendRecords(
  appendText: AppendText,
  records: ProductRecord[],
  onProgress: ProgressListener,
): Promise<void> {
  const batches = splitIntoBatches(records, RECORD_BATCH_SIZE);
  let byteCount = 0;
  for (const [index, batch] of batches.entries()) {
    const items = batch.map((record) => JSON.stringify(record));
    byteCount += countUtf8Bytes(items.join(''));
    assertByteLimit('records', byteCount);
    await appendText((index > 0 ? ITEM_SEPARATOR : '') + items.join(ITEM_SEPARATOR));
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}

/** A photo whose file is missing or empty is left out, and its product is imported without one. */
async function appendPhotos(
  appendText: AppendText,
  records: ProductRecord[],
  photos: PhotoService,
  onProgress: ProgressListener,
): Promise<void> {
  const photoCount = listPhotoUris(records).length;
  let writtenCount = 0;
  for (const { product } of records) {
    const base64 = product.photoUri && (await photos.readPhotoBase64(product.photoUri));
    if (!base64) continue;
    const item = JSON.stringify({ productId: product.id, base64 });
    assertByteLimit('entry', item.length);
    await appendText((writtenCount > 0 ? ITEM_SEPARATOR : '') + item);
    writtenCount += 1;
    onProgress(writtenCount / photoCount);
    await yieldToEventLoop();
  }
}

/** Streams `dataset` and its photos to a cached file, replacing earlier ones, and returns its URI. */
export async function writeBackup(
  { backupFiles, photos }: { backupFiles: BackupFileService; photos: PhotoService },
  dataset: Dataset,
  exportedAt: Date,
  onProgress: ProgressListener,
): Promise<string> {
  async function writeContents(appendText: AppendText): Promise<void> {
    const { records } = dataset;
    await appendText(`${serialiseHeader(dataset, exportedAt)},\n"records":[\n`);
    await appendRecords(appendText, records, scaleProgress(onProgress, 0, RECORDS_PROGRESS_SHARE));
    await appendText('\n],\n"photos":[\n');
    await appendPhotos(
      appendText,
      records,
      photos,
      scaleProgress(onProgress, RECORDS_PROGRESS_SHARE, 1),
    );
    await appendText('\n]}\n');
    onProgress(1);
  }

  const fileName = `najimi-backup-${toCalendarDate(exportedAt)}.json`;
  await attemptCleanup(() => backupFiles.clearCache());
  try {
    return await backupFiles.writeFile(fileName, (append) => writeContents(limitFileSize(append)));
  } catch (error) {
    await attemptCleanup(() => backupFiles.clearCache());
    throw error;
  }
}
