import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { filterGames, listSeasonYears, type GameFilter } from '../../../domain/progress/filters';
import { compareRecentGames, compareSeasons, FORM_GAME_COUNT } from '../../../domain/progress/form';
import type { Game } from '../../../domain/records';
import { formatSeasonYear } from '../../../domain/seasons';
import { createStyles } from '../../hooks/createStyles';
import { useSettings } from '../../hooks/data/useRecords';
import { AppText, SectionLabel } from '../ui';
import { ComparisonCard } from './ComparisonCard';

interface FormSectionProps {
  /** All of the player's finished games: the previous season lies outside `filter`. */
  playerGames: readonly Game[];
  filter: GameFilter;
}

/** Form in the football sense: recent games against earlier ones, and a season against the one before. */
export function FormSection({ playerGames, filter }: FormSectionProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { seasonStartMonth } = useSettings();
  const games = filterGames(playerGames, filter, seasonStartMonth);
  const [seasonYear] = listSeasonYears(games, seasonStartMonth);
  if (seasonYear === undefined) return null;

  const competitionGames = filterGames(playerGames, { competition: filter.competition }, seasonStartMonth);
  const recentChanges = compareRecentGames(games);
  const seasonChanges = compareSeasons(competitionGames, seasonYear, seasonStartMonth);
  const currentSeason = formatSeasonYear(seasonYear, seasonStartMonth);
  const previousSeason = formatSeasonYear(seasonYear - 1, seasonStartMonth);

  return (
    <View style={styles.section}>
      <SectionLabel label={t('form.title')} />
      {recentChanges ? (
        <ComparisonCard
          title={t('form.recentTitle')}
          previousLabel={t('form.earlier', { gameCount: FORM_GAME_COUNT })}
          currentLabel={t('form.recent', { gameCount: FORM_GAME_COUNT })}
          changes={recentChanges}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {t('form.tooFewGames', { count: 2 * FORM_GAME_COUNT - games.length })}
        </AppText>
      )}
      {seasonChanges && (
        <ComparisonCard
          title={t('form.seasonTitle')}
          previousLabel={previousSeason}
          currentLabel={currentSeason}
          changes={seasonChanges}
        />
      )}
      {recentChanges && !seasonChanges && (
        <AppText variant="caption" color="muted">
          {t('form.tooFewSeasonGames', { current: currentSeason, previous: previousSeason })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
}));
