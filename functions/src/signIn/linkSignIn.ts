import type { DecodedIdToken } from 'firebase-admin/auth';

import { CallError } from '../../../domain/errorReasons';
import { emailRequestSchema, type SignInReply } from '../../../domain/account/signIn';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createSignInToken, ensureServerCreatedUser, findUserByEmail, isServerCreatedUser } from './authUsers';
import { consumeHourlyQuota } from './hourlyQuota';
import type { SignInLimits } from './limits';
import { parseSignInRequest } from './parseSignInRequest';

const MAX_LINK_SESSION_AGE_MS = 10 * MINUTE_MS;

/** Runs before the app asks Firebase for a link, so that the link signs in to a user that nobody else has a session on. */
export async function prepareSignInLink(data: unknown, limits: SignInLimits, now: number): Promise<object> {
  const { email } = parseSignInRequest(emailRequestSchema, data);
  await consumeHourlyQuota('link', limits.totalRequestsPerHour, now);
  await ensureServerCreatedUser(email);
  return {};
}

/**
 * The ID tokens of link and password sessions are identical, so the user is examined instead: a server-created user
 * starts with no password, so every session on it derives from its mailbox. The `passwordHash` check also refuses a
 * password added later, except where Firebase redacts the hash.
 */
async function isFreshLinkSession(token: DecodedIdToken, email: string, now: number): Promise<boolean> {
  if (token.firebase?.sign_in_provider !== 'password' || token.email_verified !== true) return false;
  if (now - token.auth_time * 1000 > MAX_LINK_SESSION_AGE_MS || !isServerCreatedUser(token.uid, email)) return false;
  const user = await findUserByEmail(email);
  return user?.uid === token.uid && !user.passwordHash;
}

/** Exchanges the session from `signInWithEmailLink` for the same custom token that a mailed code returns. */
export async function exchangeSignInLink(token: DecodedIdToken | undefined, now: number): Promise<SignInReply> {
  if (!token?.email || !(await isFreshLinkSession(token, token.email, now))) {
    throw new CallError('unauthenticated', 'The call requires an ID token from a recent e-mail link sign-in');
  }
  return { token: await createSignInToken(token.email) };
}
