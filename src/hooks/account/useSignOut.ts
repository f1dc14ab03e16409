import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countChangedRecords } from '../../../domain/sync/queuePartition';
import type { ConfirmOptions } from '../../context/FeedbackContext';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useSession } from '../../context/SessionContext';
import { removeCachedFiles } from '../../services/removeCachedFiles';
import { getVisibleOperations } from '../../stores/queueStore';
import { useConfirm } from '../useConfirm';
import { useRefresh } from '../data/useSyncStatus';
import { useWaitingFileCount } from '../media/useUploads';

interface SignOut {
  /** Sends what it can, asks for confirmation, then removes the cached records. Unsent work stays on the device. */
  readonly requestSignOut: () => Promise<void>;
  readonly isSending: boolean;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation('account');
  const { replica } = useReplicaSession();
  const { signOut } = useSession();
  const confirm = useConfirm();
  const refresh = useRefresh();
  const fileCount = useWaitingFileCount();
  const [isSending, setIsSending] = useState(false);

  function getConfirmOptions(): ConfirmOptions {
    const queue = replica.store.getState();
    const changeCount = countChangedRecords(getVisibleOperations(queue));
    if (changeCount === 0 && fileCount === 0) {
      return { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.label') };
    }
    const sentences = [
      changeCount > 0 && t('signOut.waitingChanges', { count: changeCount }),
      fileCount > 0 && t('signOut.waitingFiles', { count: fileCount }),
      t(queue.hasSaveFailed ? 'signOut.unsentLost' : 'signOut.unsentKept'),
    ];
    return {
      title: t('signOut.unsentTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('signOut.label'),
      cancelLabel: t('signOut.stay'),
      destructive: true,
    };
  }

  async function requestSignOut(): Promise<void> {
    const { waitingRecordCount, isOffline } = replica.store.getState();
    if (waitingRecordCount > 0 && !isOffline) {
      setIsSending(true);
      await refresh();
      setIsSending(false);
    }
    if (!(await confirm(getConfirmOptions()))) return;
    // The replica is closed either way, and no other account reads this one's keys.
    await Promise.allSettled([replica.removeCache(), removeCachedFiles()]);
    await signOut();
  }

  return { requestSignOut, isSending };
}
