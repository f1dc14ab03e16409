export type TransferParamList = {
  Export: undefined;
  ImportGames: undefined;
};
