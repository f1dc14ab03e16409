import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useReplicaSession } from '../../context/ReplicaContext';
import type { RecordView } from '../../services/sync/recordView';
import type { QueueState } from '../../stores/queueStore';

/** A `deferred` value renders in the task after a change, so it does not delay the `immediate` ones. */
export type UpdatePriority = 'immediate' | 'deferred';

/**
 * Subscribes to one value of the view or the queue. `selectValue` must return the same reference while nothing changes.
 * A covered screen is not notified until it is focused again, so a tap on Live log renders nothing beneath it.
 */
export function useReplicaSelector<Value>(
  selectValue: (view: RecordView, queue: QueueState) => Value,
  priority: UpdatePriority = 'immediate',
): Value {
  const { replica, deferredStore } = useReplicaSession();
  const notifyingStore = priority === 'immediate' ? replica.store : deferredStore;
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromStore = notifyingStore.subscribe(() => {
        if (navigation?.isFocused() !== false) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, notifyingStore],
  );

  return useSyncExternalStore(subscribe, () => selectValue(replica.view, replica.store.getState()));
}
