import {
  addProduct,
  buildProductInput,
  createPhotoChange,
  launchPopulatedStores,
  launchStores,
} from '../../test/support/recordStores';

async function createPhotoContext({ isPremium = true } = {}) {
  const { services, productId } = await launchPopulatedStores();
  const stores = await launchStores(services, { isPremium });
  const [photoUri] = await services.photos.listPhotos();
  const changePhoto = (photo) =>
    stores.products.getState().updateProduct(productId, buildProductInput({ photo }));
  return { services, stores, productId, photoUri, changePhoto };
}

it('deletes the old file when a photo is replaced', async () => {
  const { services, changePhoto, photoUri } = await createPhotoContext();
  const { product } = await changePhoto(await createPhotoChange(services));
  expect(product.photoUri).not.toBe(photoUri);
  expect(await services.photos.listPhotos()).toEqual([product.photoUri]);
});

it('deletes the file with its product', async () => {
  const { services, stores, productId } = await createPhotoContext();
  await stores.products.getState().deleteProduct(productId);
  expect(await services.photos.listPhotos()).toEqual([]);
});

describe('after a failed save', () => {
  async function failPhotoChange() {
    const context = await createPhotoContext();
    const photo = await createPhotoChange(context.services);
    jest.spyOn(context.services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await expect(context.changePhoto(photo)).rejects.toThrow('disk full');
    return { ...context, photo };
  }

  it('keeps only the old file', async () => {
    const { services, photoUri } = await failPhotoChange();
    expect(await services.photos.listPhotos()).toEqual([photoUri]);
  });

  it('saves the same draft on retry', async () => {
    const { services, changePhoto, photo } = await failPhotoChange();
    const { product } = await changePhoto(photo);
    expect(services.photos.storedFiles.get(product.photoUri)).toBe(
      services.photos.draftFiles.get(photo.draftUri),
    );
  });
});

describe('without premium', () => {
  it('rejects a photo on a new product', async () => {
    const { services, stores } = await createPhotoContext({ isPremium: false });
    const photo = await createPhotoChange(services);
    await expect(addProduct(stores, { photo })).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('rejects a replacement', async () => {
    const { services, changePhoto } = await createPhotoContext({ isPremium: false });
    const photo = await createPhotoChange(services);
    await expect(changePhoto(photo)).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('keeps an existing photo through an edit', async () => {
    const { changePhoto, photoUri } = await createPhotoContext({ isPremium: false });
    expect((await changePhoto({ kind: 'keep' })).product.photoUri).toBe(photoUri);
  });

  it('removes a photo and its file', async () => {
    const { services, changePhoto } = await createPhotoContext({ isPremium: false });
    expect((await changePhoto({ kind: 'remove' })).product.photoUri).toBeNull();
    expect(await services.photos.listPhotos()).toEqual([]);
  });
});
