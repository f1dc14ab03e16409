export type SyncParamList = {
  SyncStatus: undefined;
};
