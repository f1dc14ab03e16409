import * as z from 'zod';
import { CallError } from '../../../domain/errorReasons';
import { idSchema } from '../../../domain/fieldSchemas';
import { MAX_DOCUMENTS_PER_PUSH, MAX_OPERATIONS_PER_PUSH } from '../../../domain/limits';
import { getDocumentId, operationSchema, type PendingOp } from '../../../domain/sync/operations';
import { PROTOCOL_VERSION } from '../../../domain/sync/protocol';

export interface PushItem {
  readonly id: string;
  /** Undefined for a malformed operation, which is refused without failing the batch. */
  readonly operation: PendingOp | undefined;
}

interface ParsedSyncRequest {
  readonly cursor: number;
  readonly items: readonly PushItem[];
}

const protocolSchema = z.object({ protocol: z.int() });
const requestSchema = z.object({
  protocol: z.literal(PROTOCOL_VERSION),
  cursor: z.int().min(0),
  ops: z.array(z.unknown()),
});
const operationIdSchema = z.object({ id: idSchema });

function parsePushItem(value: unknown, index: number): PushItem {
  const operation = operationSchema.safeParse(value).data;
  const id = operation?.id ?? operationIdSchema.safeParse(value).data?.id;
  if (id === undefined) throw new CallError('invalidRequest', `ops[${index}].id is not a valid id`);
  return { id, operation };
}

export function parseSyncRequest(data: unknown): ParsedSyncRequest {
  const protocol = protocolSchema.safeParse(data).data?.protocol;
  if (protocol !== undefined && protocol < PROTOCOL_VERSION) {
    throw new CallError(
      'updateRequired',
      `protocol=${protocol} is older than the server's protocol=${PROTOCOL_VERSION}`,
    );
  }
  const request = requestSchema.safeParse(data).data;
  if (!request) {
    throw new CallError('invalidRequest', `Expected {protocol: ${PROTOCOL_VERSION}, cursor: integer >= 0, ops: array}`);
  }
  if (request.ops.length > MAX_OPERATIONS_PER_PUSH) {
    throw new CallError(
      'requestTooLarge',
      `ops.length=${request.ops.length} exceeds the limit of ${MAX_OPERATIONS_PER_PUSH}`,
    );
  }

  const items = request.ops.map(parsePushItem);
  const documentCount = new Set(items.flatMap(({ operation }) => (operation ? getDocumentId(operation) : []))).size;
  if (documentCount > MAX_DOCUMENTS_PER_PUSH) {
    throw new CallError(
      'requestTooLarge',
      `documentCount=${documentCount} exceeds the limit of ${MAX_DOCUMENTS_PER_PUSH}`,
    );
  }
  return { cursor: request.cursor, items };
}
