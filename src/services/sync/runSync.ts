import type { PendingOp } from '../../../domain/sync/operations';
import { PROTOCOL_VERSION, syncReplySchema, type SyncReply, type SyncRequest } from '../../../domain/sync/protocol';
import { selectPushBatch } from '../../../domain/sync/queuePartition';
import type { CallFunction } from '../callFunction';

export interface SyncTarget {
  getCursor(): number;
  getWaitingOperations(): readonly PendingOp[];
  /** Merges the reply's records, and parks its refused operations. */
  acceptReply(reply: SyncReply): void;
  /** Stores the records and the cursor, and only then removes the acknowledged operations. */
  completePull(acknowledgedIds: ReadonlySet<string>): Promise<void>;
}

/** Pushes and pulls until no operation is waiting and the cursor is current. Rejects on the first failed call. */
export async function runSync(target: SyncTarget, callFunction: CallFunction): Promise<void> {
  // An acknowledged operation stays in the view until the pull's last page, which may be the one with its record.
  let acknowledgedIds = new Set<string>();
  for (;;) {
    const ops = selectPushBatch(
      target.getWaitingOperations().filter((operation) => !acknowledgedIds.has(operation.id)),
    );
    const request: SyncRequest = { protocol: PROTOCOL_VERSION, cursor: target.getCursor(), ops };
    const reply = syncReplySchema.parse(await callFunction('sync', request));
    if (reply.results.length !== ops.length) {
      throw new Error(`Expected ${ops.length} results in the sync reply, received ${reply.results.length}`);
    }
    target.acceptReply(reply);
    for (const result of reply.results) {
      if (result.outcome === 'applied') acknowledgedIds.add(result.id);
    }
    if (reply.hasMore) continue;

    await target.completePull(acknowledgedIds);
    acknowledgedIds = new Set();
    if (target.getWaitingOperations().length === 0) return;
  }
}
