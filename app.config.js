const APP_ID = 'app.bootnotes';
const PAGE_COLOR = '#14181c';

// Firebase serves sign-in links from the project's own domain, which each platform must associate with the app.
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const signInLinkHosts = projectId ? [`${projectId}.firebaseapp.com`] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Bootnotes',
  slug: 'bootnotes',
  description: 'Log a young footballer’s games from the touchline, and keep a journal of the season.',
  version: '1.0.0',
  scheme: 'bootnotes',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: signInLinkHosts.map((host) => `applinks:${host}`),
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
    'expo-localization',
    'expo-video',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: 'Bootnotes adds the photos and clips you choose to your players’ games and journals.',
        cameraPermission: 'Bootnotes uses the camera to take photos and clips for your players’ games and journals.',
        microphonePermission: 'Bootnotes uses the microphone to record sound with the clips you film.',
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 200 }],
  ],
};
