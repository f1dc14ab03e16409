import type { ActionCodeSettings, Auth } from 'firebase/auth';

import { CallError } from '../../../domain/errorReasons';
import { userStatusReplySchema } from '../../../domain/account/signIn';
import type { CallFunction } from '../callFunction';
import { runWithCallTimeout } from '../callTimeout';
import { createCallFunction, MissingCredentialError } from '../createCallFunction';
import type { FirebaseClients } from '../firebase';
import type { AuthService } from './authService';
import { createSignInMethods } from './createSignInMethods';
import { createSessionStore, SIGNED_OUT, type SessionStorage, type StoredSession } from './sessionStore';

interface SessionServices {
  readonly auth: AuthService;
  readonly callFunction: CallFunction;
}

async function readFirebaseSession(auth: Auth): Promise<StoredSession> {
  await auth.authStateReady();
  const user = auth.currentUser;
  return user?.email ? { status: 'signedIn', uid: user.uid, email: user.email } : SIGNED_OUT;
}

/** Builds the auth service, and a transport bound to its session. Free of React Native imports. */
export function createSessionServices(
  { auth, functions }: FirebaseClients,
  storage: SessionStorage,
  linkSettings: ActionCodeSettings,
): SessionServices {
  const sessionStore = createSessionStore(storage, () => readFirebaseSession(auth));
  const sendCall = createCallFunction(auth, functions, () => sessionStore.getState().uid);
  let deletedUid: string | null = null;

  /** Only the server's answer ends a session. Without one this rejects, and the user stays signed in. */
  async function diagnoseMissingCredential(uid: string, email: string): Promise<CallError> {
    const reply = userStatusReplySchema.safeParse(await sendCall('getUserStatus', { uid }));
    if (!reply.success) return new CallError('unreachable', 'getUserStatus returned a malformed reply');
    // The session stays open, so that the sync layer can wipe the account's data before it signs out.
    if (reply.data.isDeleted) return new CallError('accountDeleted');
    if (sessionStore.getState().uid === uid) {
      await sessionStore.setState({ ...SIGNED_OUT, email, cause: 'credentialLost' });
    }
    return new CallError('unauthenticated');
  }

  const callFunction: CallFunction = (name, request) =>
    runWithCallTimeout(async () => {
      await sessionStore.loaded;
      const session = sessionStore.getState();
      try {
        const reply = await sendCall(name, request);
        if (name === 'deleteAccount') deletedUid = session.uid;
        return reply;
      } catch (error) {
        if (session.status !== 'signedIn') throw error;
        const diagnosis =
          error instanceof MissingCredentialError ? await diagnoseMissingCredential(session.uid, session.email) : error;
        if (diagnosis instanceof CallError && diagnosis.reason === 'accountDeleted') deletedUid = session.uid;
        throw diagnosis;
      }
    });

  // Not awaited: Firebase queues it behind its start-up request. If the app is killed first, the next start repeats it.
  function discardCredential(): void {
    auth.signOut().catch(() => undefined);
  }

  async function signOut(): Promise<void> {
    const wasDeleted = deletedUid !== null && deletedUid === sessionStore.getState().uid;
    discardCredential();
    await sessionStore.setState(wasDeleted ? { ...SIGNED_OUT, cause: 'accountDeleted' } : SIGNED_OUT);
  }

  void sessionStore.loaded.then(() => {
    if (sessionStore.getState().status === 'signedOut') discardCredential();
  });

  return {
    callFunction,
    auth: {
      ...createSignInMethods(auth, callFunction, sessionStore, linkSettings),
      getSession: sessionStore.getState,
      subscribeToSession: sessionStore.subscribe,
      signOut,
    },
  };
}
