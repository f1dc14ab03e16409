import type { FixtureFields } from '../../../domain/schemas';

/** What was typed on New game before "Already played" was chosen. It need not be valid yet. */
export type PastGameParams = Partial<FixtureFields> & {
  playerId?: string;
  /** Comma-separated. Several players make a match. */
  playerIds?: string;
  scoreFor?: number;
  scoreAgainst?: number;
};

export type GamesParamList = {
  PastGame: PastGameParams | undefined;
  GameSummary: { gameId: string };
  EditGame: { gameId: string };
  PlayerGames: { playerId: string };
};
