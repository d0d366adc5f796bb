import { createId } from './createId';

/** The directory of stored photos, relative to the document directory. */
export const PHOTO_DIRECTORY = 'photos';

/** A file name is never reused, so a write cannot damage a photo or hit a stale image cache. */
export function createPhotoUri(): string {
  return `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}
