import { getApps, initializeApp } from 'firebase-admin/app';

import { createSignInFunctions, type SignInDependencies, type SignInFunctions } from './signIn';

export type FunctionDependencies = SignInDependencies;
export type Functions = SignInFunctions;

/** Builds every Cloud Function from the services that an entry point hands in. */
export function createFunctions(dependencies: FunctionDependencies): Functions {
  if (getApps().length === 0) initializeApp();
  return { ...createSignInFunctions(dependencies) };
}
