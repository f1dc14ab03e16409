import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../../../domain/records';
import type { EntryFields } from '../../../domain/schemas';
import { createDeleteChange, getChangedFields, type Change } from '../../../domain/sync/changes';
import { useCommit } from '../data/useCommit';
import { useConfirm } from '../useConfirm';
import { useNewRecordId } from '../data/useNewRecordId';

interface EntrySubmission {
  /** Undefined for a new entry, and for one deleted while its form was open, which is then saved as new. */
  readonly entry: JournalEntry | undefined;
  readonly initialValues: EntryFields;
  readonly values: EntryFields;
  readonly mediaChanges: readonly Change[];
}

interface EntryEdits {
  /** Returns false when the change is refused. */
  readonly saveEntry: (submission: EntrySubmission) => boolean;
  readonly confirmDeleteEntry: (entry: JournalEntry) => Promise<void>;
}

export function useEntryEdits(): EntryEdits {
  const { t } = useTranslation(['journal', 'common']);
  const commit = useCommit();
  const confirm = useConfirm();
  const newEntryId = useNewRecordId();

  function saveEntry({ entry, initialValues, values, mediaChanges }: EntrySubmission): boolean {
    const entryChange: Change = entry
      ? { entity: 'entry', op: 'update', payload: { id: entry.id, ...getChangedFields(initialValues, values) } }
      : { entity: 'entry', op: 'create', payload: { id: newEntryId, ...values } };
    return commit([entryChange, ...mediaChanges]);
  }

  async function confirmDeleteEntry({ id, title, mediaIds }: JournalEntry): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message:
        mediaIds.length === 0
          ? t('delete.message', { title })
          : t('delete.messageWithMedia', { title, count: mediaIds.length }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) commit([createDeleteChange('entry', id)]);
  }

  return { saveEntry, confirmDeleteEntry };
}
