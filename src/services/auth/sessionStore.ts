import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

export const SESSION_STORAGE_KEY = 'bootnotes:session:v1';

const storedSessionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('signedIn'), uid: z.string().min(1), email: z.string() }),
  z.object({
    status: z.literal('signedOut'),
    uid: z.null(),
    /** The address to offer on the sign-in form. */
    email: z.string().nullable(),
    /** Why the session ended, when the user did not end it. */
    cause: z.enum(['credentialLost', 'accountDeleted']).optional(),
    /** The address that this device last requested a sign-in link for. */
    linkEmail: z.string().optional(),
  }),
]);

export type StoredSession = Readonly<z.infer<typeof storedSessionSchema>>;
export type SessionState = StoredSession | { readonly status: 'loading'; readonly uid: null; readonly email: null };

export const SIGNED_OUT = { status: 'signedOut', uid: null, email: null } as const;

export interface SessionStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SessionStore {
  /** Resolves once the state has left `loading`. */
  readonly loaded: Promise<void>;
  getState(): SessionState;
  setState(session: StoredSession): Promise<void>;
  subscribe(listener: () => void): () => void;
}

async function readStoredSession(storage: SessionStorage): Promise<StoredSession | null> {
  try {
    return storedSessionSchema.parse(JSON.parse((await storage.getItem(SESSION_STORAGE_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

/**
 * The app's own record of who is signed in. Firebase Auth goes to the network before it reports a user, which can
 * take a minute on a weak signal, so `recoverSession` consults it only when this record is absent or damaged.
 */
export function createSessionStore(
  storage: SessionStorage,
  recoverSession: () => Promise<StoredSession>,
): SessionStore {
  const store = createStore<SessionState>(() => ({ status: 'loading', uid: null, email: null }));

  function publishState(session: StoredSession): void {
    // Replaces the state, so that no optional field of the previous session remains.
    store.setState(session, true);
  }

  async function setState(session: StoredSession): Promise<void> {
    publishState(session);
    // Full storage must not block a sign-in or sign-out. A stale record is corrected by the first call that it fails.
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)).catch(() => undefined);
  }

  async function loadState(): Promise<void> {
    const storedSession = await readStoredSession(storage);
    if (storedSession) publishState(storedSession);
    else await setState(await recoverSession());
  }

  return { loaded: loadState(), getState: store.getState, setState, subscribe: store.subscribe };
}
