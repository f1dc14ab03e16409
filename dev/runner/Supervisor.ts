import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { RunnerError } from './RunnerError';
import { ROOT_DIRECTORY } from './settings';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const STOP_TIMEOUT_MS = 60_000;
const LOG_TAIL_LINE_COUNT = 15;

export interface ProcessOptions {
  readonly command: string;
  readonly args: readonly string[];
  readonly cwd?: string;
  readonly env?: Record<string, string | undefined>;
  /** Receives stdout and stderr. Without it, they go to the terminal. */
  readonly logPath?: string;
}

export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

function formatLogTail(logPath: string): string {
  const lines = readFileSync(logPath, 'utf8').trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT);
  return ` The end of ${path.relative(ROOT_DIRECTORY, logPath)}:\n${lines.join('\n')}`;
}

function killProcessGroup(pid: number): void {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch {
    // The group has no process left.
  }
}

async function stopProcess(child: ChildProcess, exit: Promise<unknown>): Promise<void> {
  // Exactly one SIGINT: a second makes the Firebase CLI skip its export and leave Java running.
  child.kill('SIGINT');
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await exit;
  clearTimeout(timer);
}

/** Owns the processes and servers of one command, and stops them in reverse order. */
export class Supervisor {
  private readonly controller = new AbortController();
  private readonly cleanups: (() => unknown)[] = [];

  /** Aborts on a stop signal, when a server exits, and when the command ends. */
  readonly signal = this.controller.signal;

  abort(reason?: Error): void {
    this.controller.abort(reason);
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.unshift(cleanup);
  }

  /** Runs a process to its end, and resolves to whether it succeeded. */
  runProcess(options: ProcessOptions): Promise<boolean> {
    return Promise.race([this.spawnProcess(options), this.waitForAbort()]);
  }

  /** Starts a process that must outlive the command: its exit aborts the command. */
  startServer(name: string, options: ProcessOptions): void {
    void this.spawnProcess(options).then(() => {
      const logTail = options.logPath ? formatLogTail(options.logPath) : '';
      this.abort(new RunnerError(`${name} exited unexpectedly.${logTail}`));
    });
  }

  waitForAbort(): Promise<never> {
    return new Promise((_resolve, reject) => {
      this.signal.throwIfAborted();
      this.signal.addEventListener('abort', () => reject(this.signal.reason));
    });
  }

  async stop(): Promise<void> {
    this.abort();
    for (const cleanup of this.cleanups.splice(0)) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
  }

  private spawnProcess({ command, args, cwd = ROOT_DIRECTORY, env, logPath }: ProcessOptions): Promise<boolean> {
    this.signal.throwIfAborted();
    if (logPath) mkdirSync(path.dirname(logPath), { recursive: true });
    const output = logPath ? openSync(logPath, 'w') : 'inherit';
    // A separate process group keeps the terminal's Ctrl-C from reaching the child before `stop` does.
    const child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', output, output],
      detached: true,
    });
    if (output !== 'inherit') closeSync(output);
    const exit = new Promise<boolean>((resolve) => {
      child.once('error', (error) => {
        this.abort(new RunnerError(`Could not run ${command}: ${error.message}.`));
        resolve(false);
      });
      child.once('exit', (exitCode) => {
        if (child.pid) killProcessGroup(child.pid);
        resolve(exitCode === 0);
      });
    });
    this.addCleanup(() => stopProcess(child, exit));
    return exit;
  }
}

class InterruptError extends Error {}

/** Keeps a command's servers running until a stop signal, which is their normal end. */
export async function waitForInterrupt(supervisor: Supervisor): Promise<void> {
  await supervisor.waitForAbort().catch((error: unknown) => {
    if (!(error instanceof InterruptError)) throw error;
  });
}

/** The entry point of every runner command: reports a failure, sets the exit code and leaves nothing running. */
export async function runCommand(command: (supervisor: Supervisor) => Promise<void>): Promise<void> {
  const supervisor = new Supervisor();
  for (const signal of STOP_SIGNALS) process.on(signal, () => supervisor.abort(new InterruptError(signal)));
  // A closed terminal or pipe fails every write, which must not crash the shutdown.
  for (const stream of [process.stdout, process.stderr])
    stream.on('error', () => supervisor.abort(new InterruptError()));
  try {
    await command(supervisor);
  } catch (error) {
    const cause: unknown = supervisor.signal.aborted ? supervisor.signal.reason : error;
    if (!(cause instanceof InterruptError)) console.error(cause instanceof RunnerError ? cause.message : cause);
    process.exitCode = 1;
  }
  await supervisor.stop();
  process.exit();
}
