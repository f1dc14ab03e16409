import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JournalEntry } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import type { BookJournal } from '../../hooks/share/useBookJournal';
import { useFormatters } from '../../hooks/useFormatters';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { AppText, Toggle } from '../ui';

interface BookEntryRowProps {
  entry: JournalEntry;
  journal: BookJournal;
}

/** An entry with the text and photos that the book will print, and a switch that excludes it. */
export function BookEntryRow({ entry, journal }: BookEntryRowProps): ReactElement {
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const { excludedEntryIds, photos, redactText, setEntryIncluded } = journal;
  const isIncluded = !excludedEntryIds.has(entry.id);
  const photoIds = entry.mediaIds.filter((id) => photos.some((photo) => photo.id === id));

  return (
    <View style={styles.row}>
      <Toggle
        label={redactText(entry.title)}
        hint={formatLongDate(entry.date)}
        value={isIncluded}
        onChange={(value) => setEntryIncluded(entry.id, value)}
      />
      {isIncluded && entry.note !== '' && <AppText>{redactText(entry.note)}</AppText>}
      {isIncluded && <AttachmentStrip mediaIds={photoIds} />}
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.smd, borderTopWidth: borders.thin, borderTopColor: colors.line },
}));
