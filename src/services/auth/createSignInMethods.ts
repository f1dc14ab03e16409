import {
  isSignInWithEmailLink,
  sendSignInLinkToEmail,
  signInWithCustomToken,
  signInWithEmailLink,
  type ActionCodeSettings,
  type Auth,
} from 'firebase/auth';

import { signInReplySchema } from '../../../domain/account/signIn';
import { MINUTE_MS } from '../../../domain/utils/time';
import type { CallFunction } from '../callFunction';
import { runWithCallTimeout } from '../callTimeout';
import type { AuthService } from './authService';
import { SIGNED_OUT, type SessionStore } from './sessionStore';

type SignInMethods = Omit<AuthService, 'getSession' | 'subscribeToSession' | 'signOut'>;

function isSignInLink(auth: Auth, url: string): boolean {
  try {
    return isSignInWithEmailLink(auth, url);
  } catch {
    // The SDK throws a URIError on a malformed percent-encoding.
    return false;
  }
}

export function createSignInMethods(
  auth: Auth,
  callFunction: CallFunction,
  sessionStore: SessionStore,
  linkSettings: ActionCodeSettings,
): SignInMethods {
  const claimedLinks = new Set<string>();
  const codeRequestTimes = new Map<string, number>();
  // A code or link works once. Its result is kept, even if it arrives after the timeout, so that Retry resumes from it.
  const redemptionResults = new Map<string, unknown>();

  async function redeemOnce(key: string, redeem: () => Promise<unknown>): Promise<unknown> {
    if (!redemptionResults.has(key)) redemptionResults.set(key, await redeem());
    return redemptionResults.get(key);
  }

  async function startSession(email: string, reply: unknown, signal: AbortSignal): Promise<void> {
    // After a timeout the user may have moved on to another address.
    if (signal.aborted) return;
    const { user } = await signInWithCustomToken(auth, signInReplySchema.parse(reply).token);
    if (signal.aborted) return;
    redemptionResults.clear();
    codeRequestTimes.clear();
    await sessionStore.setState({ status: 'signedIn', uid: user.uid, email: user.email ?? email });
  }

  return {
    async requestCode(email, language) {
      await callFunction('requestSignInCode', { email, language });
      codeRequestTimes.set(email, Date.now());
    },

    hasRecentCode: (email) => Date.now() - (codeRequestTimes.get(email) ?? 0) < MINUTE_MS,

    signInWithCode: (email, code) =>
      runWithCallTimeout(async (signal) => {
        const reply = await redeemOnce(`code ${email} ${code}`, () =>
          callFunction('verifySignInCode', { email, code }),
        );
        await startSession(email, reply, signal);
      }),

    requestLink: (email, language) =>
      runWithCallTimeout(async () => {
        // Stored on the device, never in the link: a link that named its address could sign a victim in as its sender.
        await sessionStore.setState({ ...SIGNED_OUT, email, linkEmail: email });
        await callFunction('prepareSignInLink', { email });
        auth.languageCode = language;
        await sendSignInLinkToEmail(auth, email, linkSettings);
      }),

    claimLink(url) {
      if (claimedLinks.has(url) || !isSignInLink(auth, url)) return false;
      claimedLinks.add(url);
      return true;
    },

    signInWithLink: (email, url) =>
      runWithCallTimeout(async (signal) => {
        await redeemOnce(`link ${email} ${url}`, () => signInWithEmailLink(auth, email, url));
        const reply = await redeemOnce(`exchange ${email} ${url}`, () => callFunction('exchangeSignInLink', {}));
        await startSession(email, reply, signal);
      }),
  };
}
