import { FORMAT_VERSION, isNewerVersion } from './formatVersion';

/** The stored data was written by a later version of the app. */
export class NewerVersionError extends Error {
  override readonly name = 'NewerVersionError';
}

/** The result is not padded, so iOS keeps it in its manifest, which it replaces atomically. */
export function serialisePointer(generationId: string): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, generationId });
}

/** Returns the generation id in `pointerText`. */
export function parsePointer(pointerText: string): string {
  const { formatVersion, generationId } = JSON.parse(pointerText);
  if (isNewerVersion(formatVersion)) {
    throw new NewerVersionError(
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  if (formatVersion !== FORMAT_VERSION || typeof generationId !== 'string') {
    throw new Error(`pointerText ${pointerText} lacks a valid formatVersion or generationId`);
  }
  return generationId;
}
