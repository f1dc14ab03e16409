import { z } from 'zod';
import type { CallFunction } from '../../src/services/callFunction';
import { PROJECT_ID, type Ports } from '../ports';
import { getLocalUrl } from '../runner/settings';
import { createCallFunction } from './callables';
import { readSignInCode } from './inbox';

export interface SignedInClient {
  readonly uid: string;
  readonly email: string;
  readonly idToken: string;
  readonly callFunction: CallFunction;
}

const lookupSchema = z.object({ users: z.tuple([z.object({ localId: z.string(), email: z.string() })]) });

/** Calls `accounts:<method>` of Firebase Auth's REST API on the emulator. */
export async function callAuthApi(ports: Ports, method: string, request: object): Promise<unknown> {
  const url = `${getLocalUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${PROJECT_ID}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`accounts:${method} failed with body=${await response.text()}`);
  return response.json();
}

/** Signs in as a user does: requests a code, reads it from the inbox and exchanges it for an ID token. */
export async function signInByEmail(ports: Ports, email: string): Promise<SignedInClient> {
  const callUnauthenticated = createCallFunction(ports);
  await callUnauthenticated('requestSignInCode', { email });
  const code = await readSignInCode(ports, email);
  const verification = await callUnauthenticated('verifySignInCode', { email, code });
  const { token } = z.object({ token: z.string() }).parse(verification);

  const session = await callAuthApi(ports, 'signInWithCustomToken', { token, returnSecureToken: true });
  const { idToken } = z.object({ idToken: z.string() }).parse(session);
  const [user] = lookupSchema.parse(await callAuthApi(ports, 'lookup', { idToken })).users;
  return { uid: user.localId, email: user.email, idToken, callFunction: createCallFunction(ports, idToken) };
}
