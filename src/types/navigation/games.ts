export type GamesParamList = {
  NewGame: { playerId?: string; afterGameId?: string } | undefined;
  GameSummary: { gameId: string };
  PlayerGames: { playerId: string };
};
