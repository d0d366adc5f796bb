/** The version of both the stored format and the backup format; see docs/data-format.md. */
export const FORMAT_VERSION = 1;

export function isNewerVersion(formatVersion: unknown): boolean {
  return typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION;
}
