import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryFacts } from '../../components/journal/EntryFacts';
import { EntryGames } from '../../components/journal/EntryGames';
import { AttachmentStrip } from '../../components/media/AttachmentStrip';
import { PlayerBackdrop } from '../../components/players/PlayerBackdrop';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { AppText, BackHeader, IconButton, Screen } from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';
import { useEntryEdits } from '../../hooks/journal/useEntryEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { useLeaveWhenDeleted } from '../../hooks/data/useLeaveWhenDeleted';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

const ATTACHMENT_COLUMN_COUNT = 2;

export function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>): ReactElement | null {
  const { t } = useTranslation('journal');
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const { entryId } = route.params;
  const entry = useRecord('entry', entryId);
  const player = useRecord('player', entry?.playerId);
  const { confirmDeleteEntry } = useEntryEdits();
  const isDeleted = useLeaveWhenDeleted(entry, t('delete.done'));
  if (!entry) return isDeleted ? null : <RecordNotFound entity="entry" />;

  const actions = (
    <>
      <IconButton icon="trash-outline" label={t('delete.action')} onPress={() => confirmDeleteEntry(entry)} />
      <IconButton
        icon="create-outline"
        label={t('editEntry')}
        onPress={() => navigation.navigate('EntryForm', { entryId })}
      />
    </>
  );
  return (
    <Screen
      textOnly={entry.mediaIds.length === 0}
      header={<BackHeader borderless right={actions} />}
      backdrop={player && <PlayerBackdrop player={player} />}
    >
      <View style={styles.heading}>
        <AppText variant="label">{formatLongDate(entry.date)}</AppText>
        <AppText role="heading" variant="title">
          {entry.title}
        </AppText>
        <EntryFacts entry={entry} />
      </View>
      {entry.note !== '' && (
        <AppText selectable variant="input" style={styles.note}>
          {entry.note}
        </AppText>
      )}
      <AttachmentStrip mediaIds={entry.mediaIds} columnCount={ATTACHMENT_COLUMN_COUNT} />
      <EntryGames entry={entry} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
  note: { lineHeight: spacing.lg },
}));
