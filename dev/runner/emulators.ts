import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getCallableUrl } from '../client/callables';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../ports';
import { DEV_DIRECTORY, getEmulatorEnvironment, getLocalUrl, ROOT_DIRECTORY } from './settings';
import type { Supervisor } from './Supervisor';
import { waitForServer } from './waitForServer';

export const DEV_FUNCTIONS_DIRECTORY = path.join(DEV_DIRECTORY, 'functions');

const WARMED_CALLABLES = ['requestSignInCode', 'verifySignInCode', 'sync'] as const;

interface EmulatorOptions {
  readonly ports: Ports;
  /** Receives the generated firebase.json and the logs. */
  readonly runDirectory: string;
  /** Imported at start and exported at exit. Without it, the emulators start empty and save nothing. */
  readonly dataDirectory?: string;
}

// The CLI takes ports only from firebase.json, so each backend gets a generated one.
function createFirebaseConfig({ ports, runDirectory }: EmulatorOptions): object {
  const host = LOOPBACK_HOST;
  return {
    functions: { source: path.relative(runDirectory, DEV_FUNCTIONS_DIRECTORY), runtime: 'nodejs22' },
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

/** Gives the CLI its own temp directory (for its hub locator file) and config store, and keeps it off the network. */
function createCliEnvironment(supervisor: Supervisor): Record<string, string> {
  // Not under the project: the CLI puts Unix sockets here, whose paths are limited to about 100 bytes.
  const directory = mkdtempSync(path.join(tmpdir(), 'bootnotes-'));
  supervisor.addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  mkdirSync(path.join(directory, 'configstore'));
  // A fresh `motd.fetched` stops the CLI from fetching its message of the day.
  const configStore = JSON.stringify({ motd: { fetched: Date.now() } });
  writeFileSync(path.join(directory, 'configstore/firebase-tools.json'), configStore);
  return {
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/**
 * Returns the CLI arguments that import `dataDirectory` and export at exit. An export made while the emulators are still
 * starting lacks the data not yet imported, so it goes to a staging directory and is kept only if `isReady()`.
 */
function configurePersistence(supervisor: Supervisor, dataDirectory: string, isReady: () => boolean): string[] {
  const stagingDirectory = `${dataDirectory}-staging`;
  mkdirSync(dataDirectory, { recursive: true });
  rmSync(stagingDirectory, { recursive: true, force: true });
  supervisor.addCleanup(() => {
    if (!isReady() || !existsSync(path.join(stagingDirectory, 'firebase-export-metadata.json'))) return;
    rmSync(dataDirectory, { recursive: true, force: true });
    renameSync(stagingDirectory, dataDirectory);
  });
  return ['--import', dataDirectory, '--export-on-exit', stagingDirectory];
}

/** Starts the Auth, Firestore and Functions emulators, and resolves once they answer. */
export async function startEmulators(supervisor: Supervisor, options: EmulatorOptions): Promise<void> {
  const { ports, runDirectory, dataDirectory } = options;
  let isReady = false;
  writeFileSync(path.join(runDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(options), null, 2));
  const persistenceArgs = dataDirectory ? configurePersistence(supervisor, dataDirectory, () => isReady) : [];
  // The CLI detaches the Firestore emulator's JVM, which therefore survives a crash of the CLI.
  supervisor.addCleanup(() => fetch(`${getLocalUrl(ports.firestore)}/shutdown`, { method: 'POST' }).catch(() => null));
  supervisor.startServer('The Firebase CLI', {
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, ...persistenceArgs],
    cwd: runDirectory,
    env: { ...getEmulatorEnvironment(ports), ...createCliEnvironment(supervisor) },
    logPath: path.join(runDirectory, 'emulators.log'),
  });

  await Promise.all([
    waitForServer(supervisor, getLocalUrl(ports.auth)),
    waitForServer(supervisor, getLocalUrl(ports.firestore)),
    // A CORS preflight starts a function's worker process without running its handler.
    ...WARMED_CALLABLES.map((name) => waitForServer(supervisor, getCallableUrl(ports, name), 'OPTIONS')),
  ]);
  isReady = true;
}
