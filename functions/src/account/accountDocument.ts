import { CallError } from '../../../domain/errorReasons';
import type { Account } from '../../../domain/sync/protocol';
import { FREE_PLAN_FIELDS, type PlanFields } from '../billing/planFields';

/** Covers the user document and every record under it. */
const SERVER_FORMAT_VERSION = 1;

/** The document `users/{uid}`. */
export interface AccountDocument extends Account, PlanFields {
  readonly formatVersion: number;
  readonly createdAt: number;
  /** Documents under `records`, tombstones included. */
  readonly recordCount: number;
  /** No later than the first time at which `settleAccount` has work; null when it has none. */
  readonly dueAt: number | null;
  /** Deleted players whose records are not all deleted yet. */
  readonly cascadingPlayerIds: readonly string[];
  /** The deletion marker. It outlives the Auth user, whose ID tokens stay valid for an hour. */
  readonly deletedAt: number | null;
  /** True once the marker is all that is left of a deleted account. */
  readonly isPurged: boolean;
}

export function createAccountDocument(email: string, now: number): AccountDocument {
  return {
    formatVersion: SERVER_FORMAT_VERSION,
    email,
    createdAt: now,
    ...FREE_PLAN_FIELDS,
    storageUsedBytes: 0,
    playerCount: 0,
    recordCount: 0,
    version: 0,
    dueAt: null,
    cascadingPlayerIds: [],
    deletedAt: null,
    isPurged: false,
  };
}

/** Replaces the user document, and keeps none of its content. */
export function createDeletionMarker(now: number): AccountDocument {
  return { ...createAccountDocument('', now), deletedAt: now, dueAt: now };
}

export function toAccount(document: AccountDocument): Account {
  const { email, plan, planExpiresAt, storageUsedBytes, playerCount, version } = document;
  return { email, plan, planExpiresAt, storageUsedBytes, playerCount, version };
}

export function assertNotDeleted(document: AccountDocument): void {
  if (document.deletedAt !== null) {
    throw new CallError('accountDeleted', `The account was deleted at deletedAt=${document.deletedAt}`);
  }
}

export function isSettleDue(document: AccountDocument, now: number): boolean {
  return document.dueAt !== null && document.dueAt <= now;
}
