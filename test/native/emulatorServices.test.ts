import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp } from 'firebase/app';
import { createEmulatorServices } from '../../dev/emulatorServices';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '127.0.0.1:8181' } }));
jest.mock('expo-linking', () => ({ createURL: () => 'exp://127.0.0.1:8181/--/' }));

const REPLY_BY_URL = {
  'http://127.0.0.1:5101/demo-bootnotes/us-central1/verifySignInCode': { result: { token: 'custom-token' } },
  'http://127.0.0.1:9199/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo-key': {
    idToken: 'id-token',
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  },
  'http://127.0.0.1:9199/identitytoolkit.googleapis.com/v1/accounts:lookup?key=demo-key': {
    users: [{ localId: 'u1', email: 'sam@example.test' }],
  },
};

afterAll(() => deleteApp(getApp()));

test('a phone signs in at the emulators beside Metro and keeps its credential in AsyncStorage', async () => {
  globalThis.fetch = jest
    .fn()
    .mockImplementation(async (url) => ({ ok: true, status: 200, json: async () => REPLY_BY_URL[url] }));
  const { auth } = createEmulatorServices();
  await auth.signInWithCode('sam@example.test', '123456');

  expect(auth.getSession()).toEqual({ status: 'signedIn', uid: 'u1', email: 'sam@example.test' });
  expect(await AsyncStorage.getItem('firebase:authUser:demo-key:[DEFAULT]')).toContain('refresh-token');
});
