import { createContext, use, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import type { SessionState } from '../services/auth/sessionStore';
import { useServices } from './ServicesContext';

/** Checking `status === 'signedIn'` narrows `uid` and `email` to strings. */
type Session = SessionState & { readonly signOut: () => Promise<void> };

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  readonly children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps): ReactElement {
  const { auth } = useServices();
  const state = useSyncExternalStore(auth.subscribeToSession, auth.getSession);
  return <SessionContext value={{ ...state, signOut: auth.signOut }}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}
