/** A phone runs one instance of the app, so its storage needs no lock. Resolves to the release function. */
export function acquireStorageLock(_onLost: () => void): Promise<() => void> {
  return Promise.resolve(() => undefined);
}
