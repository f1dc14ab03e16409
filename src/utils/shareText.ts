import type { TFunction } from 'i18next';
import type { Player } from '../../domain/records';
import type { GameReport, SeasonReport } from '../../domain/share/reports';
import type { ColorName } from '../config/theme';
import { joinFacts, type Formatters } from './format';
import type { SuccessRateName } from './scorecardText';

/** `progress` is first, so that `t` can be passed to the functions of progressText.ts. */
export const SHARE_NAMESPACES = ['progress', 'share', 'games', 'journal', 'common'] as const;

export interface ShareText {
  readonly t: TFunction<typeof SHARE_NAMESPACES>;
  readonly formatters: Formatters;
  readonly language: string;
}

export interface Figure {
  readonly name: 'points' | 'games' | 'minutes' | 'rating' | SuccessRateName;
  readonly label: string;
  readonly value: string;
  readonly color: ColorName;
}

/** Returns "Forward · No. 9 · Riverside U12". */
export function describeSharedPlayer({ t }: ShareText, { position, shirtNumber, teamName }: Player): string {
  return joinFacts([
    t(`share:position.${position}`),
    shirtNumber !== null && t('share:shirtNumber', { shirtNumber }),
    teamName,
  ]);
}

/** Returns null for a withheld or zero `count`. */
function createCountFigure(
  { t, formatters }: ShareText,
  name: 'points' | 'games' | 'minutes',
  count: number | null,
): Figure | null {
  if (count === null || count === 0) return null;
  return {
    name,
    label: t(`share:figure.${name}`, { count: Math.abs(count) }),
    value: formatters.formatInteger(count),
    color: name === 'points' ? 'primary' : 'text',
  };
}

function createRatingFigure({ formatters }: ShareText, label: string, rating: number | null): Figure | null {
  return rating === null ? null : { name: 'rating', label, value: formatters.formatDecimal(rating), color: 'rating' };
}

export function listGameFigures(text: ShareText, { game, points }: GameReport): Figure[] {
  return [
    createCountFigure(text, 'points', points),
    createCountFigure(text, 'minutes', game.minutesPlayed),
    createRatingFigure(text, text.t('metric.rating'), game.rating),
  ].filter((figure) => figure !== null);
}

export function listSeasonFigures(text: ShareText, { scorecard, points }: SeasonReport): Figure[] {
  return [
    createCountFigure(text, 'points', points),
    createCountFigure(text, 'games', scorecard.gameCount),
    createCountFigure(text, 'minutes', scorecard.minutesPlayed),
    createRatingFigure(text, text.t('share:figure.averageRating'), scorecard.averageRating),
  ].filter((figure) => figure !== null);
}
