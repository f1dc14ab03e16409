import { getGameResult, type GameOutcome } from '../games/gameResult';
import { compareNewestFirst } from '../ordering';
import { findPersonalBests, type PersonalBest } from '../progress/bests';
import { filterGames } from '../progress/filters';
import { findMilestones, type Milestone } from '../progress/milestones';
import { selectPraise, type Praise } from '../progress/praise';
import type { Game, Player } from '../records';
import { buildScorecard, type Scorecard } from '../games/scorecard';
import { formatSeasonYear } from '../seasons';
import { redactGame, redactPlayer, redactPoints, redactPraise, type Disclosure } from './disclosure';

// Posters and the book are rendered from reports alone, and every record in a report is already redacted.

export interface ReportSource {
  readonly player: Player;
  /** All of the player's finished games, newest first. */
  readonly playerGames: readonly Game[];
  readonly seasonStartMonth: number;
  readonly disclosure: Disclosure;
}

export interface ReportedGame {
  readonly game: Game;
  /** Null when withheld. */
  readonly points: number | null;
  readonly praiseItems: readonly Praise[];
}

export interface GameReport extends ReportedGame {
  readonly player: Player;
  readonly milestones: readonly Milestone[];
}

export interface SeasonReport {
  readonly player: Player;
  /** "2026/27" */
  readonly seasonLabel: string;
  /** Oldest first, as are `milestones`. */
  readonly games: readonly ReportedGame[];
  readonly scorecard: Scorecard;
  /** When false, the category totals and success rates of `scorecard` are incomplete and must not be shown. */
  readonly includesMistakes: boolean;
  /** Null when withheld, as is `averagePoints`. */
  readonly points: number | null;
  readonly averagePoints: number | null;
  /** Null when no game has a disclosed score. */
  readonly outcomeCounts: Readonly<Record<GameOutcome, number>> | null;
  readonly praiseItems: readonly Praise[];
  readonly bests: readonly PersonalBest[];
  readonly milestones: readonly Milestone[];
}

export function buildGameReport(source: ReportSource, game: Game): GameReport {
  const { player, playerGames, seasonStartMonth, disclosure } = source;
  const redactedGame = redactGame(game, disclosure);
  return {
    player: redactPlayer(player, disclosure),
    game: redactedGame,
    points: redactPoints(game.points, disclosure),
    praiseItems: redactPraise(selectPraise(game, playerGames, seasonStartMonth), disclosure),
    milestones: findMilestones(playerGames)
      .filter((milestone) => milestone.game.id === game.id)
      .map((milestone) => ({ ...milestone, game: redactedGame })),
  };
}

function countOutcomes(games: readonly Game[]): SeasonReport['outcomeCounts'] {
  const results = games.map(getGameResult).filter((result) => result !== null);
  if (results.length === 0) return null;
  const counts = { win: 0, draw: 0, loss: 0 };
  for (const { outcome } of results) counts[outcome] += 1;
  return counts;
}

/** Returns them oldest first, with only the last of the season's successive Points bests. */
function findSeasonMilestones(playerGames: readonly Game[], seasonGames: readonly Game[]): Milestone[] {
  const seasonGameSet = new Set(seasonGames);
  const milestones = findMilestones(playerGames).filter(({ game }) => seasonGameSet.has(game));
  const lastPointsBest = milestones.find(({ kind }) => kind === 'mostPoints');
  return milestones
    .filter((milestone) => milestone.kind !== 'mostPoints' || milestone === lastPointsBest)
    .sort((left, right) => compareNewestFirst(right.game, left.game));
}

export function buildSeasonReport(source: ReportSource, seasonYear: number): SeasonReport {
  const { player, seasonStartMonth, disclosure } = source;
  const playerGames = source.playerGames.map((game) => redactGame(game, disclosure));
  const games = filterGames(playerGames, { seasonYear }, seasonStartMonth);
  const scorecard = buildScorecard(games);
  const { tally, minutesPlayed } = scorecard;
  const [latestGame] = games;

  // Comparing each game with all the others would take quadratic time.
  function selectUncomparedPraise(game: Game): readonly Praise[] {
    return redactPraise(selectPraise(game, [], seasonStartMonth), disclosure);
  }

  return {
    player: redactPlayer(player, disclosure),
    seasonLabel: formatSeasonYear(seasonYear, seasonStartMonth),
    games: games
      .map((game) => ({
        game,
        points: redactPoints(game.points, disclosure),
        praiseItems: selectUncomparedPraise(game),
      }))
      .reverse(),
    scorecard,
    includesMistakes: disclosure.mistakes,
    points: redactPoints(scorecard.points, disclosure),
    averagePoints: redactPoints(scorecard.averagePoints, disclosure),
    outcomeCounts: countOutcomes(games),
    // The season's totals are ranked by the rule that ranks a single game's.
    praiseItems: latestGame ? selectUncomparedPraise({ ...latestGame, tally, minutesPlayed }) : [],
    // A single game's bests would repeat its scorecard.
    bests: games.length > 1 ? findPersonalBests(games) : [],
    milestones: findSeasonMilestones(playerGames, games),
  };
}

/** Returns the Points of each game, oldest first, without the withheld ones. */
export function listDisclosedPoints(report: SeasonReport): number[] {
  return report.games.map((game) => game.points).filter((points) => points !== null);
}
