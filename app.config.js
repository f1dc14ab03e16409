const APP_ID = 'app.bootnotes';
const PAGE_COLOR = '#14181c';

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
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would copy children's records off the phone, and a restore would bring back a stale queue.
    allowBackup: false,
  },
  web: { output: 'single', themeColor: PAGE_COLOR },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-video',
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
