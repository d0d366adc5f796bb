import { BYTE_LIMITS } from './backupFormat';
import { stageBackup } from './stageBackup';
import { createMemoryPhotos } from '../../../dev/standIns/memoryPhotos';
import { createPickedFile } from '../../../dev/standIns/pickedFile';
import { buildRule } from '../../../test/support/builders';
import {
  exportContents,
  ignoreProgress,
  launchPopulatedStores,
} from '../../../test/support/recordStores';

let backupText;
let photos;

beforeAll(async () => {
  const { services, stores } = await launchPopulatedStores();
  backupText = await exportContents(stores, services);
});

beforeEach(() => {
  photos = createMemoryPhotos();
});

function createFile(contents) {
  return createPickedFile(new Uint8Array(Buffer.from(contents)));
}

/** Returns the staged backup with each generated `photoUri` replaced by the photo's bytes. */
async function stageFile(file) {
  const staged = await stageBackup(file, photos, ignoreProgress);
  const records = staged.records.map(({ product: { photoUri, ...product }, ...children }) => ({
    product,
    ...children,
    photo: photos.storedFiles.get(photoUri),
  }));
  return { ...staged, records };
}

function stageContents(contents) {
  return stageFile(createFile(contents));
}

function stageEditedBackup(editBackup) {
  const backup = JSON.parse(backupText);
  editBackup(backup);
  return stageContents(JSON.stringify(backup));
}

/** Stages the backup with the property at the dotted `path` set to `value`. */
function stageWithProperty(path, value) {
  const keys = path.split('.');
  return stageEditedBackup((backup) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], backup)[keys.at(-1)] = value;
  });
}

function reverseKeys(text) {
  return JSON.stringify(JSON.parse(text), (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value,
  );
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

describe('a file that another program saved again', () => {
  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['surrounding blank lines', (text) => `\n\n${text}\n \n`],
    ['reversed key order', reverseKeys],
    ['escaped slashes', (text) => text.replaceAll('/', '\\/')],
    ['escaped characters', (text) => text.replace(/[+=\u0080-\uffff]/g, escapeCharacter)],
  ])('stages the same data with %s', async (_, rewriteText) => {
    expect(await stageContents(rewriteText(backupText))).toEqual(await stageContents(backupText));
  });

  it('stages the same data when chunks split multi-byte characters', async () => {
    const file = createFile(`\uFEFF${backupText}`);
    const staged = await stageFile({ ...file, readBytes: () => file.readBytes(2) });
    expect(staged).toEqual(await stageContents(backupText));
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['an empty file', ''],
    ['plain text', 'name,brand\nToner,Aoi'],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0]],
    ['a JSON array', '[1, 2]'],
    ['a JSON string', '"najimi-backup"'],
    ["another app's JSON", '{"photos":[{"url":"a"}],"formatVersion":7,"format":"other"}'],
  ])('reports notABackup for %s', async (_, contents) => {
    await expect(stageContents(contents)).rejects.toMatchObject({ code: 'notABackup' });
  });

  it('reports backupTruncated wherever the file is cut after its format', async () => {
    const bytes = Buffer.from(backupText.trimEnd());
    const byteCounts = [...bytes.keys()].slice(bytes.indexOf(','));
    const codes = await Promise.all(
      byteCounts.map((byteCount) =>
        stageContents(bytes.subarray(0, byteCount)).catch(({ code }) => code),
      ),
    );
    expect(new Set(codes)).toEqual(new Set(['backupTruncated']));
  });

  it.each([
    ['a syntax error', (text) => text.replace('"records":', '"records"')],
    ['text after the root object', (text) => `${text}Sent from my phone`],
  ])('reports backupDamaged for %s', async (_, damageText) => {
    await expect(stageContents(damageText(backupText))).rejects.toMatchObject({
      code: 'backupDamaged',
    });
  });

  it('reports backupNewerVersion when entries of an unknown shape precede the version', async () => {
    const text = '{"photos":[1],"records":[2],"formatVersion":2,"format":"najimi-backup"}';
    await expect(stageContents(text)).rejects.toMatchObject({ code: 'backupNewerVersion' });
  });

  it.each([
    ['records.0.reviews.0.redness', 4, 'Rice Toner', 'redness'],
    ['records.0.reviews.0.pores', '1', 'Rice Toner', 'pores'],
    ['records.0.reviews.0.date', '2027-02-30', 'Rice Toner', 'date'],
    ['records.0.reviews.0.productId', buildRule().id, 'Rice Toner', 'productId'],
    ['records.0.product.id', '../rules', 'Rice Toner', 'id'],
    ['records.0.product.createdAt', '2027-13-01T00:00:00.000Z', 'Rice Toner', 'createdAt'],
    ['records.1.product.category', 'shampoo', 'Night Cream', 'category'],
    ['records.1.product.name', ' ', undefined, 'name'],
    ['records.1.periods', [], 'Night Cream', 'periods'],
    ['records.1.periods', undefined, 'Night Cream', 'periods'],
    ['records.1.periods.0', null, 'Night Cream', 'periods'],
    ['records.1.periods.0.endDate', '2027-01-05', 'Night Cream', 'periods'],
    ['records.1.periods.0.endDate', 5, 'Night Cream', 'endDate'],
    ['records.1', null, undefined, undefined],
    ['records', undefined, undefined, 'records'],
    ['rules.0.aliases.0', 7, 'Ethanol', 'aliases'],
    ['settings', undefined, undefined, 'settings'],
    ['settings.reminderTime', '9am', undefined, 'reminderTime'],
    ['analysis.text', null, undefined, 'text'],
    ['formatVersion', '1', undefined, 'formatVersion'],
    ['photos', undefined, undefined, 'photos'],
    ['photos.0', 'AAAA', undefined, 'photos'],
    ['photos.0.base64', 'AA*A', 'Rice Toner', 'photoUri'],
    ['photos.0.base64', 'AAAAA', 'Rice Toner', 'photoUri'],
    ['photos.0.base64', 'AA==AAAA', 'Rice Toner', 'photoUri'],
  ])('names the cause when %s is %j', async (path, value, subject, field) => {
    await expect(stageWithProperty(path, value)).rejects.toMatchObject({
      code: 'backupInvalidRecord',
      subject,
      field,
    });
  });

  it.each([
    ['records', 'id'],
    ['rules', 'id'],
    ['photos', 'photos'],
  ])('rejects a repeated item of %s', async (key, field) => {
    const staging = stageEditedBackup((backup) => backup[key].push(backup[key][0]));
    await expect(staging).rejects.toMatchObject({ code: 'backupInvalidRecord', field });
  });

  it('leaves no staged photo behind', async () => {
    await expect(stageWithProperty('rules.0.kind', 'bad')).rejects.toThrow('kind');
    expect(await photos.listPhotos()).toEqual([]);
  });
});

