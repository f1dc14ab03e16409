import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { EntryFields } from '../../../domain/schemas';
import { getChangedFields } from '../../../domain/sync/changes';
import { useReplicaSession } from '../../context/ReplicaContext';
import {
  getEntryDraftKey,
  loadEntryDraft,
  removeEntryDraft,
  saveEntryDraft,
  type EntryDraft,
} from '../../services/entryDrafts';

interface EntryDraftState {
  readonly isRestored: boolean;
  readonly discardDraft: () => void;
}

/**
 * Stores the text of `form` until the form closes, and restores what a killed process left under `draftId`.
 * Android may kill the app while the camera is open for an attachment.
 */
export function useEntryDraft(
  draftId: string,
  { getValues, reset, subscribe }: UseFormReturn<EntryFields>,
  initialValues: EntryFields,
): EntryDraftState {
  const key = getEntryDraftKey(useReplicaSession().replica.uid, draftId);
  const [isRestored, setIsRestored] = useState(false);

  function showDraft(draft: EntryDraft | null): void {
    reset({ ...initialValues, ...draft, mediaIds: getValues('mediaIds') }, { keepDefaultValues: true });
    setIsRestored(draft !== null);
  }

  const restoreDraft = useEffectEvent(showDraft);
  const storeDraft = useEffectEvent((values: EntryFields) =>
    saveEntryDraft(key, getChangedFields(initialValues, values)),
  );

  useEffect(() => {
    void loadEntryDraft(key).then((draft) => draft && restoreDraft(draft));
    const unsubscribe = subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) });
    return () => {
      unsubscribe();
      removeEntryDraft(key);
    };
  }, [key, subscribe]);

  return { isRestored, discardDraft: () => showDraft(null) };
}
