import type { OperationResult, SyncReply } from '../../../domain/sync/protocol';
import type { AccountDependencies } from '../account/accountDependencies';
import { assertNotDeleted, toAccount } from '../account/accountDocument';
import type { CommitResult } from '../account/accountTransaction';
import type { Caller } from '../callable';
import { settleAccount, settleStoredAccount } from '../settle/settleAccount';
import { parseSyncRequest, type PushItem } from './parseSyncRequest';
import { DEFAULT_PULL_LIMITS, pullRecords, restrictPullLimits, type PullLimits } from './pullRecords';
import { pushOperations } from './pushOperations';

/** A call with no operations opens no transaction, so an idle poll costs one document read. */
async function pushOrRead(
  dependencies: AccountDependencies,
  caller: Caller,
  items: readonly PushItem[],
): Promise<CommitResult<OperationResult[]>> {
  const account = items.length === 0 ? await dependencies.store.getAccount(caller.uid) : null;
  if (!account) return pushOperations(dependencies, caller, items);
  assertNotDeleted(account);
  return { value: [], account, changedRecords: [] };
}

export async function handleSync(
  dependencies: AccountDependencies,
  caller: Caller,
  data: unknown,
  maxPullLimits: PullLimits = DEFAULT_PULL_LIMITS,
): Promise<SyncReply> {
  const { cursor, pageBytes, items } = parseSyncRequest(data);
  const pullLimits = restrictPullLimits(maxPullLimits, pageBytes);
  // The player limit depends on the plan, so an expired plan is checked before a player is added.
  const hasNewPlayer = items.some(({ operation }) => operation?.entity === 'player' && operation.op === 'create');
  if (hasNewPlayer) await settleStoredAccount(dependencies, caller.uid);
  const push = await pushOrRead(dependencies, caller, items);
  const account = await settleAccount(dependencies, caller.uid, push.account);

  // When this push wrote every version that the device lacks, the reply needs no query.
  const isPushComplete =
    account.version === push.account.version && cursor === account.version - push.changedRecords.length;
  const page = isPushComplete
    ? { records: push.changedRecords, cursor: account.version }
    : await pullRecords(dependencies.store, caller.uid, cursor, account.version, pullLimits);

  return {
    results: push.value,
    records: [...page.records],
    cursor: page.cursor,
    hasMore: page.cursor < account.version || account.cascadingPlayerIds.length > 0,
    account: toAccount(account),
  };
}
