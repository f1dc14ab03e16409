import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import type { AppSettings } from '../config/settings';
import { authPersistence } from './auth/persistence';

export interface FirebaseClients {
  readonly auth: Auth;
  readonly functions: Functions;
}

export function initializeFirebase({ apiKey, projectId, appId }: AppSettings): FirebaseClients {
  const app = initializeApp({ apiKey, projectId, appId });
  return { auth: initializeAuth(app, { persistence: authPersistence }), functions: getFunctions(app) };
}
