import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JournalEntry } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { AppText, DiaryRow } from '../ui';
import { EntryFacts } from './EntryFacts';

const NOTE_PREVIEW_LINE_COUNT = 3;

interface EntryRowProps {
  entry: JournalEntry;
}

export function EntryRow({ entry }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <DiaryRow
      date={entry.date}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={styles.row}
    >
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong">{entry.title}</AppText>
          <EntryFacts entry={entry} />
        </View>
        {entry.note !== '' && (
          <AppText numberOfLines={NOTE_PREVIEW_LINE_COUNT}>{entry.note.replace(/\s+/g, ' ')}</AppText>
        )}
        {entry.mediaIds.length > 0 && <AttachmentStrip preview mediaIds={entry.mediaIds} />}
      </View>
    </DiaryRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.sm, paddingTop: spacing.xxs },
}));
