import type { MediaParamList } from '../../types/navigation/media';
import type { RouteTable } from './types';

export const mediaRoutes: RouteTable<MediaParamList> = {
  MediaUpload: {
    path: 'add-media',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/media/MediaUploadScreen').MediaUploadScreen,
  },
  MediaTransfers: {
    path: 'uploads',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/media/MediaTransfersScreen').MediaTransfersScreen,
  },
  MediaViewer: {
    path: 'viewer/:mediaId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/media/MediaViewerScreen').MediaViewerScreen,
    // The back swipe would compete with the swipe to the previous item.
    options: { animation: 'fade', gestureEnabled: false },
  },
  MediaEdit: {
    path: 'edit-media/:mediaId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/media/MediaEditScreen').MediaEditScreen,
  },
  PlayerMedia: {
    path: 'player-media/:playerId',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/media/PlayerMediaScreen').PlayerMediaScreen,
  },
  MediaBySize: {
    path: 'largest-files',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/media/MediaBySizeScreen').MediaBySizeScreen,
  },
};
