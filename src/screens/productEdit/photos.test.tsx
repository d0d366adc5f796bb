import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestServices,
  expectAlert,
  expectHeading,
  expectLabel,
  expectSaveFailure,
  expectText,
  fillNewProduct,
  getButton,
  openProduct,
  pressButton,
  readRecords,
  renderApp,
  returnToForeground,
  runEvent,
  type TestServices,
} from '../../../test/support/app';
import { fakeCamera } from '../../../test/support/fakeCamera';

const SAVED_PHOTO_URI = 'photos/00000000-0000-4000-8000-000000000000.jpg';

function countFiles({ photos }: TestServices) {
  return { storedCount: photos.storedFiles.size, draftCount: photos.draftFiles.size };
}

describe('a new photo', () => {
  let services: TestServices;

  beforeEach(async () => {
    fakeCamera.isGranted = true;
    fakeCamera.takePictureAsync.mockResolvedValue({ uri: 'file:///cache/camera.jpg' });
    services = await renderApp({ isPremium: true });
    await fillNewProduct('Rice Toner');
    await pressButton('Add photo');
  });

  async function openCamera() {
    await pressButton('Take a photo');
    await runEvent(() => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  }

  it('is stored with the product from the library', async () => {
    await pressButton('Choose from library');
    await pressButton('Save');

    const [{ product }] = await readRecords(services);
    expect([...services.photos.storedFiles.keys()]).toEqual([product.photoUri]);
    expect(services.photos.draftFiles.size).toBe(0);
  });

  it('is stored with the product from the camera', async () => {
    await openCamera();
    await pressButton('Shutter');
    await pressButton('Save');

    expect(countFiles(services)).toEqual({ storedCount: 1, draftCount: 0 });
  });

  it('leaves no file when the draft is discarded', async () => {
    await pressButton('Choose from library');
    expect(countFiles(services)).toEqual({ storedCount: 0, draftCount: 1 });

    await pressButton('Back');
    await pressButton('Discard');

    expect(countFiles(services)).toEqual({ storedCount: 0, draftCount: 0 });
  });

  it('can be saved again after a failed write', async () => {
    await pressButton('Choose from library');
    services.failingOperations.add('setItem');
    await pressButton('Save');
    expectSaveFailure();

    services.failingOperations.clear();
    await pressButton('Save');

    expect(countFiles(services)).toEqual({ storedCount: 1, draftCount: 0 });
  });

  it('explains a failure of the library', async () => {
    jest.spyOn(services.photos, 'pickFromLibrary').mockRejectedValue(new Error('Access denied'));
    await pressButton('Choose from library');

    expectAlert(/^Couldn't use that photo/);
  });

  it('cannot be taken before the camera is ready', async () => {
    await pressButton('Take a photo');

    expect(getButton('Shutter')).toBeDisabled();
  });

  it('can be taken again after the camera fails', async () => {
    fakeCamera.takePictureAsync.mockRejectedValue(new Error('Capture failed'));
    await openCamera();
    await pressButton('Shutter');

    expectAlert(/^The camera didn't respond/);
    expect(getButton('Shutter')).toBeEnabled();
  });

  describe('with camera access denied', () => {
    beforeEach(async () => {
      fakeCamera.isGranted = false;
      await pressButton('Take a photo');
    });

    it('explains the denial and links to the system settings', async () => {
      await pressButton('Open settings');

      expectHeading('The camera is off');
      expect(services.systemLinks.openedPages).toEqual(['settings']);
    });

    it('shows the camera once access is allowed in the system settings', async () => {
      fakeCamera.isGranted = true;
      await returnToForeground();

      expectLabel('Shutter');
    });
  });
});

describe('a saved photo', () => {
  async function openProductWithPhoto(isPremium: boolean) {
    const services = createTestServices();
    services.photos.storedFiles.set(SAVED_PHOTO_URI, new Uint8Array(1));
    await openProduct({ photoUri: SAVED_PHOTO_URI }, { services, isPremium });
    return services;
  }

  async function choosePhotoAction(action: string) {
    await pressButton('Edit product');
    await pressButton('Change photo');
    await pressButton(action);
  }

  it('is deleted when it is replaced', async () => {
    const services = await openProductWithPhoto(true);
    await choosePhotoAction('Choose from library');
    await pressButton('Save');

    expect(services.photos.storedFiles.has(SAVED_PHOTO_URI)).toBe(false);
    expect(countFiles(services)).toEqual({ storedCount: 1, draftCount: 0 });
  });

  it('is deleted with its product', async () => {
    const services = await openProductWithPhoto(true);
    await pressButton('Delete product');
    await pressButton('Delete');

    expect(countFiles(services)).toEqual({ storedCount: 0, draftCount: 0 });
  });

  it('can be viewed after premium has lapsed', async () => {
    await openProductWithPhoto(false);
    await pressButton('View full size');

    expect(screen.getByLabelText('Product photo')).toHaveProp('source', [
      { uri: `file:///documents/${SAVED_PHOTO_URI}` },
    ]);
  });

  it('can be removed after premium has lapsed', async () => {
    const services = await openProductWithPhoto(false);
    await choosePhotoAction('Remove photo');
    await pressButton('Save');

    expect(await readRecords(services)).toMatchObject([{ product: { photoUri: null } }]);
    expect(countFiles(services)).toEqual({ storedCount: 0, draftCount: 0 });
  });

  it('cannot be replaced after premium has lapsed', async () => {
    await openProductWithPhoto(false);
    await choosePhotoAction('Choose from library');

    expectText('Photos are part of Premium.');
  });
});
