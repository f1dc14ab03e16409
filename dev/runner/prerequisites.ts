import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { RunnerError } from './RunnerError';

function findExecutable(names: readonly string[]): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function getChromiumPath(): string {
  const chromiumPath = process.env.CHROMIUM_PATH || findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath || !existsSync(chromiumPath)) {
    throw new RunnerError('Chromium was not found: put `chromium` on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Throws a one-sentence `RunnerError` for the first missing program or busy port. */
export async function checkPrerequisites(ports: Ports): Promise<void> {
  if (!findExecutable(['firebase'])) {
    throw new RunnerError('The Firebase CLI is not on PATH: install it with `npm install -g firebase-tools@14`.');
  }
  // macOS has a `java` stub on PATH even with no runtime installed, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new RunnerError('Java is not on PATH: install Java 17 or later, which the Firestore emulator needs.');
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new RunnerError(
        `Port ${port} (${name}) is in use: stop the program that holds it, or move every port by setting BOOTNOTES_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}
