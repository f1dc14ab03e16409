import {
  createUserWithEmailAndPassword,
  sendSignInLinkToEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  signInWithEmailLink,
} from 'firebase/auth';
import { createCallFunction } from '../../dev/client/callables';
import { callAuthApi } from '../../dev/client/signIn';
import { readSignInLink } from '../../dev/client/signInLinks';
import { getLocalUrl } from '../../dev/runner/settings';
import { exchangeSignInLink } from '../../functions/src/signIn/linkSignIn';
import { getSignInErrorReason } from '../../src/services/auth/signInErrors';
import { createUniqueEmail } from '../support/emulator/accounts';
import { adminAuth } from '../support/emulator/admin';
import { ports } from '../support/environment';
import { createAuthDevice, createFirebaseClients, deleteFirebaseClients } from '../support/emulator/firebaseClients';

const PASSWORD = 'pre-registered-password';
const UNAUTHENTICATED = { reason: 'unauthenticated' };
let email, owner, strangerAuth;

beforeEach(async () => {
  email = createUniqueEmail();
  owner = createAuthDevice();
  strangerAuth = createFirebaseClients().auth;
  await owner.loaded;
});

afterAll(deleteFirebaseClients);

async function expectTokenRefused(idToken) {
  const callFunction = createCallFunction(ports, idToken);
  await expect(callFunction('exchangeSignInLink', {})).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(callFunction('sync', { protocol: 1, cursor: 0, ops: [] })).rejects.toMatchObject(UNAUTHENTICATED);
}

async function requestLink() {
  await owner.auth.requestLink(email, 'en');
  return readSignInLink(ports, email);
}

function openLink(device, address, link) {
  return device.auth.signInWithLink(address, link).then(() => device.auth.getSession().status, getSignInErrorReason);
}

test.each([
  ['code', 'link'],
  ['link', 'code'],
] as const)('a %s and then a %s reach the same account', async (firstMethod, secondMethod) => {
  const uid = await owner.signInWith(firstMethod, email);
  const secondDevice = createAuthDevice();
  expect(await secondDevice.signInWith(secondMethod, email)).toBe(uid);
  for (const device of [owner, secondDevice]) {
    await expect(device.callFunction('sync', { protocol: 1, cursor: 0, ops: [] })).resolves.toHaveProperty('account');
  }
});

test('a link works once', async () => {
  const link = await requestLink();
  expect(await openLink(owner, email, link)).toBe('signedIn');
  expect(await openLink(createAuthDevice(), email, link)).toBe('invalidLink');
});

test('a link refuses another address and still accepts its own', async () => {
  const link = await requestLink();
  expect(await openLink(owner, createUniqueEmail(), link)).toBe('linkEmailMismatch');
  expect(await openLink(owner, email, link)).toBe('signedIn');
});

test('a link session older than ten minutes cannot be exchanged', async () => {
  const { user } = await signInWithEmailLink(owner.firebase.auth, email, await requestLink());
  const token = await adminAuth.verifyIdToken(await user.getIdToken());
  await expect(exchangeSignInLink(token, Date.now() + 601_000)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('an address cannot be registered while its link is pending', async () => {
  await requestLink();
  await expect(createUserWithEmailAndPassword(strangerAuth, email, PASSWORD)).rejects.toMatchObject({
    code: 'auth/email-already-in-use',
  });
});

describe.each(['code', 'link'])('after the owner signs in by %s', (method) => {
  test('a pre-registered password and its refresh token reach nothing', async () => {
    const { user } = await createUserWithEmailAndPassword(strangerAuth, email, PASSWORD);
    expect(await owner.signInWith(method, email)).not.toBe(user.uid);
    await expectTokenRefused(await user.getIdToken());
    await expect(user.getIdToken(true)).rejects.toMatchObject({ code: 'auth/invalid-refresh-token' });
    await expect(signInWithEmailAndPassword(strangerAuth, email, PASSWORD)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('a pre-registered session that removed its own password reaches nothing', async () => {
    const { user } = await createUserWithEmailAndPassword(strangerAuth, email, PASSWORD);
    await callAuthApi(ports, 'update', { idToken: await user.getIdToken(), deleteAttribute: ['PASSWORD'] });
    expect(await owner.signInWith(method, email)).not.toBe(user.uid);
    await expect(user.getIdToken(true)).rejects.toMatchObject({ code: 'auth/invalid-refresh-token' });
  });

  test('another account that had taken the address does not become the owner’s', async () => {
    const strangerUid = await createAuthDevice().signInWith('code', createUniqueEmail());
    await adminAuth.updateUser(strangerUid, { email });
    expect(await owner.signInWith(method, email)).not.toBe(strangerUid);
  });
});

test('a link that a stranger requested admits neither them nor the owner to the pre-registered user', async () => {
  const { user } = await createUserWithEmailAndPassword(strangerAuth, email, PASSWORD);
  await sendSignInLinkToEmail(strangerAuth, email, { url: getLocalUrl(ports.app), handleCodeInApp: true });
  expect(await openLink(owner, email, await readSignInLink(ports, email))).toBe('invalidLink');

  const { token, claims } = await user.getIdTokenResult(true);
  expect(claims.email_verified).toBe(true);
  await expectTokenRefused(token);
});

test('a password session on the owner’s own user is refused', async () => {
  await adminAuth.updateUser(await owner.signInWith('code', email), { password: PASSWORD });
  const { user } = await signInWithEmailAndPassword(strangerAuth, email, PASSWORD);
  await expectTokenRefused(await user.getIdToken());
});

test('an anonymous session is refused', async () => {
  const { user } = await signInAnonymously(strangerAuth);
  await expectTokenRefused(await user.getIdToken());
});
