import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { readExportedBundles } from './exportedBundles';

const MAX_BUNDLE_BYTES = 9_800_000;
const TOOLING_PATH = /^\/(dev|test|e2e|bench|scripts|server)\/|^\/src\/.*\.test\./;

const bundles = readExportedBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ['android', 'ios']);

for (const { platform, filePaths, sourcePaths } of bundles) {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH.test(sourcePath));
  assert(sourcePaths.includes('/src/App.tsx'), `${platform} sourcePaths lacks /src/App.tsx`);
  assert(toolingPaths.length === 0, `${platform} bundle contains ${toolingPaths.join(', ')}`);
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${platform} byteCount ${byteCount} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB with assets, no tooling modules`);
}
