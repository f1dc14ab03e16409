import { randomBytes } from 'node:crypto';

import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

import { hashEmail } from './hashEmail';

/** Resolves with `null` when `operation` fails with the Auth error `code`. */
async function ignoreAuthError<Result>(code: string, operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === code) return null;
    throw error;
  }
}

function getUidPrefix(email: string): string {
  return `${hashEmail(email)}-`;
}

/**
 * Whether this server created the user `uid` for `email`. Only the Admin SDK can choose a uid, and a uid never
 * changes, so the prefix is a mark that is set atomically with the user and that no client can forge.
 */
export function isServerCreatedUser(uid: string, email: string): boolean {
  return uid.startsWith(getUidPrefix(email));
}

export function findUserByUid(uid: string): Promise<UserRecord | null> {
  return ignoreAuthError('auth/user-not-found', getAuth().getUser(uid));
}

export function findUserByEmail(email: string): Promise<UserRecord | null> {
  return ignoreAuthError('auth/user-not-found', getAuth().getUserByEmail(email));
}

/**
 * Returns the server-created user for `email`, which starts with no password and no session. Any other user with
 * that address was registered by a client, who may still hold its refresh token, so it is deleted, never adopted.
 */
export async function ensureServerCreatedUser(email: string): Promise<UserRecord> {
  const existingUser = await findUserByEmail(email);
  if (existingUser && isServerCreatedUser(existingUser.uid, email)) return existingUser;
  if (existingUser) await ignoreAuthError('auth/user-not-found', getAuth().deleteUser(existingUser.uid));

  // The random suffix gives a deleted account's address a fresh uid.
  const uid = getUidPrefix(email) + randomBytes(8).toString('hex');
  const createdUser = await ignoreAuthError('auth/email-already-exists', getAuth().createUser({ uid, email }));
  return createdUser ?? ensureServerCreatedUser(email);
}

/** Call only after proof that the caller reads the mail of `email`. */
export async function createSignInToken(email: string): Promise<string> {
  const user = await ensureServerCreatedUser(email);
  if (!user.emailVerified) await getAuth().updateUser(user.uid, { emailVerified: true });
  return getAuth().createCustomToken(user.uid);
}
