const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface RetryingTask {
  /** Runs the task, or runs it once more if it is running. Does nothing during a backoff. */
  requestRun(): void;
  /** Like `requestRun`, but ends a backoff. */
  forceRun(): void;
  stop(): void;
}

/** Runs `task` on request, one run at a time, and repeats a rejected run with exponential backoff. */
export function createRetryingTask(task: () => Promise<void>): RetryingTask {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRequested = false;
  let isRunning = false;
  let isStopped = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    try {
      while (isRequested && !isStopped) {
        isRequested = false;
        await task();
        failureCount = 0;
      }
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(forceRun, delayMs);
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning && retryTimer === undefined) void runWhileRequested();
  }

  function forceRun(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    requestRun();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, forceRun, stop };
}
