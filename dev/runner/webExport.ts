import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { RunnerError } from './RunnerError';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT } from './settings';
import { getPackageBinary, type Supervisor } from './Supervisor';

const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the dev entry for the web, minified as a release is. */
export async function buildWebExport(supervisor: Supervisor): Promise<void> {
  const isBuilt = await supervisor.runProcess({
    command: getPackageBinary('expo'),
    args: ['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY],
    // From the root, `expo export dev` silently builds the production entry.
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
  if (!isBuilt) throw new RunnerError('The web export failed.');
}

export async function serveWebExport(supervisor: Supervisor, ports: Ports): Promise<void> {
  // `dev` reads the directory on each request, so a new export needs no restart.
  const server = createServer(sirv(WEB_EXPORT_DIRECTORY, { dev: true, etag: true, single: true }));
  supervisor.addCleanup(() => server.close().closeAllConnections());
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
