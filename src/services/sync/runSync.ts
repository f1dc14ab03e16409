import type { PendingOp } from '../../../domain/sync/operations';
import {
  PROTOCOL_VERSION,
  syncReplySchema,
  type OperationResult,
  type SyncReply,
  type SyncRequest,
} from '../../../domain/sync/protocol';
import { mergePushGroup, selectPushGroups, type PushGroup } from '../../../domain/sync/pushGroups';
import type { CallFunction } from '../callFunction';
import type { TransferLimit } from './transferLimit';

export interface SyncTarget {
  getCursor(): number;
  getWaitingOperations(): readonly PendingOp[];
  /** Merges the reply's records, and parks its refused operations. */
  acceptReply(reply: SyncReply): void;
  /** Stores the records and the cursor, and only then removes the acknowledged operations. */
  completePull(acknowledgedIds: ReadonlySet<string>): Promise<void>;
}

/** Returns a result for each queued operation of `groups`. */
function expandResults(groups: readonly PushGroup[], groupResults: readonly OperationResult[]): OperationResult[] {
  const resultsById = new Map(groupResults.map((result) => [result.id, result]));
  return groups.flatMap(({ operations }) => {
    const result = resultsById.get(operations[0].id);
    if (!result) throw new Error(`The sync reply has no result for the operation with id=${operations[0].id}`);
    return operations.map(({ id }) => ({ ...result, id }));
  });
}

/** Pushes and pulls until no operation is waiting and the cursor is current. Rejects on the first failed call. */
export async function runSync(target: SyncTarget, callFunction: CallFunction, limit: TransferLimit): Promise<void> {
  // An acknowledged operation stays in the view until the pull's last page, which may be the one with its record.
  let acknowledgedIds = new Set<string>();
  for (;;) {
    const operations = target.getWaitingOperations().filter((operation) => !acknowledgedIds.has(operation.id));
    const groups = selectPushGroups(operations.slice(0, limit.getOperationCount()));
    const request: SyncRequest = {
      protocol: PROTOCOL_VERSION,
      cursor: target.getCursor(),
      ops: groups.map(mergePushGroup),
      pageBytes: limit.getPageBytes(),
    };
    const reply = syncReplySchema.parse(await limit.observeCall(() => callFunction('sync', request)));
    const results = expandResults(groups, reply.results);
    target.acceptReply({ ...reply, results });
    for (const result of results) {
      if (result.outcome === 'applied') acknowledgedIds.add(result.id);
    }
    if (reply.hasMore) continue;

    await target.completePull(acknowledgedIds);
    acknowledgedIds = new Set();
    if (target.getWaitingOperations().length === 0) return;
  }
}
