import { error as logError } from 'firebase-functions/logger';
import type { AccountDependencies } from '../account/accountDependencies';
import { settleStoredAccount } from './settleAccount';

const CONCURRENT_ACCOUNT_COUNT = 50;

/** Settles due accounts until none is left or `timeBudgetMs` has elapsed. One account's failure stops no other. */
export async function settleDueAccounts(dependencies: AccountDependencies, timeBudgetMs: number): Promise<void> {
  const { store, getTime } = dependencies;
  const deadline = getTime() + timeBudgetMs;
  const failedUids = new Set<string>();

  async function settleUid(uid: string): Promise<void> {
    try {
      await settleStoredAccount(dependencies, uid);
    } catch (error) {
      failedUids.add(uid);
      logError(`settleAccount failed for uid=${uid}`, error);
    }
  }

  while (getTime() < deadline) {
    const dueUids = await store.listDueUids(getTime(), CONCURRENT_ACCOUNT_COUNT + failedUids.size);
    const uids = dueUids.filter((uid) => !failedUids.has(uid));
    if (uids.length === 0) return;
    await Promise.all(uids.map(settleUid));
  }
}
