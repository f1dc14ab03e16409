const LOCK_NAME = 'bootnotes-storage';

/** Browser tabs share storage, so the newest takes the lock and the previous holder's `onLost` runs. */
export function acquireStorageLock(onLost: () => void): Promise<() => void> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, { steal: true }, () => new Promise<void>((release) => resolve(release)))
      .catch(onLost);
  });
}
