/** Takes a fraction from 0 to 1 and yields to the UI. Rejects with `TaskCancelledError` once the task is cancelled. */
export type ReportProgress = (progress: number) => Promise<void>;

export class TaskCancelledError extends Error {}

export async function yieldUnlessAborted(signal: AbortSignal): Promise<void> {
  // A timer, because a resolved promise lets neither rendering nor input run.
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new TaskCancelledError();
}
