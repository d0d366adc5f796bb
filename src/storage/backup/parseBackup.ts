import { JSONParser } from '@streamparser/json';

import type { PickedFile } from '@/services/backupFiles';

import { DataError, type DataErrorCode } from '../dataError';
import { FORMAT_VERSION, isNewerVersion } from '../formatVersion';
import { type ProgressListener, yieldToEventLoop } from '../progress';
import { assertValueSize, countUtf8Bytes } from '../storedValue';
import { assertByteLimit, BACKUP_FORMAT, BYTE_LIMITS } from './backupFormat';
import { readProductName } from './entryNames';

const CHUNK_BYTES = 256 * 1024;

/** The top-level properties of a backup, not yet validated. Its `photos` array is left empty. */
type BackupDocument = Record<string, unknown>;

interface BackupParser {
  /** Returns the items of `photos` that `chunk` completes. */
  parseChunk(chunk: Uint8Array): unknown[];
  finishDocument(): BackupDocument;
}

function createBackupParser(): BackupParser {
  const parser = new JSONParser({ paths: ['$.*', '$.records.*', '$.photos.*'] });
  const document: BackupDocument = Object.create(null);
  const photoItems: unknown[] = [];
  let recordsByteCount = 0;
  let entryByteCount = 0;

  /** A file that has not identified itself is reported as another kind of file. */
  function createError(code: DataErrorCode, message: string, cause?: unknown): DataError {
    return new DataError(document.format === BACKUP_FORMAT ? code : 'notABackup', message, {
      cause,
    });
  }

  function checkVersion(): void {
    const { format, formatVersion } = document;
    if (format !== BACKUP_FORMAT || !isNewerVersion(formatVersion)) return;
    const message = `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`;
    throw createError('backupNewerVersion', message);
  }

  function checkRecordSize(record: unknown): void {
    const byteCount = countUtf8Bytes(JSON.stringify(record));
    assertValueSize(byteCount, readProductName(record));
    recordsByteCount += byteCount;
    assertByteLimit('records', recordsByteCount);
  }

  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 1) {
      if (Array.isArray(parent)) throw createError('notABackup', 'The root value is an array');
      document[String(key)] = value;
      checkVersion();
    } else if (!Array.isArray(parent)) {
      return;
    } else if (stack[1].key === 'photos') {
      // Removing the item from its array keeps only the current photo in memory.
      photoItems.push(parent.pop());
      entryByteCount = 0;
    } else {
      checkRecordSize(value);
      entryByteCount = 0;
    }
  };

  parser.onError = (error) => {
    if (error instanceof DataError) throw error;
    throw createError('backupDamaged', 'The file is not valid UTF-8 JSON', error);
  };

  return {
    parseChunk(chunk) {
      entryByteCount += chunk.length;
      parser.write(chunk);
      if (entryByteCount > BYTE_LIMITS.entry) {
        const message = `entryByteCount ${entryByteCount} exceeds BYTE_LIMITS.entry ${BYTE_LIMITS.entry}`;
        throw createError('backupTooLarge', message);
      }
      return photoItems.splice(0);
    },

    finishDocument() {
      if (document.format !== BACKUP_FORMAT) {
        throw createError('notABackup', `format is not ${BACKUP_FORMAT}`);
      }
      if (!parser.isEnded) throw createError('backupTruncated', 'The root object is not closed');
      return document;
    },
  };
}

/** Parses `file` in one pass, in any key order, and passes each item of `photos` to `onPhoto`. */
export async function parseBackup(
  file: PickedFile,
  onPhoto: (photoItem: unknown) => Promise<void>,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  assertByteLimit('file', file.byteCount);
  const parser = createBackupParser();
  let offset = 0;
  while (offset < file.byteCount) {
    const chunk = await file.readBytes(CHUNK_BYTES);
    if (chunk.length === 0) break;
    for (const photoItem of parser.parseChunk(chunk)) await onPhoto(photoItem);
    offset += chunk.length;
    onProgress(offset / file.byteCount);
    await yieldToEventLoop();
  }
  return parser.finishDocument();
}
