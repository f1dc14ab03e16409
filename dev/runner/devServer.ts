import path from 'node:path';
import type { Ports } from '../ports';
import { getRunDirectory } from './backend';
import { RunnerError } from './RunnerError';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT, getLocalUrl } from './settings';
import { getPackageBinary, type Supervisor } from './Supervisor';
import { waitForServer } from './waitForServer';

/** Requests the scripts of the app's page, so that Metro has compiled them before the address is printed. */
async function compileWebBundle({ signal }: Supervisor, appUrl: string, logPath: string): Promise<void> {
  const html = await (await fetch(appUrl, { signal })).text();
  for (const [scriptPath] of html.matchAll(/(?<=<script src=")[^"]+/g)) {
    const response = await fetch(new URL(scriptPath, appUrl), { signal });
    await response.arrayBuffer();
    if (!response.ok) throw new RunnerError(`The app did not compile: see ${logPath}.`);
  }
}

/** Starts Metro on the dev entry, and resolves once it serves the web bundle. */
export async function startDevServer(supervisor: Supervisor, ports: Ports): Promise<void> {
  const logPath = path.join(getRunDirectory(ports), 'metro.log');
  supervisor.startServer('Metro', {
    command: getPackageBinary('expo'),
    args: ['start', '--localhost', '--port', String(ports.app)],
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      // `CI` turns off Metro's file watching.
      CI: undefined,
      // A lazy bundle's URL cannot address a file outside dev/, so `import()` of anything in src/ would fail.
      EXPO_NO_METRO_LAZY: '1',
      // The root tsconfig.json covers dev/.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // `--localhost` binds the name's first address, which on some systems is ::1.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
    logPath,
  });
  await waitForServer(supervisor, getLocalUrl(ports.app));
  await compileWebBundle(supervisor, getLocalUrl(ports.app), logPath);
}
