import type { AccountReply } from '../../../domain/sync/protocol';
import { createAccountCallable, withSettle } from '../account/accountCallable';
import type { AccountDependencies } from '../account/accountDependencies';
import type { Callable } from '../callable';
import { handleFinishUpload, handleStartUpload } from './uploadHandlers';

export interface UploadFunctions {
  readonly startUpload: Callable<AccountReply>;
  readonly finishUpload: Callable<AccountReply>;
}

export function createUploadFunctions(dependencies: AccountDependencies): UploadFunctions {
  return {
    startUpload: createAccountCallable(dependencies, withSettle(handleStartUpload)),
    finishUpload: createAccountCallable(dependencies, withSettle(handleFinishUpload)),
  };
}
