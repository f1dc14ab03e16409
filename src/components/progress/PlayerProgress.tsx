import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game, Player } from '../../../domain/records';
import { buildScorecard } from '../../../domain/games/scorecard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useGameFilter } from '../../hooks/players/useGameFilter';
import { useFinishedGames } from '../../hooks/data/useRecords';
import { ScorecardSection } from '../scorecard/ScorecardSection';
import { Button, EmptyState, NoMatchesState, Row, StatTile } from '../ui';
import { BestsSection } from './BestsSection';
import { ChartSection } from './ChartSection';
import { FormSection } from './FormSection';
import { GameFilterBar } from './GameFilterBar';
import { MilestonesSection } from './MilestonesSection';

interface AverageTilesProps {
  games: readonly Game[];
}

function AverageTiles({ games }: AverageTilesProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDecimal, formatInteger, formatNumber } = useFormatters();
  const { gameCount, averagePoints, averageRating } = buildScorecard(games);
  return (
    <Row align="stretch">
      <StatTile label={t('tiles.games')} value={formatInteger(gameCount)} />
      <StatTile label={t('tiles.averagePoints')} value={formatNumber(averagePoints)} color="primary" />
      <StatTile label={t('tiles.averageRating')} value={formatDecimal(averageRating)} color="rating" />
    </Row>
  );
}

interface SingleGameProps {
  game: Game;
  isGoalkeeper: boolean;
}

function SingleGame({ game, isGoalkeeper }: SingleGameProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDecimal, formatInteger } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <>
      <Row align="stretch">
        <StatTile label={t('metric.points')} value={formatInteger(game.points)} color="primary" />
        <StatTile label={t('metric.rating')} value={formatDecimal(game.rating)} color="rating" />
        <StatTile label={t('metric.minutesPlayed')} value={formatInteger(game.minutesPlayed)} />
      </Row>
      <ScorecardSection games={[game]} isGoalkeeper={isGoalkeeper} />
      <Button
        variant="outline"
        label={t('openGame')}
        onPress={() => navigation.navigate('GameSummary', { gameId: game.id })}
      />
    </>
  );
}

interface PlayerProgressProps {
  player: Player;
}

/** The filters, and every figure that depends on them. */
export function PlayerProgress({ player }: PlayerProgressProps): ReactElement {
  const { t } = useTranslation('players');
  const playerGames = useFinishedGames(player.id);
  const { filter, setFilter, filteredGames } = useGameFilter(playerGames);
  // The sections below the scorecard start outside the viewport, so they mount after the first paint.
  const isFirstRender = useDeferredValue(false, true);
  const isGoalkeeper = player.position === 'GK';

  if (playerGames.length === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('detail.noGames.title')}
        message={t('detail.noGames.message', { name: player.firstName })}
      />
    );
  }

  const [latestGame] = filteredGames;
  return (
    <>
      <GameFilterBar games={playerGames} filter={filter} onChange={setFilter} />
      {!latestGame && (
        <NoMatchesState
          title={t('detail.noMatches.title')}
          message={t('detail.noMatches.message', { name: player.firstName })}
          onClearFilters={() => setFilter({})}
        />
      )}
      {latestGame && filter.gameId ? <SingleGame game={latestGame} isGoalkeeper={isGoalkeeper} /> : null}
      {latestGame && !filter.gameId && (
        <>
          <AverageTiles games={filteredGames} />
          <ChartSection games={filteredGames} />
          <ScorecardSection games={filteredGames} isGoalkeeper={isGoalkeeper} />
          {!isFirstRender && (
            <>
              <FormSection playerGames={playerGames} filter={filter} />
              <BestsSection games={filteredGames} isFiltered={filteredGames.length < playerGames.length} />
              <MilestonesSection playerGames={playerGames} games={filteredGames} />
            </>
          )}
        </>
      )}
    </>
  );
}
