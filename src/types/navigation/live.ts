export type LiveParamList = {
  LiveLog: { gameId: string };
};
