import { FirebaseError } from 'firebase/app';

import { CallError, type CallErrorReason } from '../../../domain/errorReasons';

export type SignInErrorReason =
  | 'invalidEmail'
  | 'invalidCode'
  | 'tooManyAttempts'
  | 'rateLimited'
  | 'mailFailed'
  | 'timeout'
  | 'unreachable'
  | 'invalidLink'
  | 'linkEmailMismatch'
  | 'linkUnavailable'
  | 'userDisabled';

const REASON_BY_CALL_REASON: Partial<Record<CallErrorReason, SignInErrorReason>> = {
  invalidEmail: 'invalidEmail',
  invalidCode: 'invalidCode',
  tooManyAttempts: 'tooManyAttempts',
  rateLimited: 'rateLimited',
  mailFailed: 'mailFailed',
  timeout: 'timeout',
  // Of the sign-in callables, only exchangeSignInLink reads a token.
  unauthenticated: 'invalidLink',
};

const REASON_BY_AUTH_CODE: Partial<Record<string, SignInErrorReason>> = {
  'auth/invalid-custom-token': 'invalidCode',
  'auth/invalid-action-code': 'invalidLink',
  'auth/expired-action-code': 'invalidLink',
  // The form has already validated the address, so Firebase means that the link was sent to another one.
  'auth/invalid-email': 'linkEmailMismatch',
  'auth/too-many-requests': 'rateLimited',
  'auth/quota-exceeded': 'linkUnavailable',
  'auth/operation-not-allowed': 'linkUnavailable',
  'auth/unauthorized-continue-uri': 'linkUnavailable',
  'auth/invalid-continue-uri': 'linkUnavailable',
  'auth/user-disabled': 'userDisabled',
};

export function getSignInErrorReason(error: unknown): SignInErrorReason {
  if (error instanceof CallError) return REASON_BY_CALL_REASON[error.reason] ?? 'unreachable';
  if (error instanceof FirebaseError) return REASON_BY_AUTH_CODE[error.code] ?? 'unreachable';
  return 'unreachable';
}

/** Whether repeating the same request unchanged can succeed. */
export function isRetryableReason(reason: SignInErrorReason | null): boolean {
  return reason === 'timeout' || reason === 'unreachable' || reason === 'mailFailed';
}
