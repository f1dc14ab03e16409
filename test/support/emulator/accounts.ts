import { randomUUID } from 'node:crypto';
import { createCallFunction } from '../../../dev/client/callables';
import { signInByEmail } from '../../../dev/client/signIn';
import { ports } from '../environment';

/** Tests share one backend and never clear it: a unique address is what isolates them. */
export function createUniqueEmail() {
  return `parent-${randomUUID().slice(-12)}@example.test`;
}

/** Signs in from Node with a mailed code. A new address gets a new Bronze account. */
export function createSignedInClient(email = createUniqueEmail()) {
  return signInByEmail(ports, email);
}

export const callUnauthenticated = createCallFunction(ports);
