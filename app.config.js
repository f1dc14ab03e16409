const permissionCopy = require('./src/i18n/permissions/en.json').ios;

const APP_ID = 'app.bootnotes';
const PAGE_COLOR = '#14181c';
const LANGUAGE_CODES = ['en', 'es', 'de', 'fr', 'it', 'pt'];

// Firebase serves sign-in links from the project's own domain, which each platform must associate with the app.
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const signInLinkHosts = projectId ? [`${projectId}.firebaseapp.com`] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Bootnotes',
  slug: 'bootnotes',
  description: 'Log a young footballer’s games from the touchline, and keep a journal of the season.',
  version: '1.1.0',
  scheme: 'bootnotes',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, `./src/i18n/permissions/${code}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: signInLinkHosts.map((host) => `applinks:${host}`),
    // Without it, iOS terminates the app when the user picks Save Image or Save Video in the share sheet.
    infoPlist: { NSPhotoLibraryAddUsageDescription: permissionCopy.NSPhotoLibraryAddUsageDescription },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy children's records off the phone, and a restore would bring back a stale queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE_COLOR,
    },
    intentFilters: signInLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE_COLOR },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    'expo-video',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: permissionCopy.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionCopy.NSCameraUsageDescription,
        microphonePermission: permissionCopy.NSMicrophoneUsageDescription,
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 200 }],
  ],
};
