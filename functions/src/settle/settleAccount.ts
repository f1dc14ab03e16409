import type { AccountDependencies } from '../account/accountDependencies';
import { isSettleDue, type AccountDocument } from '../account/accountDocument';
import { runAccountTransaction } from '../account/accountTransaction';
import { cascadePlayerChunk } from './cascade';
import { applyTimeouts } from './timeouts';

/** Bounds the time that one call spends on a cascade; `dueAt` stays in the past until it is complete. */
const MAX_STEPS_PER_CALL = 5;

async function runSettleStep(
  dependencies: AccountDependencies,
  uid: string,
  account: AccountDocument,
): Promise<AccountDocument> {
  const playerIds = account.cascadingPlayerIds.slice(0, 1);
  const result = await runAccountTransaction(
    dependencies,
    { uid, email: account.email },
    playerIds,
    async (transaction) => {
      const now = dependencies.getTime();
      for (const playerId of playerIds) await cascadePlayerChunk(transaction, playerId);
      const nextTimeoutAt = await applyTimeouts(transaction, now);
      transaction.updateAccount({ dueAt: transaction.account.cascadingPlayerIds.length > 0 ? now : nextTimeoutAt });
    },
  );
  return result.account;
}

/** Performs the work that is due for an account, and returns its document afterwards. Idempotent. */
export async function settleAccount(
  dependencies: AccountDependencies,
  uid: string,
  account: AccountDocument,
): Promise<AccountDocument> {
  let settledAccount = account;
  for (let step = 0; step < MAX_STEPS_PER_CALL && isSettleDue(settledAccount, dependencies.getTime()); step += 1) {
    settledAccount = await runSettleStep(dependencies, uid, settledAccount);
  }
  return settledAccount;
}
