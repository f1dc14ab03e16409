import { useEffect, useRef, useState } from 'react';
import { createProgressReporter, TaskCancelledError, type ReportProgress } from '../utils/longTask';

export interface TaskControls {
  /** From 0 to 1; null while no task is running. */
  readonly progress: number | null;
  readonly cancelTask: () => void;
}

interface LongTask extends TaskControls {
  /** Resolves when `task` ends or is cancelled. Does nothing while another task is running. */
  readonly runTask: (task: (reportProgress: ReportProgress) => Promise<void>) => Promise<void>;
}

/** Runs one cancellable task at a time. Unmounting cancels it. */
export function useLongTask(): LongTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: LongTask['runTask'] = async (task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;

    const reportProgress = createProgressReporter(controller.signal, setProgress);
    await reportProgress(0)
      .then(() => task(reportProgress))
      .catch((error: unknown) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      })
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
  };

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
