export type PlayersParamList = {
  PlayerForm: { playerId?: string } | undefined;
  PlayerDetail: { playerId: string };
};
