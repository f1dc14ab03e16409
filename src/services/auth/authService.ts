import type { SessionState } from './sessionStore';

/** Every network method settles within `CALL_TIMEOUT_MS`. Pass a rejection to `getSignInErrorReason`. */
export interface AuthService {
  getSession(): SessionState;
  subscribeToSession(listener: () => void): () => void;
  requestCode(email: string, language: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  requestLink(email: string, language: string): Promise<void>;
  /** Whether `url` is a sign-in link that has been neither used nor dismissed since the app started. */
  isPendingLink(url: string): boolean;
  dismissLink(url: string): void;
  signInWithLink(email: string, url: string): Promise<void>;
  /** Ends the session at once, with or without a connection. It touches none of the account's stored data. */
  signOut(): Promise<void>;
}
