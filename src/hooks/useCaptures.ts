import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MediaFields, MediaKind } from '../../domain/schemas';
import { useMediaLibrary } from '../context/MediaContext';
import type { PickFailure } from '../services/media/pickerTypes';
import type { RefusedCapture } from '../stores/media/mediaState';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

export type ClipTarget = Pick<MediaFields, 'playerId' | 'gameId' | 'minute' | 'date'>;

/** Returns a function that asks whether to delete camera shots of which there is no other copy. */
export function useCaptureQuestion(): (question: { count: number; canKeepInMedia?: boolean }) => Promise<boolean> {
  const { t } = useTranslation(['media', 'common']);
  const confirm = useConfirm();
  return ({ count, canKeepInMedia }) =>
    confirm({
      title: t('capture.deleteTitle', { count }),
      message: t('capture.deleteMessage', { count }),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: canKeepInMedia ? t('capture.keep') : undefined,
      destructive: true,
    });
}

/** Returns a function that opens the camera and resolves when it closes. The result is then added to `target`. */
export function useClipCapture(): (kind: MediaKind, target: ClipTarget) => Promise<PickFailure | undefined> {
  const { t } = useTranslation('media');
  const library = useMediaLibrary();
  const showToast = useToast();
  return async (kind, target) => {
    const { capture, failure } = await library.captures.openCamera(kind, {
      ...target,
      eventType: 'game',
      caption: null,
    });
    void library.captures.keepCapture(capture).then((file) => {
      if (file && library.createRecoveredItems([file]) > 0) showToast(t(`capture.saved.${file.kind}`));
    });
    return failure;
  };
}

export function useRefusedCapture(): RefusedCapture | undefined {
  return useStore(useMediaLibrary().store, (state) => state.refusedCaptures[0]);
}
