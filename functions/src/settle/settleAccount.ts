import { error as logError } from 'firebase-functions/logger';
import type { AccountDependencies } from '../account/accountDependencies';
import { isSettleDue, type AccountDocument } from '../account/accountDocument';
import { runAccountTransaction } from '../account/accountTransaction';
import { cascadePlayerChunk } from './cascade';
import { checkExpiredPlan, isSamePlanPeriod } from './planExpiry';
import { purgeAccount } from './purgeAccount';
import { applyTimeouts } from './timeouts';

/** Bounds the time that one call spends on a cascade; `dueAt` stays in the past until it is complete. */
const MAX_STEPS_PER_CALL = 5;

async function runSettleStep(
  dependencies: AccountDependencies,
  uid: string,
  account: AccountDocument,
): Promise<AccountDocument> {
  const planFields = await checkExpiredPlan(dependencies, account);
  const playerIds = account.cascadingPlayerIds.slice(0, 1);
  const result = await runAccountTransaction(
    dependencies,
    { uid, email: account.email },
    playerIds,
    async (transaction) => {
      const now = dependencies.getTime();
      if (planFields && isSamePlanPeriod(account, transaction.account)) transaction.updateAccount(planFields);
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
  if (account.deletedAt !== null) {
    if (isSettleDue(account, dependencies.getTime())) await purgeAccount(dependencies, uid, account);
    return account;
  }

  let settledAccount = account;
  for (let step = 0; step < MAX_STEPS_PER_CALL && isSettleDue(settledAccount, dependencies.getTime()); step += 1) {
    settledAccount = await runSettleStep(dependencies, uid, settledAccount);
  }
  return settledAccount;
}

export async function settleStoredAccount(dependencies: AccountDependencies, uid: string): Promise<void> {
  const account = await dependencies.store.getAccount(uid);
  if (account) await settleAccount(dependencies, uid, account);
}

/** Continues the purge of a deleted account. After a failure the marker stays due, so this never rejects. */
export function resumePurge(dependencies: AccountDependencies, uid: string): Promise<void> {
  return settleStoredAccount(dependencies, uid).catch((error) => logError(`The purge failed for uid=${uid}`, error));
}
