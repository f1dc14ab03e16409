import * as z from 'zod';
import { PLANS } from '../account/plans';
import { RECORD_ENTITIES, type StoredRecord } from '../records';
import { REFUSAL_REASONS, type PendingOp } from './operations';

/** Version 2 adds `laterActions`. A server of version 1 would drop them, so it must refuse the request. */
export const PROTOCOL_VERSION = 2;
export const MIN_PROTOCOL_VERSION = 1;

export const accountSchema = z.object({
  email: z.string(),
  plan: z.enum(PLANS),
  planExpiresAt: z.number().nullable(),
  storageUsedBytes: z.number(),
  playerCount: z.number(),
  /** The highest record version, which tells a device how far its pull has come. */
  version: z.number(),
});

/** The part of the user document that a device sees. */
export type Account = Readonly<z.infer<typeof accountSchema>>;

export const accountReplySchema = z.object({ account: accountSchema });
export type AccountReply = z.infer<typeof accountReplySchema>;

const operationResultSchema = z.discriminatedUnion('outcome', [
  z.object({ id: z.string(), outcome: z.literal('applied') }),
  z.object({ id: z.string(), outcome: z.literal('refused'), reason: z.enum(REFUSAL_REASONS) }),
]);

export type OperationResult = z.infer<typeof operationResultSchema>;

/** Checks only the envelope: the server validated the fields, and a restore reads thousands of records. */
export function isStoredRecord(value: unknown): value is StoredRecord {
  if (typeof value !== 'object' || value === null) return false;
  const { entity, id, version, stamps, deleted } = value as Record<string, unknown>;
  return (
    RECORD_ENTITIES.some((knownEntity) => knownEntity === entity) &&
    typeof id === 'string' &&
    typeof version === 'number' &&
    (deleted === true || typeof stamps === 'object')
  );
}

export interface SyncRequest {
  readonly protocol: number;
  readonly cursor: number;
  readonly ops: readonly PendingOp[];
  /** Lowers the size of the reply's page of records. */
  readonly pageBytes?: number;
}

export const syncReplySchema = accountReplySchema.extend({
  results: z.array(operationResultSchema),
  records: z.array(z.custom<StoredRecord>(isStoredRecord)),
  cursor: z.number(),
  hasMore: z.boolean(),
});

export type SyncReply = z.infer<typeof syncReplySchema>;
