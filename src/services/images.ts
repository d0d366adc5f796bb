import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_PHOTO_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** The system photo picker needs no permission. */
export async function pickLibraryImage(): Promise<string | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return result.canceled ? null : result.assets[0].uri;
}

/**
 * Returns the URI of a temporary JPEG of at most `MAX_PHOTO_SIDE_PX` on its long side. A smaller
 * image is re-encoded too, which converts HEIC and drops GPS data.
 */
export async function encodeScaledJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let scaledImage: ImageRef | undefined;
  try {
    // The dimensions come from the decoded image because the picker can report 0.
    sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
      const size = width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
      scaledImage = await context.resize(size).renderAsync();
    }
    const image = scaledImage ?? sourceImage;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    sourceImage?.release();
    scaledImage?.release();
    context.release();
  }
}
