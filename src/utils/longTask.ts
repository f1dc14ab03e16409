const SLICE_MS = 30;

/** Takes a fraction from 0 to 1 and lets the UI run. Rejects with `TaskCancelledError` once the task is cancelled. */
export type ReportProgress = (progress: number) => Promise<void>;

export class TaskCancelledError extends Error {}

/** Yields once for each slice of work, however often it is called: a yield costs a render, and on phones a frame. */
export function createProgressReporter(signal: AbortSignal, onProgress?: (progress: number) => void): ReportProgress {
  let sliceEndTime = 0;
  return async (progress) => {
    if (performance.now() >= sliceEndTime) {
      onProgress?.(progress);
      // A timer, because a resolved promise lets neither rendering nor input run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = performance.now() + SLICE_MS;
    }
    if (signal.aborted) throw new TaskCancelledError();
  };
}
