export type ShareParamList = {
  ShareGame: { gameId: string };
  SharePlayer: { playerId: string };
  SeasonBook: { playerId: string; seasonYear: number };
};
