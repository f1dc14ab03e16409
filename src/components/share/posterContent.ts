import { getGameResult } from '../../../domain/games/gameResult';
import { ACTION_TYPES_BY_METRIC } from '../../../domain/progress/metrics';
import type { Praise } from '../../../domain/progress/praise';
import type { Player } from '../../../domain/records';
import { listDisclosedPoints, type GameReport, type SeasonReport } from '../../../domain/share/reports';
import type { ColorName } from '../../config/theme';
import { joinFacts } from '../../utils/format';
import { describeMilestone, describePraise } from '../../utils/progressText';
import { getCategoryColor } from '../../utils/scoreColors';
import {
  describeSharedPlayer,
  listGameFigures,
  listSeasonFigures,
  type Figure,
  type ShareText,
} from '../../utils/shareText';

const MAX_BADGE_COUNT = 3;
const MAX_FIGURE_COUNT = 3;

export interface Highlight {
  readonly fact: string;
  readonly comparison: string | null;
  readonly color: ColorName;
}

export interface PosterContent {
  readonly player: Player;
  /** Holds nothing that a disclosure option controls. */
  readonly fileBaseName: string;
  readonly heading: string;
  readonly badges: readonly string[];
  readonly subtitles: readonly string[];
  readonly figures: readonly Figure[];
  readonly highlights: readonly Highlight[];
  /** Points per game, oldest first. */
  readonly chartValues: readonly number[];
}

/** A metric's last action type is its own; the others are counted towards it from another category. */
function getMetricColor(metric: Praise['metric']): ColorName {
  const type = metric === 'minutesPlayed' ? undefined : ACTION_TYPES_BY_METRIC[metric].at(-1);
  return type ? getCategoryColor(type) : 'text';
}

function createHighlights({ t }: ShareText, praiseItems: readonly Praise[]): Highlight[] {
  // Minutes are among the figures already.
  return praiseItems
    .filter(({ metric }) => metric !== 'minutesPlayed')
    .map((praise) => ({
      fact: describePraise(t, praise),
      comparison: praise.comparison && t(`praise.comparison.${praise.comparison}`),
      color: getMetricColor(praise.metric),
    }));
}

export function createGamePosterContent(text: ShareText, report: GameReport): PosterContent {
  const { t, formatters } = text;
  const { player, game, milestones, praiseItems } = report;
  const result = getGameResult(game);
  const fixture = joinFacts([
    game.opponent !== '' && t('share:versus', { opponent: game.opponent }),
    result && t(`games:result.long.${result.outcome}`, { ...result }),
  ]);
  return {
    player,
    fileBaseName: `${player.firstName} ${game.date}`,
    heading: joinFacts([t(`games:competition.${game.competition}`), formatters.formatMediumDate(game.date)]),
    badges: milestones
      .slice(0, MAX_BADGE_COUNT)
      .map((milestone) => describeMilestone(t, formatters, milestone, player.firstName).title),
    subtitles: [describeSharedPlayer(text, player), fixture].filter(Boolean),
    figures: listGameFigures(text, report),
    highlights: createHighlights(text, praiseItems),
    chartValues: [],
  };
}

export function createSeasonPosterContent(text: ShareText, report: SeasonReport): PosterContent {
  const { t } = text;
  const { player, seasonLabel, outcomeCounts, praiseItems } = report;
  const figures = listSeasonFigures(text, report);
  const outcomes = outcomeCounts ? t('share:outcomes', { ...outcomeCounts }) : '';
  return {
    player,
    fileBaseName: `${player.firstName} ${seasonLabel}`,
    heading: t('filters.season', { season: seasonLabel }),
    badges: [],
    subtitles: [describeSharedPlayer(text, player), outcomes].filter(Boolean),
    figures: figures.length > MAX_FIGURE_COUNT ? figures.filter(({ name }) => name !== 'minutes') : figures,
    highlights: createHighlights(text, praiseItems),
    chartValues: listDisclosedPoints(report),
  };
}

/** Returns all of the poster's text, for a screen reader. */
export function describePoster({ player, heading, badges, subtitles, figures, highlights }: PosterContent): string {
  return joinFacts([
    player.firstName,
    heading,
    ...badges,
    ...subtitles,
    ...figures.map(({ label, value }) => `${value} ${label}`),
    ...highlights.flatMap(({ fact, comparison }) => [fact, comparison]),
  ]);
}