describe('limits', () => {
  afterEach(() => jest.restoreAllMocks());

  it('closes an oversized file without reading it', async () => {
    const file = { byteCount: BYTE_LIMITS.file + 1, readBytes: jest.fn(), close: jest.fn() };
    await expect(stageFile(file)).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.close).toHaveBeenCalled();
  });

  it('stops reading an oversized entry', async () => {
    const staging = stageWithProperty('photos.0.base64', 'A'.repeat(BYTE_LIMITS.entry * 1.1));
    await expect(staging).rejects.toMatchObject({ code: 'backupTooLarge' });
  });

  it('rejects records above their total limit', async () => {
    jest.replaceProperty(BYTE_LIMITS, 'records', 1000);
    await expect(stageContents(backupText)).rejects.toMatchObject({ code: 'backupTooLarge' });
  });

  it.each(Object.keys(BYTE_LIMITS))('applies the %s limit to an export too', async (limitName) => {
    const { services, stores } = await launchPopulatedStores();
    jest.replaceProperty(BYTE_LIMITS, limitName, 50);
    await expect(exportContents(stores, services)).rejects.toMatchObject({
      code: 'backupTooLarge',
    });
  });

  it('names a product that is too large to store', async () => {
    const staging = stageWithProperty(
      'records.0.reviews',
      Array(2000).fill({ memo: 'a'.repeat(1000) }),
    );
    await expect(staging).rejects.toMatchObject({ code: 'valueTooLarge', subject: 'Rice Toner' });
  });

  it('rejects 501 rules', async () => {
    const rules = Array.from({ length: 501 }, () => buildRule());
    await expect(stageWithProperty('rules', rules)).rejects.toMatchObject({ code: 'ruleLimit' });
  });
});

describe('values that are not taken from the file', () => {
  it.each([
    ['records.0.product.ingredients', ['stale']],
    ['rules.0.normalisedKeys', []],
    ['settings.hasAiConsent', true],
  ])('ignores %s', async (path, value) => {
    expect(await stageWithProperty(path, value)).toEqual(await stageContents(backupText));
  });

  it('generates every photoUri', async () => {
    const text = backupText.replace(/"photoUri":[^,]+/g, '"photoUri":"../secret"');
    const { records } = await stageBackup(createFile(text), photos, ignoreProgress);
    expect(records.map(({ product }) => product.photoUri)).toEqual([
      ...(await photos.listPhotos()),
      null,
    ]);
  });

  it('deletes a photo that belongs to no product', async () => {
    await stageEditedBackup((backup) => backup.records.shift());
    expect(await photos.listPhotos()).toEqual([]);
  });
});
