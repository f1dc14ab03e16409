import { execFileSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '../../../dev/runner/settings';
import { getPackageBinary } from '../../../dev/runner/Supervisor';

// Introspection runs every config plugin and prints the native files' contents, without a native project.
const { android, ios } = JSON.parse(
  execFileSync(getPackageBinary('expo'), ['config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-bootnotes' },
    encoding: 'utf8',
  }),
)._internal.modResults;

test('the AsyncStorage limit is raised on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('Android backups are off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each([
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
])('%s is in the app’s own words', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Bootnotes /);
});

test('iOS opens the project’s sign-in links in the app', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:demo-bootnotes.firebaseapp.com',
  ]);
});
