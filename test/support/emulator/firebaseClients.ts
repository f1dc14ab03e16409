import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { readSignInCode } from '../../../dev/client/inbox';
import { readSignInLink } from '../../../dev/client/signInLinks';
import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/ports';
import { getLocalUrl } from '../../../dev/runner/settings';
import { createSessionServices } from '../../../src/services/auth/createSessionServices';
import { ports } from '../environment';

export function createFirebaseClients() {
  const app = initializeApp({ apiKey: 'demo-key', projectId: PROJECT_ID }, randomUUID());
  const auth = initializeAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, getLocalUrl(ports.auth), { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  return { auth, functions };
}

export async function deleteFirebaseClients() {
  await Promise.all(getApps().map(deleteApp));
}

/** The app's own auth service and transport, in Node. Pass another device's `storedValues` to simulate its restart. */
export function createAuthDevice({
  firebase = createFirebaseClients(),
  storedValues = new Map<string, string>(),
} = {}) {
  const storage = {
    getItem: async (key: string) => storedValues.get(key) ?? null,
    setItem: async (key: string, value: string) => void storedValues.set(key, value),
  };
  const linkSettings = { url: getLocalUrl(ports.app), handleCodeInApp: true };
  const { auth, callFunction } = createSessionServices(firebase, storage, linkSettings);
  const loaded = new Promise<void>((resolve) => auth.subscribeToSession(resolve));

  async function signInWith(method: 'code' | 'link', email: string) {
    await loaded;
    if (method === 'code') {
      await auth.requestCode(email, 'en');
      await auth.signInWithCode(email, await readSignInCode(ports, email));
    } else {
      await auth.requestLink(email, 'en');
      await auth.signInWithLink(email, await readSignInLink(ports, email));
    }
    return auth.getSession().uid!;
  }

  return { auth, callFunction, firebase, storedValues, loaded, signInWith };
}
