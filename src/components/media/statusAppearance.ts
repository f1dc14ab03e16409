import type { ColorName } from '../../config/theme';
import type { UploadStatus } from '../../hooks/media/useUploads';
import type { IconName } from '../ui';

export const UPLOAD_STATUS_APPEARANCES: Readonly<Record<UploadStatus, { icon: IconName; color: ColorName }>> = {
  ready: { icon: 'checkmark-circle', color: 'primary' },
  waiting: { icon: 'time-outline', color: 'muted' },
  offline: { icon: 'cloud-offline-outline', color: 'muted' },
  uploading: { icon: 'arrow-up', color: 'muted' },
  transferFailed: { icon: 'alert-circle', color: 'error' },
  storageFull: { icon: 'alert-circle', color: 'error' },
  elsewhere: { icon: 'phone-portrait-outline', color: 'muted' },
};
