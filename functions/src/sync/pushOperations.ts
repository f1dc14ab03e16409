import { autoFinishGames, isLiveGame } from '../../../domain/games/gameStatus';
import { MAX_DOCUMENTS_PER_ACCOUNT } from '../../../domain/limits';
import { canAddPlayer } from '../../../domain/account/plans';
import { isActiveRecord, isTombstone } from '../../../domain/records';
import { parseCreatedActions } from '../../../domain/sync/applyActionOperation';
import { applyOperation } from '../../../domain/sync/applyOperation';
import { getDependencyIds, type PendingOp, type RefusalReason } from '../../../domain/sync/operations';
import type { OperationResult } from '../../../domain/sync/protocol';
import { getReferencedIds } from '../../../domain/sync/references';
import type { AccountDependencies } from '../account/accountDependencies';
import { runAccountTransaction, type AccountTransaction, type CommitResult } from '../account/accountTransaction';
import type { Caller } from '../callable';
import { unlinkDeletedRecords } from '../settle/cascade';
import type { PushItem } from './parseSyncRequest';

/** Applies `operation` within the account's limits. Returns the reason for a refusal, or null. */
function applyWithinLimits(transaction: AccountTransaction, operation: PendingOp, now: number): RefusalReason | null {
  const result = applyOperation(operation, transaction.getRecord);
  if (result.outcome === 'refused') return result.reason;
  if (result.outcome === 'unchanged') return null;

  const { account } = transaction;
  const { record } = result;
  const previous = transaction.getRecord(record.id);
  if (!previous && account.recordCount >= MAX_DOCUMENTS_PER_ACCOUNT) {
    // No create can succeed at the limit, so the delete of an unknown id is final without a tombstone.
    return isTombstone(record) ? null : 'tooLarge';
  }
  if (!previous && isActiveRecord(record, 'player') && !canAddPlayer(account.plan, account.playerCount))
    return 'playerLimit';

  transaction.putRecord(record);
  if (isActiveRecord(previous, 'player') && isTombstone(record)) {
    transaction.updateAccount({ cascadingPlayerIds: [...account.cascadingPlayerIds, record.id], dueAt: now });
  }
  return null;
}

function applyItems(transaction: AccountTransaction, items: readonly PushItem[], now: number): OperationResult[] {
  const refusedRecordIds = new Set<string>();
  return items.map(({ id, operation }): OperationResult => {
    if (!operation) return { id, outcome: 'refused', reason: 'invalid' };
    const isBlocked = getDependencyIds(operation).some((dependencyId) => refusedRecordIds.has(dependencyId));
    const reason = isBlocked ? 'missingParent' : applyWithinLimits(transaction, operation, now);
    if (reason === null) return { id, outcome: 'applied' };
    if (operation.op === 'create') refusedRecordIds.add(operation.payload.id);
    for (const action of parseCreatedActions(operation) ?? []) refusedRecordIds.add(action.id);
    return { id, outcome: 'refused', reason };
  });
}

/** Keeps one live game per player by auto-finishing the earlier ones. */
async function finishSupersededGames(transaction: AccountTransaction, now: number): Promise<void> {
  const changedLiveGames = transaction.getChangedRecords().filter(isLiveGame);
  if (changedLiveGames.length === 0) return;
  // A stored live game implies a `dueAt`.
  const storedGames = transaction.account.dueAt === null ? [] : await transaction.findRecords('status', ['live']);
  const liveGames = new Set([...changedLiveGames, ...storedGames.filter(isLiveGame)]);
  for (const game of autoFinishGames([...liveGames], now)) transaction.putRecord(game);
}

function canStartGame({ entity, op, payload }: PendingOp): boolean {
  return entity === 'game' && (op === 'create' || payload.status === 'live');
}

/** Applies a batch in `clientSeq` order, in one transaction. */
export function pushOperations(
  dependencies: AccountDependencies,
  caller: Caller,
  items: readonly PushItem[],
): Promise<CommitResult<OperationResult[]>> {
  const sortedItems = items.toSorted(
    (left, right) => (left.operation?.clientSeq ?? 0) - (right.operation?.clientSeq ?? 0),
  );
  const operations = items.flatMap((item) => item.operation ?? []);
  const recordIds = [...new Set(operations.flatMap(getReferencedIds))];
  return runAccountTransaction(dependencies, caller, recordIds, async (transaction) => {
    const now = dependencies.getTime();
    const results = applyItems(transaction, sortedItems, now);
    await unlinkDeletedRecords(transaction);
    if (operations.some(canStartGame)) await finishSupersededGames(transaction, now);
    return results;
  });
}
