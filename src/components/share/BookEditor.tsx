import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Player } from '../../../domain/records';
import { buildSeasonReport } from '../../../domain/share/reports';
import { createStyles } from '../../hooks/createStyles';
import { useBookJournal } from '../../hooks/share/useBookJournal';
import { usePhotoChoice } from '../../hooks/share/usePhotoChoice';
import { useReportSource } from '../../hooks/share/useReportSource';
import type { BookRequest } from '../../services/book/loadBook';
import { FormHeader, Screen } from '../ui';
import { ScreenList } from '../ui/ScreenList';
import { BookActions } from './BookActions';
import { BookEntryRow } from './BookEntryRow';
import { BookOverview } from './BookOverview';
import { DisclosureToggles } from './DisclosureToggles';
import { JournalOptions } from './JournalOptions';
import { PhotoChooser } from './PhotoChooser';

interface BookEditorProps {
  player: Player;
  seasonYear: number;
}

export function BookEditor({ player, seasonYear }: BookEditorProps): ReactElement {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { source, setDisclosure } = useReportSource(player);
  const coverChoice = usePhotoChoice(player, seasonYear);
  const journal = useBookJournal(source, seasonYear);
  const request: BookRequest = {
    report: buildSeasonReport(source, seasonYear),
    entries: journal.includedEntries,
    photos: journal.photos,
    coverPhoto: coverChoice.photo,
    redactText: journal.redactText,
  };

  const options = (
    <View style={styles.options}>
      <BookOverview request={request} />
      <PhotoChooser label={t('photo.coverLabel')} player={player} choice={coverChoice} />
      <DisclosureToggles value={source.disclosure} onChange={setDisclosure} />
      <JournalOptions journal={journal} />
    </View>
  );

  return (
    <Screen header={<FormHeader title={t('book.title')} />} footer={<BookActions request={request} />} scroll={false}>
      <ScreenList
        data={journal.includesJournal ? journal.seasonEntries : []}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <BookEntryRow entry={item} journal={journal} />}
        ListHeaderComponent={options}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.md },
  options: { gap: spacing.md, paddingBottom: spacing.md },
}));
