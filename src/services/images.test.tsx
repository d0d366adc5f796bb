import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodeScaledJpeg, pickLibraryImage } from './images';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImage(uri, size = {}) {
  return { ...size, saveAsync: jest.fn().mockResolvedValue({ uri }), release: jest.fn() };
}

function mockSourceImage(width, height) {
  const sourceImage = createImage('file:///unscaled.jpg', { width, height });
  const scaledImage = createImage('file:///scaled.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(scaledImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, sourceImage, scaledImage };
}

describe('encodeScaledJpeg', () => {
  it.each([
    [4032, 3024, { width: 1600 }],
    [900, 1601, { height: 1600 }],
  ])('scales a %i by %i image to %j', async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);
    expect(await encodeScaledJpeg('file:///a.heic')).toBe('file:///scaled.jpg');
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small image as JPEG without enlarging it', async () => {
    const { context, sourceImage } = mockSourceImage(800, 600);
    await encodeScaledJpeg('file:///a.heic');
    expect(context.resize).not.toHaveBeenCalled();
    expect(sourceImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases the native images when saving fails', async () => {
    const nativeObjects = mockSourceImage(4032, 3024);
    nativeObjects.scaledImage.saveAsync.mockRejectedValue(new Error('disk full'));
    await expect(encodeScaledJpeg('file:///a.heic')).rejects.toThrow('disk full');
    for (const { release } of Object.values(nativeObjects))
      expect(release).toHaveBeenCalledTimes(1);
  });
});

describe('pickLibraryImage', () => {
  it('returns the URI of the picked asset', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a.heic' }],
    });
    expect(await pickLibraryImage()).toBe('file:///a.heic');
  });

  it('returns null when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickLibraryImage()).toBeNull();
  });
});
