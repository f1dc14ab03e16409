import { HOUR_MS } from '../../domain/utils/time';
import { interceptFetch, restoreFetch } from '../support/emulator/interceptFetch';
import { readSignInCode } from '../../dev/client/inbox';
import { SESSION_STORAGE_KEY } from '../../src/services/auth/sessionStore';
import { CALL_TIMEOUT_MS } from '../../src/services/callTimeout';
import { createUniqueEmail } from '../support/emulator/accounts';
import { adminAuth } from '../support/emulator/admin';
import { ports } from '../support/environment';
import { createAuthDevice, createFirebaseClients, deleteFirebaseClients } from '../support/emulator/firebaseClients';

const PULL_REQUEST = { protocol: 1, cursor: 0, ops: [] };
const TOKEN_REFRESH_URL = /securetoken/;
let email, device, uid;

beforeEach(async () => {
  email = createUniqueEmail();
  device = createAuthDevice();
  uid = await device.signInWith('code', email);
});

afterEach(() => {
  restoreFetch();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

afterAll(deleteFirebaseClients);

function failRequests(urlPattern) {
  // After a network error Firebase Auth leaves its 30 s timer running, which would keep Jest from exiting.
  jest.useFakeTimers({ now: Date.now(), advanceTimers: true });
  interceptFetch(urlPattern, () => Promise.reject(new TypeError('Network request failed')));
}

function expireIdToken() {
  const twoHoursLater = Date.now() + 2 * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(twoHoursLater);
}

function expectSyncRefusal(reason) {
  return expect(device.callFunction('sync', PULL_REQUEST)).rejects.toMatchObject({ reason });
}

async function getSessionAfterRestart(options) {
  const restartedDevice = createAuthDevice(options);
  await restartedDevice.loaded;
  return restartedDevice.auth.getSession();
}

describe('a restart', () => {
  test('opens a version 1 session record while Firebase Auth is stalled', async () => {
    const firebase = createFirebaseClients();
    jest.spyOn(firebase.auth, 'authStateReady').mockReturnValue(new Promise(() => {}));
    const storedValues = new Map([['bootnotes:session:v1', '{"status":"signedIn","uid":"u1","email":"a@b.test"}']]);
    expect(await getSessionAfterRestart({ firebase, storedValues })).toEqual({
      status: 'signedIn',
      uid: 'u1',
      email: 'a@b.test',
    });
  });

  test('rebuilds a damaged session record from Firebase Auth', async () => {
    device.storedValues.set(SESSION_STORAGE_KEY, '{"status":"sig');
    expect(await getSessionAfterRestart(device)).toEqual({ status: 'signedIn', uid, email });
  });

  test('after sign-out remembers nothing of the user', async () => {
    await device.auth.signOut();
    expect(await getSessionAfterRestart(device)).toEqual({ status: 'signedOut', uid: null, email: null });
  });
});

describe('an expired ID token', () => {
  beforeEach(expireIdToken);

  test('is refreshed for the next call', async () => {
    await expect(device.callFunction('sync', PULL_REQUEST)).resolves.toMatchObject({ account: { plan: 'bronze' } });
  });

  test('keeps the session when Auth is unreachable', async () => {
    failRequests(TOKEN_REFRESH_URL);
    await expectSyncRefusal('unreachable');
    expect(device.auth.getSession().status).toBe('signedIn');
  });

  test('times out when its refresh stalls', async () => {
    interceptFetch(TOKEN_REFRESH_URL, () => new Promise(() => {}));
    jest.useFakeTimers({ now: Date.now() });
    await Promise.all([expectSyncRefusal('timeout'), jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS)]);
    expect(device.auth.getSession().status).toBe('signedIn');
  });

  test('asks for a new sign-in when the refresh token was revoked', async () => {
    // The emulator never rejects a revoked refresh token. This is hosted Firebase's documented reply.
    interceptFetch(TOKEN_REFRESH_URL, async () =>
      Response.json({ error: { message: 'TOKEN_EXPIRED' } }, { status: 400 }),
    );
    await expectSyncRefusal('unauthenticated');
    expect(device.auth.getSession()).toEqual({ status: 'signedOut', uid: null, email, cause: 'credentialLost' });
  });

  test('reports accountDeleted when the user is gone, and leaves the session open for the wipe', async () => {
    await adminAuth.deleteUser(uid);
    await expectSyncRefusal('accountDeleted');
    expect(device.auth.getSession().uid).toBe(uid);
    await device.auth.signOut();
    expect(device.auth.getSession().cause).toBe('accountDeleted');
  });
});

test('a lost credential asks for a new sign-in, which reaches the same account', async () => {
  await device.firebase.auth.signOut();
  await expectSyncRefusal('unauthenticated');
  expect(device.auth.getSession().cause).toBe('credentialLost');
  expect(await device.signInWith('code', email)).toBe(uid);
});

test('an unauthenticated reply keeps the session and refreshes the token for the next call', async () => {
  await adminAuth.updateUser(uid, { emailVerified: false });
  await device.firebase.auth.currentUser.getIdToken(true);
  await expectSyncRefusal('unauthenticated');
  await adminAuth.updateUser(uid, { emailVerified: true });
  await expect(device.callFunction('sync', PULL_REQUEST)).resolves.toHaveProperty('account');
});

test('a call that began as one user is never sent as the next', async () => {
  let releaseCall;
  jest
    .spyOn(device.firebase.auth, 'authStateReady')
    .mockReturnValueOnce(new Promise((resolve) => (releaseCall = resolve)));
  const refusal = expectSyncRefusal('unauthenticated');
  await device.auth.signOut();
  const nextUid = await device.signInWith('code', createUniqueEmail());
  releaseCall();
  await refusal;
  expect(device.auth.getSession().uid).toBe(nextUid);
});

test('a sign-in that failed after its code was accepted can be retried with that code', async () => {
  await device.auth.signOut();
  await device.auth.requestCode(email, 'en');
  const code = await readSignInCode(ports, email);
  failRequests(/signInWithCustomToken/);
  await expect(device.auth.signInWithCode(email, code)).rejects.toMatchObject({ code: 'auth/network-request-failed' });
  restoreFetch();
  await device.auth.signInWithCode(email, code);
  expect(device.auth.getSession().uid).toBe(uid);
});
