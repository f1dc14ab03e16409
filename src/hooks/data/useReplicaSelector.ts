import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useReplicaSession } from '../../context/ReplicaContext';
import type { RecordView } from '../../services/sync/recordView';
import type { QueueState } from '../../stores/queueStore';

/**
 * Subscribes to one value of the view or the queue. `selectValue` must return the same reference while nothing changes.
 * A covered screen is not notified until it is focused again, so a tap on Live log renders nothing beneath it.
 */
export function useReplicaSelector<Value>(selectValue: (view: RecordView, queue: QueueState) => Value): Value {
  const { replica } = useReplicaSession();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromStore = replica.store.subscribe(() => {
        if (navigation?.isFocused() !== false) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, replica],
  );

  return useSyncExternalStore(subscribe, () => selectValue(replica.view, replica.store.getState()));
}
