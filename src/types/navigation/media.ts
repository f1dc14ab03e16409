import type { MediaQuery } from '../../../domain/media/mediaQuery';

export type MediaParamList = {
  MediaUpload: { playerId?: string; gameId?: string } | undefined;
  MediaTransfers: undefined;
  /** Opens on `mediaId`, and pages through the items that the query selects. */
  MediaViewer: { mediaId: string } & MediaQuery;
  MediaEdit: { mediaId: string };
  PlayerMedia: { playerId: string };
  MediaBySize: undefined;
};
