export type ProgressParamList = {
  ShareGame: { gameId: string };
  SharePlayer: { playerId: string };
};
