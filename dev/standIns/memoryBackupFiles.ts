import type { BackupFileService } from '@/services/backupFiles';

import type { StandInOptions } from './operationHook';
import { createPickedFile } from './pickedFile';

export interface MemoryBackupFiles extends BackupFileService {
  /** File contents by URI. */
  cachedFiles: Map<string, string>;
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: { uri: string; contents: string }[];
  /** Sets what the picker returns in place of the last shared file. Null cancels the picker. */
  setPickedContents(contents: string | Uint8Array | null): void;
}

export function createMemoryBackupFiles({ onOperation }: StandInOptions = {}): MemoryBackupFiles {
  const cachedFiles = new Map<string, string>();
  const sharedFiles: MemoryBackupFiles['sharedFiles'] = [];
  let pickedContents: string | Uint8Array | null | undefined;

  return {
    cachedFiles,
    sharedFiles,
    setPickedContents(contents) {
      pickedContents = contents;
    },
    async writeFile(fileName, writeContents) {
      const uri = `file:///cache/backups/${fileName}`;
      cachedFiles.set(uri, '');
      await writeContents(async (text) => {
        onOperation?.('appendText');
        cachedFiles.set(uri, cachedFiles.get(uri) + text);
      });
      return uri;
    },
    async shareFile(uri) {
      onOperation?.('shareFile');
      const contents = cachedFiles.get(uri);
      if (contents === undefined) throw new Error(`fileUri ${uri} does not exist`);
      sharedFiles.push({ uri, contents });
    },
    async pickFile() {
      onOperation?.('pickFile');
      const contents =
        pickedContents === undefined ? (sharedFiles.at(-1)?.contents ?? null) : pickedContents;
      if (contents === null) return null;
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      return createPickedFile(bytes, () => onOperation?.('readBytes'));
    },
    async clearCache() {
      onOperation?.('clearCache');
      cachedFiles.clear();
    },
  };
}
