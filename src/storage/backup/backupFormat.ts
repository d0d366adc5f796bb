import type { Settings } from '@/types/settings';

import { DataError } from '../dataError';

/** The value of the `format` property, which identifies a backup whatever its file name. */
export const BACKUP_FORMAT = 'najimi-backup';

/** Export and import apply the same limits, so every exported file can be imported. */
export const BYTE_LIMITS = {
  file: 2_000_000_000,
  /** All product records as compact JSON. */
  records: 64_000_000,
  /** One record or photo as written in the file, which the parser must hold in memory. */
  entry: 16_000_000,
};

export function assertByteLimit(limitName: keyof typeof BYTE_LIMITS, byteCount: number): void {
  if (byteCount <= BYTE_LIMITS[limitName]) return;
  const message = `byteCount ${byteCount} exceeds BYTE_LIMITS.${limitName} ${BYTE_LIMITS[limitName]}`;
  throw new DataError('backupTooLarge', message);
}

/** The settings that move to another phone. Consent and permission state stay on the device. */
export type BackupSettings = Pick<Settings, 'reminderTime' | 'appearance' | 'language'>;

export function pickBackupSettings(settings: BackupSettings): BackupSettings {
  const { reminderTime, appearance, language } = settings;
  return { reminderTime, appearance, language };
}
