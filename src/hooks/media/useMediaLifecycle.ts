import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useServices } from '../../context/ServicesContext';
import { deviceRemovalList } from '../../services/media/accountMedia';
import { deviceFiles } from '../../services/media/deviceFiles';
import { mediaCodec } from '../../services/media/mediaCodec';
import { mediaPicker } from '../../services/media/mediaPicker';
import { MediaLibrary } from '../../stores/media/mediaLibrary';
import { createId } from '../../utils/createId';
import { useToast } from '../useToast';

/** Opens the account's media library, and runs its uploads while the caller is mounted. */
export function useMediaLifecycle(): MediaLibrary {
  const { t } = useTranslation('media');
  const { replica, requestSync } = useReplicaSession();
  const { callFunction, mediaStore } = useServices();
  const showToast = useToast();
  const [library] = useState(
    () =>
      new MediaLibrary({
        replica,
        requestSync,
        callFunction,
        mediaStore,
        files: deviceFiles,
        codec: mediaCodec,
        picker: mediaPicker,
        storage: AsyncStorage,
        removalList: deviceRemovalList,
        getTime: () => Date.now(),
        createId,
      }),
  );
  const announceRecovery = useEffectEvent((count: number) => showToast(t('capture.recovered', { count })));

  useEffect(() => {
    library.start((count) => announceRecovery(count));
    return () => library.stop();
  }, [library]);

  return library;
}
