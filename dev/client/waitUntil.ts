import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

interface WaitOptions {
  /** Completes "Timed out waiting for …". */
  readonly description: string;
  readonly timeoutMs?: number;
  readonly signal?: AbortSignal;
}

/** Polls `probe` until it resolves to a truthy value, and returns that value. */
export async function waitUntil<Value>(
  probe: () => Promise<Value | false | null | undefined>,
  { description, timeoutMs = 20_000, signal }: WaitOptions,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  do {
    signal?.throwIfAborted();
    const value = await probe();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
