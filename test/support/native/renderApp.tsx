import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { sendChanges } from '../../../dev/client/nodeReplica';
import type { Plan } from '../../../domain/account/plans';
import type { Change } from '../../../domain/sync/changes';
import type { AppServices } from '../../../src/services/appServices';
import type { AuthService } from '../../../src/services/auth/authService';
import { createMemoryServer, type MemoryServer } from '../memory/memoryServer';

interface RenderAppOptions {
  /** What the account already holds on the server. */
  changes?: readonly Change[];
  plan?: Plan;
  /** A link path, such as `games/game/ID`. */
  path?: string;
  services?: Partial<AppServices>;
}

function createSignedInAuth(uid: string, email: string) {
  const session = { status: 'signedIn', uid, email };
  const auth = {
    getSession: () => session,
    subscribeToSession: () => () => undefined,
    claimLink: () => false,
    signOut: jest.fn(),
  };
  return auth as unknown as AuthService;
}

async function startApp(server: MemoryServer, { path = '', services }: RenderAppOptions) {
  // Sync, uploads and imports update state on real timers, outside any step that `act` could wrap.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`bootnotes://${path}`);
  const auth = createSignedInAuth(server.uid, server.caller.email);
  render(<App services={{ auth, callFunction: server.callFunction, ...services }} />);
  await screen.findAllByRole('heading');
}

/** Renders the whole app under a native Jest preset, signed in to the real handlers on an in-memory store. */
export async function renderApp({ changes = [], plan, ...options }: RenderAppOptions = {}) {
  const server = createMemoryServer({ plan, uid: randomUUID() });
  await sendChanges(server, changes);
  await startApp(server, options);
  return server;
}

/** Starts the app again on the same device storage. */
export async function restartApp(server: MemoryServer, options: Pick<RenderAppOptions, 'path' | 'services'>) {
  screen.unmount();
  await startApp(server, options);
}
