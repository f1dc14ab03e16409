import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { SyncReply } from '../../../domain/sync/protocol';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createAccountCallable } from '../account/accountCallable';
import type { AccountDependencies } from '../account/accountDependencies';
import type { Callable } from '../callable';
import { settleDueAccounts } from '../settle/settleDueAccounts';
import { handleSync } from './handleSync';

const SETTLE_TIMEOUT_SECONDS = 1800;
const SETTLE_TIME_BUDGET_MS = 25 * MINUTE_MS;

export interface SyncFunctions {
  readonly sync: Callable<SyncReply>;
  readonly settle: ScheduleFunction;
}

export function createSyncFunctions(dependencies: AccountDependencies): SyncFunctions {
  return {
    sync: createAccountCallable(dependencies, handleSync, { memory: '1GiB' }),
    settle: onSchedule(
      {
        schedule: 'every 60 minutes',
        timeoutSeconds: SETTLE_TIMEOUT_SECONDS,
        memory: '1GiB',
        secrets: dependencies.receiptVerifier?.secrets ?? [],
      },
      () => settleDueAccounts(dependencies, SETTLE_TIME_BUDGET_MS),
    ),
  };
}
