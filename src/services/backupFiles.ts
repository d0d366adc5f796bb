import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createId } from '@/storage/createId';

import { deleteIfExists, ensureDirectory } from './fileSystem';

export type AppendText = (text: string) => Promise<void>;

export interface PickedFile {
  byteCount: number;
  /** Resolves to the next bytes, at most `maxByteCount`, and to none at the end of the file. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  /** Removes the app's temporary copy. The user's own file is never changed. */
  close(): Promise<void>;
}

export interface BackupFileService {
  /** Creates a UTF-8 file in the cache from what `writeContents` appends, and returns its URI. */
  writeFile(
    fileName: string,
    writeContents: (appendText: AppendText) => Promise<void>,
  ): Promise<string>;
  /** Opens the share sheet, which does not report whether the user saved the file. */
  shareFile(fileUri: string): Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes every written or picked file from the cache. */
  clearCache(): Promise<void>;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'backups');
}

export function createDeviceBackupFiles(): BackupFileService {
  return {
    async writeFile(fileName, writeContents) {
      const file = new File(ensureDirectory(getCacheDirectory()), fileName);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      try {
        await writeContents(async (text) => handle.writeBytes(new TextEncoder().encode(text)));
      } finally {
        handle.close();
      }
      return file.uri;
    },

    shareFile: (fileUri) =>
      shareAsync(fileUri, { mimeType: 'application/json', UTI: 'public.json' }),

    async pickFile() {
      // Android may report a .json file as application/octet-stream, so every type is offered.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      const file = new File(result.assets[0].uri);
      // In this directory, `clearCache` finds the copy if the app stops before `close`.
      await file.move(new File(ensureDirectory(getCacheDirectory()), createId()));
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        readBytes: async (maxByteCount) => handle.readBytes(maxByteCount),
        async close() {
          handle.close();
          deleteIfExists(file);
        },
      };
    },

    clearCache: async () => deleteIfExists(getCacheDirectory()),
  };
}
