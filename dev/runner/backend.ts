import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { DEV_FUNCTIONS_DIRECTORY, startEmulators } from './emulators';
import { RunnerError } from './RunnerError';
import { CACHE_DIRECTORY, getLocalUrl, getPortOffset } from './settings';
import { getPackageBinary, type Supervisor } from './Supervisor';
import { waitForServer } from './waitForServer';

/** The directory of one backend's logs and generated files. */
export function getRunDirectory(ports: Ports): string {
  return path.join(CACHE_DIRECTORY, `backend-${getPortOffset(ports)}`);
}

async function watchFunctions(supervisor: Supervisor): Promise<void> {
  const context = await createBuildContext({
    entryPoints: [path.join(DEV_FUNCTIONS_DIRECTORY, 'index.ts')],
    outdir: path.join(DEV_FUNCTIONS_DIRECTORY, 'lib'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
  });
  supervisor.addCleanup(() => context.dispose());
  await context.rebuild().catch(() => {
    throw new RunnerError('The functions did not compile.');
  });
  await context.watch();
}

function startInbox(supervisor: Supervisor, ports: Ports): void {
  const mailDirectory = path.join(getRunDirectory(ports), 'mail');
  rmSync(mailDirectory, { recursive: true, force: true });
  supervisor.startServer('maildev', {
    command: getPackageBinary('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${ports.smtp}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${ports.inbox}`,
      `--mail-directory=${mailDirectory}`,
    ],
    logPath: path.join(getRunDirectory(ports), 'maildev.log'),
  });
}

/** Starts the emulators and the inbox, and resolves once they answer. Functions are rebuilt when their source changes. */
export async function startBackend(supervisor: Supervisor, ports: Ports, dataDirectory?: string): Promise<void> {
  const runDirectory = getRunDirectory(ports);
  mkdirSync(runDirectory, { recursive: true });
  await watchFunctions(supervisor);
  startInbox(supervisor, ports);
  await startEmulators(supervisor, { ports, runDirectory, dataDirectory });
  await waitForServer(supervisor, getLocalUrl(ports.inbox));
}
