import type { PickedFile } from '@/services/backupFiles';

export function createPickedFile(bytes: Uint8Array, onRead?: () => void): PickedFile {
  let offset = 0;
  return {
    byteCount: bytes.length,
    async readBytes(maxByteCount) {
      onRead?.();
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
    async close() {
      offset = bytes.length;
    },
  };
}
