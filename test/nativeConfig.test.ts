import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PHOTO_DIRECTORY } from '@/storage/photoUri';

const REPOSITORY_DIRECTORY = join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Najimi/Info.plist';

let projectDirectory: string;

function runTool(...args: string[]) {
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runAutolinking(command: string) {
  return JSON.parse(runTool('expo-modules-autolinking', command, '--platform=android', '--json'));
}

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readAppManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
}

/** Reads the file behind a `reference` such as `@xml/backup_rules`. */
function readXmlResource(reference: string) {
  const path = join(projectDirectory, 'android/app/src/main/res', `${reference.slice(1)}.xml`);
  return XML.readXMLAsync({ path });
}

/** Covers the linked npm packages. Their Maven dependencies are resolved only by Gradle. */
function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects ?? []);
  const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  const paths = [...expoProjects, ...otherProjects].map(({ sourceDir }) =>
    join(sourceDir, MANIFEST_PATH),
  );
  return Promise.all(paths.filter(existsSync).map((path) => XML.readXMLAsync({ path })));
}

/** Applies `tools:node="remove"` as Android's manifest merger does. */
function listMergedPermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'najimi-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the generated iOS project', () => {
  it('asks for neither the microphone nor the location', () => {
    expect(readProjectFile(INFO_PLIST_PATH).match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      // From expo-dev-client, whose build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no push or other entitlement', () => {
    expect(readProjectFile('ios/Najimi/Najimi.entitlements')).not.toContain('<key>');
  });

  it('has no background mode', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('UIBackgroundModes');
  });

  it('includes the records in the device backup', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    );
  });

  it('omits the barcode scanner', () => {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));
    expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  it.each([
    ['en', 'NSCameraUsageDescription', 'camera'],
    ['en', 'NSPhotoLibraryUsageDescription', 'photos'],
    ['ja', 'NSCameraUsageDescription', 'カメラ'],
    ['ja', 'NSPhotoLibraryUsageDescription', '写真'],
  ])('has the %s text of %s', (language, key, expectedWord) => {
    const strings = readProjectFile(`ios/Najimi/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings).toMatch(new RegExp(`${key} = ".*${expectedWord}.*";`));
  });
});

describe('the generated Android project', () => {
  it('has no microphone, location, overlay or storage permission after merging', async () => {
    const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
    expect(listMergedPermissions(manifests)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the push permission of Firebase Messaging', async () => {
    expect((await readAppManifest()).manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
  });

  it('raises the AsyncStorage size to 256 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  it('builds expo-camera from source without ML Kit', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^expo\.camera\.barcode-scanner-enabled=false$/m,
    );
    expect(runAutolinking('resolve').configuration.buildFromSource).toContain('expo-camera');
  });

  it('includes everything except the photos in cloud backup', async () => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest()).$;
    const expectedRules = { exclude: [{ $: { domain: 'file', path: PHOTO_DIRECTORY } }] };

    expect(attributes['android:allowBackup']).toBe('true');
    expect(await readXmlResource(attributes['android:fullBackupContent'])).toEqual({
      'full-backup-content': expectedRules,
    });
    expect(await readXmlResource(attributes['android:dataExtractionRules'])).toEqual({
      'data-extraction-rules': { 'cloud-backup': [expectedRules] },
    });
  });

  it('supports English and Japanese', async () => {
    const { locale } = (await readXmlResource('@xml/locales_config'))['locale-config'];
    expect(locale.map(({ $ }) => $['android:name'])).toEqual(['en', 'ja']);
  });
});
