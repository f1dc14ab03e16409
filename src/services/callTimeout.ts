import { CallError } from '../../domain/errorReasons';

export const CALL_TIMEOUT_MS = 15_000;

/** Rejects with reason `timeout`, and aborts `signal`, if `operation` has not settled within `CALL_TIMEOUT_MS`. */
export function runWithCallTimeout<Result>(operation: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      reject(new CallError('timeout'));
    }, CALL_TIMEOUT_MS);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
