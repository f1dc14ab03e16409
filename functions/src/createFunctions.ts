import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions, type AccountFunctions } from './account';
import type { AccountDependencies } from './account/accountDependencies';
import { createFirestoreAccountStore } from './account/firestoreAccountStore';
import { createSignInFunctions, type SignInDependencies, type SignInFunctions } from './signIn';
import { createSyncFunctions, type SyncFunctions } from './sync';
import { createUploadFunctions, type UploadFunctions } from './uploads';

type FunctionDependencies = SignInDependencies & Pick<AccountDependencies, 'receiptVerifier'>;
export type Functions = SignInFunctions & SyncFunctions & UploadFunctions & AccountFunctions;

/** Builds every Cloud Function from the services that an entry point hands in. */
export function createFunctions(dependencies: FunctionDependencies): Functions {
  if (getApps().length === 0) initializeApp();
  const accountDependencies: AccountDependencies = {
    store: createFirestoreAccountStore(getFirestore()),
    getTime: Date.now,
    receiptVerifier: dependencies.receiptVerifier,
  };
  return {
    ...createSignInFunctions(dependencies),
    ...createSyncFunctions(accountDependencies),
    ...createUploadFunctions(accountDependencies),
    ...createAccountFunctions(accountDependencies),
  };
}
