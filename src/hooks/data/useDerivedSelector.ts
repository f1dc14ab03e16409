import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import type { RecordView } from '../../services/sync/recordView';
import { useReplicaSelector, type UpdatePriority } from './useReplicaSelector';

/** For a selector that builds a new object on each call: the parts that are deeply equal keep their identity. */
export function useDerivedSelector<Value>(selectValue: (view: RecordView) => Value, priority?: UpdatePriority): Value {
  const previousRef = useRef<Value>(undefined);
  return useReplicaSelector((view) => {
    previousRef.current = replaceEqualDeep(previousRef.current, selectValue(view));
    return previousRef.current;
  }, priority);
}
