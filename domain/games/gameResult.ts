import type { GameFields } from '../schemas';

export type GameOutcome = 'win' | 'draw' | 'loss';

interface GameResult {
  readonly outcome: GameOutcome;
  readonly scoreFor: number;
  readonly scoreAgainst: number;
}

/** Returns null unless both halves of the score are known. */
export function getGameResult({
  scoreFor,
  scoreAgainst,
}: Pick<GameFields, 'scoreFor' | 'scoreAgainst'>): GameResult | null {
  if (scoreFor === null || scoreAgainst === null) return null;
  if (scoreFor === scoreAgainst) return { outcome: 'draw', scoreFor, scoreAgainst };
  return { outcome: scoreFor > scoreAgainst ? 'win' : 'loss', scoreFor, scoreAgainst };
}
