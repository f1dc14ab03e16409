import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import * as z from 'zod';

import { CallError, SERVER_ERROR_REASONS } from '../../domain/errorReasons';
import type { CallableName, CallFunction } from './callFunction';
import { runWithCallTimeout } from './callTimeout';

const PUBLIC_CALLABLES: ReadonlySet<CallableName> = new Set([
  'requestSignInCode',
  'verifySignInCode',
  'prepareSignInLink',
  'exchangeSignInLink',
  'getUserStatus',
]);

const REJECTED_CREDENTIAL_CODES: ReadonlySet<string> = new Set([
  'auth/user-token-expired',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
  'auth/user-disabled',
]);

const serverRefusalSchema = z.object({ details: z.object({ reason: z.enum(SERVER_ERROR_REASONS) }) });

/** Firebase Auth holds no credential for the expected user, or its refresh token was rejected. */
export class MissingCredentialError extends CallError {
  constructor() {
    super('unauthenticated', 'Firebase Auth has no valid credential for the expected uid');
  }
}

function toCallError(error: unknown): CallError {
  if (error instanceof CallError) return error;
  const refusal = serverRefusalSchema.safeParse(error);
  if (refusal.success) return new CallError(refusal.data.details.reason);

  const code = error instanceof FirebaseError ? error.code : 'unknown';
  if (REJECTED_CREDENTIAL_CODES.has(code)) return new MissingCredentialError();
  return new CallError(
    code === 'functions/unauthenticated' ? 'unauthenticated' : 'unreachable',
    `Call failed with code=${code}`,
  );
}

/**
 * The callable transport, free of React Native imports so that Node can use it. An authenticated call is sent only
 * with the token of the user that `getExpectedUid` named when the call began, never as a user who signed in since.
 */
export function createCallFunction(
  auth: Auth,
  functions: Functions,
  getExpectedUid: () => string | null = () => auth.currentUser?.uid ?? null,
): CallFunction {
  // The SDK judges expiry by the phone's clock, so a token that the server refused is replaced on the next call.
  let wasTokenRefused = false;

  // The SDK's own fetch ignores a failed refresh and sends the call with no token.
  async function fetchIdToken(expectedUid: string | null): Promise<void> {
    await auth.authStateReady();
    await auth.currentUser?.getIdToken(wasTokenRefused);
    wasTokenRefused = false;
    if (auth.currentUser?.uid !== expectedUid) throw new MissingCredentialError();
  }

  return (name, request) =>
    runWithCallTimeout(async (signal) => {
      try {
        if (!PUBLIC_CALLABLES.has(name)) await fetchIdToken(getExpectedUid());
        if (signal.aborted) throw new CallError('timeout');
        return (await httpsCallable(functions, name)(request)).data;
      } catch (error) {
        const callError = toCallError(error);
        if (callError.reason === 'unauthenticated') wasTokenRefused = true;
        throw callError;
      }
    });
}
