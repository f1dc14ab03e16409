import * as z from 'zod';
import { CallError } from '../../../domain/errorReasons';
import { idSchema } from '../../../domain/fieldSchemas';
import {
  MAX_DOCUMENTS_PER_PUSH,
  MAX_LATER_ACTIONS_PER_PUSH,
  MAX_OPERATIONS_PER_PUSH,
  MAX_PULL_PAGE_BYTES,
} from '../../../domain/limits';
import { getDocumentId, operationSchema, type PendingOp } from '../../../domain/sync/operations';
import { MIN_PROTOCOL_VERSION, PROTOCOL_VERSION } from '../../../domain/sync/protocol';

export interface PushItem {
  readonly id: string;
  /** Undefined for a malformed operation, which is refused without failing the batch. */
  readonly operation: PendingOp | undefined;
}

interface ParsedSyncRequest {
  readonly cursor: number;
  readonly pageBytes: number;
  readonly items: readonly PushItem[];
}

const protocolSchema = z.object({ protocol: z.int() });
const requestSchema = z.object({
  protocol: z.int().max(PROTOCOL_VERSION),
  cursor: z.int().min(0),
  ops: z.array(z.unknown()),
  pageBytes: z.int().min(1).default(MAX_PULL_PAGE_BYTES),
});
const operationIdSchema = z.object({ id: idSchema });

function parsePushItem(value: unknown, index: number): PushItem {
  const operation = operationSchema.safeParse(value).data;
  const id = operation?.id ?? operationIdSchema.safeParse(value).data?.id;
  if (id === undefined) throw new CallError('invalidRequest', `ops[${index}].id is not a valid id`);
  return { id, operation };
}

function countLaterActions({ payload: { laterActions } }: PendingOp): number {
  return Array.isArray(laterActions) ? laterActions.length : 0;
}

function assertWithinLimit(name: string, count: number, limit: number): void {
  if (count > limit) throw new CallError('requestTooLarge', `${name}=${count} exceeds the limit of ${limit}`);
}

export function parseSyncRequest(data: unknown): ParsedSyncRequest {
  const protocol = protocolSchema.safeParse(data).data?.protocol;
  if (protocol !== undefined && protocol < MIN_PROTOCOL_VERSION) {
    throw new CallError('updateRequired', `protocol=${protocol} is below the minimum of ${MIN_PROTOCOL_VERSION}`);
  }
  const request = requestSchema.safeParse(data).data;
  if (!request) {
    throw new CallError(
      'invalidRequest',
      `Expected {protocol: integer <= ${PROTOCOL_VERSION}, cursor: integer >= 0, ops: array, pageBytes?: integer >= 1}`,
    );
  }
  assertWithinLimit('ops.length', request.ops.length, MAX_OPERATIONS_PER_PUSH);

  const items = request.ops.map(parsePushItem);
  const operations = items.flatMap((item) => item.operation ?? []);
  const laterActionCount = operations.reduce((count, operation) => count + countLaterActions(operation), 0);
  assertWithinLimit('documentCount', new Set(operations.map(getDocumentId)).size, MAX_DOCUMENTS_PER_PUSH);
  assertWithinLimit('laterActionCount', laterActionCount, MAX_LATER_ACTIONS_PER_PUSH);
  return { cursor: request.cursor, pageBytes: request.pageBytes, items };
}
