import type { SessionState } from './sessionStore';

/** Every network method settles within `CALL_TIMEOUT_MS`. Pass a rejection to `getSignInErrorReason`. */
export interface AuthService {
  getSession(): SessionState;
  subscribeToSession(listener: () => void): () => void;
  requestCode(email: string, language: string): Promise<void>;
  /** Whether this device requested a code for `email` within the last minute. */
  hasRecentCode(email: string): boolean;
  signInWithCode(email: string, code: string): Promise<void>;
  requestLink(email: string, language: string): Promise<void>;
  /** True for a sign-in link, the first time that it is passed: a phone keeps reporting the last URL that opened the app. */
  claimLink(url: string): boolean;
  signInWithLink(email: string, url: string): Promise<void>;
  /** Ends the session at once, with or without a connection. It touches none of the account's stored data. */
  signOut(): Promise<void>;
}
