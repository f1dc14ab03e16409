import { waitUntil } from '../client/waitUntil';
import type { Supervisor } from './Supervisor';

// The Firebase CLI downloads the Firestore emulator on its first run.
const START_TIMEOUT_MS = 300_000;

/** Waits until `url` answers with a success status. */
export async function waitForServer({ signal }: Supervisor, url: string, method = 'GET'): Promise<void> {
  async function isServerReady(): Promise<boolean> {
    // `fetch` keeps its listener until garbage collection, so each attempt gets a signal of its own.
    const response = await fetch(url, { method, signal: AbortSignal.any([signal]) });
    await response.arrayBuffer();
    return response.ok;
  }
  await waitUntil(() => isServerReady().catch(() => false), { description: url, timeoutMs: START_TIMEOUT_MS, signal });
}
