export type MediaParamList = {
  MediaUpload: { playerId?: string; gameId?: string } | undefined;
  MediaViewer: { mediaId: string };
  PlayerMedia: { playerId: string };
  MediaBySize: undefined;
};
