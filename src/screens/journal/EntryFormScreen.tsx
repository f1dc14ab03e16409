import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import type { JournalEntry } from '../../../domain/records';
import { entryFieldsSchema, type EntryFields } from '../../../domain/schemas';
import { PlayerRequired } from '../../components/games/PlayerRequired';
import { EntryForm } from '../../components/journal/EntryForm';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useFirstDefined } from '../../hooks/useFirstDefined';
import { useInitialPlayerId } from '../../hooks/players/usePlayerOptions';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

function getEntryFields({ playerId, date, title, note, category, mediaIds }: JournalEntry): EntryFields {
  return { playerId, date, title, note, category, mediaIds };
}

export function EntryFormScreen({ route: { params = {} } }: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation('journal');
  const entry = useFirstDefined(useRecord('entry', params.entryId));
  const playerId = useInitialPlayerId(params.playerId);

  if (params.entryId !== undefined) {
    return entry ? (
      <EntryForm entryId={entry.id} defaultValues={getEntryFields(entry)} />
    ) : (
      <RecordNotFound entity="entry" />
    );
  }
  if (playerId === undefined) return <PlayerRequired title={t('newEntry')} />;

  const defaultValues = {
    playerId,
    date: params.date ?? toCalendarDate(new Date()),
    title: params.title ?? '',
    note: params.note ?? '',
    category: entryFieldsSchema.shape.category.catch('award').parse(params.category),
    mediaIds: [],
  };
  return <EntryForm entryId={undefined} defaultValues={defaultValues} />;
}
