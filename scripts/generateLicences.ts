import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readExportedBundles, readJsonFile } from './exportedBundles';

const OUTPUT_PATH = 'src/screens/documents/generated/licences.json';
const PACKAGE_DIRECTORY = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const LICENCE_FILE_NAME = /^licen[cs]e/i;
const WRAPPED_LINE_BREAK = /(?<=\S) *\r?\n *(?=\S)/g;

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readLicence(directory: string): { name: string; licence: string; text: string } {
  const { name, license = '' } = readJsonFile<PackageManifest>(
    path.join(directory, 'package.json'),
  );
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  return { name, licence: license, text: texts.join('\n\n').replace(WRAPPED_LINE_BREAK, ' ') };
}

// Direct dependencies are added because fonts and native code appear in no source map.
const { dependencies = {} } = readJsonFile<PackageManifest>('package.json');
const directories = new Set([
  ...readExportedBundles()
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[1] ?? []),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
]);
const licencesByName = new Map([...directories].map(readLicence).map((item) => [item.name, item]));
const licences = [...licencesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
