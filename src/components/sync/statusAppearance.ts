import type { ColorName } from '../../config/theme';
import type { SyncStatusKind } from '../../hooks/data/useSyncStatus';
import type { IconName } from '../ui/Icon';

export const SYNC_STATUS_APPEARANCES: Record<SyncStatusKind, { icon: IconName; color: ColorName }> = {
  saveFailed: { icon: 'warning-outline', color: 'error' },
  updateRequired: { icon: 'arrow-up-circle-outline', color: 'warning' },
  offline: { icon: 'cloud-offline-outline', color: 'muted' },
  failed: { icon: 'cloud-offline-outline', color: 'warning' },
  needsAttention: { icon: 'alert-circle-outline', color: 'warning' },
  saved: { icon: 'cloud-done-outline', color: 'muted' },
};
