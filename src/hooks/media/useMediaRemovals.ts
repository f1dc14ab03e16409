import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { deviceRemovalList } from '../../services/media/accountMedia';
import { createRetryingTask } from '../../services/media/retryingTask';

/** Removes the stored files of deleted items until it succeeds. It needs no session, since the account may be gone. */
export function useMediaRemovals(): void {
  const { mediaStore } = useServices();

  useEffect(() => {
    if (!mediaStore) return undefined;
    const task = createRetryingTask(() => deviceRemovalList.removeDueFiles(mediaStore));
    const cleanups = [deviceRemovalList.subscribe(task.forceRun), onlineManager.subscribe(task.forceRun), task.stop];
    task.requestRun();
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [mediaStore]);
}
