export type ProgressParamList = {
  ShareGame: { gameId: string };
};
