import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreAccountStore } from './account/firestoreAccountStore';
import { createSignInFunctions, type SignInDependencies, type SignInFunctions } from './signIn';
import { createSyncFunctions, type SyncFunctions } from './sync';

export type FunctionDependencies = SignInDependencies;
export type Functions = SignInFunctions & SyncFunctions;

/** Builds every Cloud Function from the services that an entry point hands in. */
export function createFunctions(dependencies: FunctionDependencies): Functions {
  if (getApps().length === 0) initializeApp();
  const accountDependencies = { store: createFirestoreAccountStore(getFirestore()), getTime: Date.now };
  return { ...createSignInFunctions(dependencies), ...createSyncFunctions(accountDependencies) };
}
