import type { AccountReply } from '../../../domain/sync/protocol';
import { handleRedeemReceipt } from '../billing/handleRedeemReceipt';
import type { Callable } from '../callable';
import { createAccountCallable, withSettle } from './accountCallable';
import type { AccountDependencies } from './accountDependencies';
import { handleDeleteAccount } from './handleDeleteAccount';

export interface AccountFunctions {
  readonly redeemReceipt: Callable<AccountReply>;
  readonly deleteAccount: Callable<object>;
}

export function createAccountFunctions(dependencies: AccountDependencies): AccountFunctions {
  return {
    redeemReceipt: createAccountCallable(dependencies, withSettle(handleRedeemReceipt)),
    deleteAccount: createAccountCallable(dependencies, handleDeleteAccount),
  };
}
