import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useShareText } from '../../hooks/share/useShareText';
import { useSquarePhotoUri } from '../../hooks/share/useSquarePhotoUri';
import type { BookRequest } from '../../services/book/loadBook';
import { joinFacts } from '../../utils/format';
import { describeSharedPlayer, listSeasonFigures, type ShareText } from '../../utils/shareText';
import { AppText, Row } from '../ui';
import { Artwork } from './Artwork';

const ARTWORK_SIZE = 132;

interface Chapter {
  title: string;
  summary: string;
}

/** A chapter with an empty summary has no content, and is not in the book. */
function listChapters(text: ShareText, { report, entries, photos }: BookRequest): Chapter[] {
  const { t } = text;

  function describeCount(name: 'best' | 'milestone' | 'entry' | 'photo', count: number): string | null {
    return count === 0 ? null : t(`share:book.${name}Count`, { count });
  }

  const { games, bests, milestones } = report;
  const chapters = [
    {
      title: t('share:book.numbersTitle'),
      summary: joinFacts(listSeasonFigures(text, report).map(({ value, label }) => `${value}\u00a0${label}`)),
    },
    {
      title: t('share:book.bestsTitle'),
      summary: joinFacts([describeCount('best', bests.length), describeCount('milestone', milestones.length)]),
    },
    { title: t('share:book.gamesTitle'), summary: games.length === 0 ? '' : t('count.games', { count: games.length }) },
    {
      title: t('share:book.journalTitle'),
      summary: joinFacts([describeCount('entry', entries.length), describeCount('photo', photos.length)]),
    },
  ];
  return chapters.filter(({ summary }) => summary !== '');
}

interface BookOverviewProps {
  request: BookRequest;
}

/** The book's cover beside its contents. */
export function BookOverview({ request }: BookOverviewProps): ReactElement {
  const text = useShareText();
  const styles = useStyles();
  const photoUri = useSquarePhotoUri(request.coverPhoto);
  const { player, seasonLabel } = request.report;
  const coverLabel = text.t('share:book.coverLabel', { name: player.firstName, season: seasonLabel });

  return (
    <Row gap="md" align="flex-start">
      <View accessible role="img" aria-label={coverLabel} style={styles.cover}>
        <Artwork player={player} photoUri={photoUri ?? null} size={ARTWORK_SIZE} />
        <ThemeProvider scheme="light">
          <View style={styles.coverText}>
            <AppText variant="label" color="primary" allowFontScaling={false}>
              {text.t('filters.season', { season: seasonLabel })}
            </AppText>
            <AppText variant="figureLg" numberOfLines={1} allowFontScaling={false}>
              {player.firstName}
            </AppText>
            <AppText variant="small" color="muted" numberOfLines={2} allowFontScaling={false}>
              {describeSharedPlayer(text, player)}
            </AppText>
          </View>
        </ThemeProvider>
      </View>
      <View style={styles.chapters}>
        {listChapters(text, request).map(({ title, summary }) => (
          <View key={title}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="muted">
              {summary}
            </AppText>
          </View>
        ))}
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  cover: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.picture,
    borderWidth: borders.thin,
    borderColor: colors.line,
    backgroundColor: colors.onMedia,
  },
  coverText: { width: ARTWORK_SIZE },
  chapters: { flex: 1, gap: spacing.sm },
}));
