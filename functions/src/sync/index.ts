import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { SyncReply } from '../../../domain/sync/protocol';
import { MINUTE_MS } from '../../../domain/time';
import type { AccountDependencies } from '../account/accountDependencies';
import { createAuthenticatedCallable, type Callable } from '../callable';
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
    sync: createAuthenticatedCallable((caller, data) => handleSync(dependencies, caller, data), { memory: '1GiB' }),
    settle: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: SETTLE_TIMEOUT_SECONDS, memory: '1GiB' }, () =>
      settleDueAccounts(dependencies, SETTLE_TIME_BUDGET_MS),
    ),
  };
}
