import type { Directory, File } from 'expo-file-system';

export function ensureDirectory(directory: Directory): Directory {
  if (!directory.exists) directory.create({ intermediates: true });
  return directory;
}

/** `delete` throws if `entry` is missing. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
