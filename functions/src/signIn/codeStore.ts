import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import {
  getFirestore,
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

import { CallError } from '../../../domain/errorReasons';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_ATTEMPTS_PER_CODE } from '../../../domain/account/signIn';
import { DAY_MS, MINUTE_MS } from '../../../domain/utils/time';
import { hashEmail } from './hashEmail';
import { consumeHourlyQuota } from './hourlyQuota';
import type { SignInLimits } from './limits';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const FORMAT_VERSION = 1;
const MAX_WRITE_ATTEMPTS = 10;
const WRITE_CONFLICT_CODES = new Set<unknown>([
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
]);

interface StoredCode {
  readonly salt: string;
  readonly hash: string;
  readonly expiresAt: number;
  readonly failedAttemptCount: number;
}

/** One address's current code, and its counters for the 24 hours from `windowStartedAt`. */
interface AddressState {
  readonly code: StoredCode | null;
  readonly lastRequestedAt: number;
  readonly windowStartedAt: number;
  readonly requestCount: number;
  readonly failedAttemptCount: number;
}

function getAddressReference(email: string): DocumentReference {
  return getFirestore().doc(`signInCodes/${hashEmail(email)}`);
}

function readState(snapshot: DocumentSnapshot, now: number): AddressState {
  const stored = snapshot.data() as AddressState | undefined;
  if (stored && now < stored.windowStartedAt + DAY_MS) return stored;
  return { code: null, lastRequestedAt: 0, ...stored, windowStartedAt: now, requestCount: 0, failedAttemptCount: 0 };
}

function isWriteConflict(error: unknown): boolean {
  return WRITE_CONFLICT_CODES.has((error as { code?: unknown }).code);
}

/**
 * Applies `update` by compare-and-set. Parallel transactions on one document deadlock and run out of retries, whereas
 * here every conflict means that another request has committed.
 */
async function updateState(
  email: string,
  now: number,
  update: (state: AddressState) => AddressState,
): Promise<AddressState> {
  const reference = getAddressReference(email);
  for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt++) {
    const snapshot = await reference.get();
    const state = update(readState(snapshot, now));
    // `deleteAt` is the collection's TTL field. Expiry never depends on it.
    const deleteAt = Timestamp.fromMillis(state.windowStartedAt + DAY_MS + CODE_LIFETIME_MS);
    const fields = { ...state, formatVersion: FORMAT_VERSION, deleteAt };
    try {
      if (snapshot.exists) await reference.update(fields, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(fields);
      return state;
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  }
  throw new CallError('rateLimited', `Concurrent requests exceeded MAX_WRITE_ATTEMPTS=${MAX_WRITE_ATTEMPTS}`);
}

function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}

function matchesCode(stored: StoredCode, code: string): boolean {
  return timingSafeEqual(Buffer.from(stored.hash), Buffer.from(hashCode(code, stored.salt)));
}

function assertGuessBudget(state: AddressState, { failedAttemptsPerAddressPerDay: limit }: SignInLimits): void {
  if (state.failedAttemptCount >= limit) {
    throw new CallError('tooManyAttempts', `The address reached failedAttemptsPerAddressPerDay=${limit}`);
  }
}

function assertRequestAllowed(state: AddressState, limits: SignInLimits, now: number): void {
  assertGuessBudget(state, limits);
  if (state.requestCount >= limits.requestsPerAddressPerDay) {
    throw new CallError(
      'tooManyAttempts',
      `The address reached requestsPerAddressPerDay=${limits.requestsPerAddressPerDay}`,
    );
  }
  if (Math.max(0, now - state.lastRequestedAt) < limits.requestIntervalMs) {
    throw new CallError('rateLimited', `A code was requested within requestIntervalMs=${limits.requestIntervalMs}`);
  }
}

/** Replaces the address's code with a random one and returns it. Only its salted hash is stored. */
export async function issueCode(email: string, limits: SignInLimits, now: number): Promise<string> {
  // Checked before the shared quota too, so that refused requests for one address cannot exhaust it.
  assertRequestAllowed(readState(await getAddressReference(email).get(), now), limits, now);
  await consumeHourlyQuota('code', limits.totalRequestsPerHour, now);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  await updateState(email, now, (state) => {
    assertRequestAllowed(state, limits, now);
    return {
      ...state,
      code: { salt, hash: hashCode(code, salt), expiresAt: now + CODE_LIFETIME_MS, failedAttemptCount: 0 },
      lastRequestedAt: now,
      requestCount: state.requestCount + 1,
    };
  });
  return code;
}

/** Revokes a code that could not be mailed and refunds its request, so that the user can retry at once. */
export async function revokeCode(email: string, code: string, now: number): Promise<void> {
  await updateState(email, now, (state) =>
    state.code && matchesCode(state.code, code)
      ? { ...state, code: null, lastRequestedAt: 0, requestCount: Math.max(0, state.requestCount - 1) }
      : state,
  );
}

/** Resolves at most once per code. A guess is answered only once it is counted, so parallel guesses gain nothing. */
export async function consumeCode(email: string, code: string, limits: SignInLimits, now: number): Promise<void> {
  const { code: remainingCode } = await updateState(email, now, (state) => {
    assertGuessBudget(state, limits);
    if (!state.code || now >= state.code.expiresAt) throw new CallError('invalidCode');
    if (state.code.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new CallError('tooManyAttempts', `The code reached MAX_ATTEMPTS_PER_CODE=${MAX_ATTEMPTS_PER_CODE}`);
    }
    if (matchesCode(state.code, code)) return { ...state, code: null };
    return {
      ...state,
      code: { ...state.code, failedAttemptCount: state.code.failedAttemptCount + 1 },
      failedAttemptCount: state.failedAttemptCount + 1,
    };
  });
  // Thrown after the write: throwing inside the update would leave the guess uncounted.
  if (remainingCode) throw new CallError('invalidCode');
}

/** Removes the code and counters stored for `email`. Safe to repeat. */
export async function deleteSignInData(email: string): Promise<void> {
  await getAddressReference(email).delete();
}
