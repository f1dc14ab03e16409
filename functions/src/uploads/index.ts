import type { AccountReply } from '../../../domain/sync/protocol';
import type { AccountDependencies } from '../account/accountDependencies';
import { createAuthenticatedCallable, type Callable } from '../callable';
import { handleFinishUpload, handleStartUpload } from './uploadHandlers';

export interface UploadFunctions {
  readonly startUpload: Callable<AccountReply>;
  readonly finishUpload: Callable<AccountReply>;
}

export function createUploadFunctions(dependencies: AccountDependencies): UploadFunctions {
  return {
    startUpload: createAuthenticatedCallable((caller, data) => handleStartUpload(dependencies, caller, data)),
    finishUpload: createAuthenticatedCallable((caller, data) => handleFinishUpload(dependencies, caller, data)),
  };
}
