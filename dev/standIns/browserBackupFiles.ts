import type { BackupFileService } from '@/services/backupFiles';
import { getDocumentAsync } from 'expo-document-picker';

import { createPickedFile } from './pickedFile';

/** Downloads the export in place of the share sheet, and picks with the browser's file dialog. */
export function createBrowserBackupFiles(): BackupFileService {
  const fileNameByUri = new Map<string, string>();

  return {
    async writeFile(fileName, writeContents) {
      const chunks: string[] = [];
      await writeContents(async (text) => {
        chunks.push(text);
      });
      const uri = URL.createObjectURL(new Blob(chunks, { type: 'application/json' }));
      fileNameByUri.set(uri, fileName);
      return uri;
    },
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileNameByUri.get(uri) ?? '';
      link.click();
    },
    async pickFile() {
      const result = await getDocumentAsync({ type: '*/*', base64: false });
      const file = result.assets?.[0]?.file;
      return file ? createPickedFile(new Uint8Array(await file.arrayBuffer())) : null;
    },
    async clearCache() {
      for (const uri of fileNameByUri.keys()) URL.revokeObjectURL(uri);
      fileNameByUri.clear();
    },
  };
}
