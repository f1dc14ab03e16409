import type { CallableOptions } from 'firebase-functions/https';
import { getCallErrorReason } from '../../../domain/errorReasons';
import { createAuthenticatedCallable, type Callable, type Caller } from '../callable';
import { resumePurge, settleStoredAccount } from '../settle/settleAccount';
import type { AccountDependencies } from './accountDependencies';

type AccountHandler<Reply> = (dependencies: AccountDependencies, caller: Caller, data: unknown) => Promise<Reply>;

/** Performs the account's due work first, so that `handler` sees the current plan and usage. */
export function withSettle<Reply>(handler: AccountHandler<Reply>): AccountHandler<Reply> {
  return async (dependencies, caller, data) => {
    await settleStoredAccount(dependencies, caller.uid);
    return handler(dependencies, caller, data);
  };
}

/** A callable on the caller's account. A call that meets the deletion marker continues the purge, and is refused. */
export function createAccountCallable<Reply>(
  dependencies: AccountDependencies,
  handler: AccountHandler<Reply>,
  options: CallableOptions = {},
): Callable<Reply> {
  return createAuthenticatedCallable(
    async (caller, data) => {
      try {
        return await handler(dependencies, caller, data);
      } catch (error) {
        if (getCallErrorReason(error) === 'accountDeleted') await resumePurge(dependencies, caller.uid);
        throw error;
      }
    },
    { secrets: dependencies.receiptVerifier?.secrets ?? [], ...options },
  );
}
