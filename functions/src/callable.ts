import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { CallError, type CallErrorReason } from '../../domain/errorReasons';
import { refuseUndecodableBodies } from './refuseUndecodableBodies';

const MAX_PUBLIC_REQUEST_BYTES = 4_000;
export const MAX_AUTHENTICATED_REQUEST_BYTES = 5_000_000;

export interface Caller {
  readonly uid: string;
  readonly email: string;
}

export type Callable<Reply> = CallableFunction<unknown, Promise<Reply>>;

const ERROR_CODES: Partial<Record<CallErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  requestTooLarge: 'invalid-argument',
  invalidEmail: 'invalid-argument',
  invalidReceipt: 'invalid-argument',
  invalidCode: 'permission-denied',
  accountDeleted: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  rateLimited: 'resource-exhausted',
  storageFull: 'resource-exhausted',
  gone: 'not-found',
  receiptInUse: 'already-exists',
  mailFailed: 'unavailable',
  verifierUnavailable: 'unavailable',
};

function createCallable<Reply>(
  handler: (request: CallableRequest<unknown>) => Promise<Reply>,
  maxRequestBytes: number,
  options: CallableOptions,
): Callable<Reply> {
  const callable = onCall(options, async (request: CallableRequest<unknown>) => {
    try {
      if (request.rawRequest.rawBody.length > maxRequestBytes) {
        throw new CallError('requestTooLarge', `Request body exceeds maxRequestBytes=${maxRequestBytes}`);
      }
      return await handler(request);
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      throw new HttpsError(ERROR_CODES[error.reason] ?? 'failed-precondition', error.message, { reason: error.reason });
    }
  });
  return refuseUndecodableBodies(callable);
}

/**
 * Admits only sessions that began with a custom token, which this server issues after a mailed code or link.
 * Firebase reports both link and password sessions as provider `password`, so that provider is never admitted.
 */
function getCaller(token: DecodedIdToken | undefined): Caller {
  if (token?.firebase?.sign_in_provider !== 'custom' || token.email_verified !== true || !token.email) {
    throw new CallError('unauthenticated', 'The call requires an ID token from a code or link sign-in');
  }
  return { uid: token.uid, email: token.email };
}

/** A callable that needs no sign-in. `token` is the request's ID token, if any, whatever its provider. */
export function createPublicCallable<Reply>(
  handler: (data: unknown, token: DecodedIdToken | undefined) => Promise<Reply>,
  options: CallableOptions = {},
): Callable<Reply> {
  return createCallable(({ data, auth }) => handler(data, auth?.token), MAX_PUBLIC_REQUEST_BYTES, options);
}

export function createAuthenticatedCallable<Reply>(
  handler: (caller: Caller, data: unknown) => Promise<Reply>,
  options: CallableOptions = {},
): Callable<Reply> {
  return createCallable(
    ({ data, auth }) => handler(getCaller(auth?.token), data),
    MAX_AUTHENTICATED_REQUEST_BYTES,
    options,
  );
}
