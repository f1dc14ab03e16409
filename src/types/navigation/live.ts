export type LiveParamList = {
  NewGame: { playerId?: string; afterGameId?: string } | undefined;
  /** A game of an open match opens that match, with the game's player selected. */
  LiveLog: { gameId: string };
  LiveMatch: { matchId: string; playerId?: string };
  /** `fixtureId` is the id of a game or a match. Without `returnTo`, finishing leads to the summary. */
  FinishGame: { fixtureId: string; returnTo?: 'NewGame' };
};
