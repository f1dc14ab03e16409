import { createStore, type StoreApi } from 'zustand/vanilla';

/** Follows `source` in a later task, so that the subscribers of `source` are rendered and painted first. */
export function createDeferredStore<State>(source: StoreApi<State>): StoreApi<State> {
  const store = createStore(() => source.getState());
  let isScheduled = false;
  source.subscribe(() => {
    if (isScheduled) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      store.setState(source.getState(), true);
    });
  });
  return store;
}
