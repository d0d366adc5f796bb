import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.najimi';

const PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription: 'Najimi uses the camera to take photos of your products.',
    NSPhotoLibraryUsageDescription: 'Najimi attaches the photos you choose to your products.',
  },
  ja: {
    NSCameraUsageDescription: 'コスメの写真を撮影するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription:
      '選んだ写真をコスメの記録に追加するために写真ライブラリを使用します。',
  },
};

/** Expo's template and the libraries' manifests declare these, but no feature uses them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system pickers grant access to the chosen file without them.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push delivery, from the Firebase Messaging dependency of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Najimi',
  slug: 'najimi',
  scheme: 'najimi',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_PROMPTS.en }, ja: { ios: PERMISSION_PROMPTS.ja } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_PROMPTS.en, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
  },
  plugins: [
    './plugins/withAndroidBackupRules',
    './plugins/withAsyncStorageSize',
    // Mods run in reverse order, so this must be listed before expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6250C8' }],
    [
      'expo-camera',
      // The barcode scanner links ML Kit, which reports usage to Google. On Android the option
      // takes effect only with `buildFromSource` in package.json.
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F5F2FF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#14121F' },
      },
    ],
  ],
};

export default config;
