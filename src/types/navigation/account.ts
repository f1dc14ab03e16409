export type AccountParamList = {
  Upgrade: { reason?: 'players' | 'storage' } | undefined;
  DeleteAccount: undefined;
};
