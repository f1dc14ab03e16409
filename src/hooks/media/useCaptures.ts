import { useMutation, type MutationStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MediaFields, MediaKind } from '../../../domain/schemas';
import { useMediaLibrary } from '../../context/MediaContext';
import type { LocalFile } from '../../services/media/localFileStorage';
import type { PickFailure } from '../../services/media/pickerTypes';
import { shareRecording } from '../../services/media/shareRecording';
import type { RefusedCapture } from '../../stores/media/mediaState';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

export type ClipTarget = Pick<MediaFields, 'playerId' | 'gameId' | 'minute' | 'date'>;

interface RefusedCaptureActions {
  readonly saveStatus: MutationStatus;
  readonly isCopyShared: boolean;
  readonly saveCopy: () => void;
  readonly keepWaiting: () => void;
  /** Asks first. */
  readonly discardCapture: () => Promise<void>;
}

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

/** Returns a function that turns a kept capture into a media item, and shows a toast. */
function useCaptureItem(): (file: LocalFile | null) => void {
  const { t } = useTranslation('media');
  const library = useMediaLibrary();
  const showToast = useToast();
  return (file) => {
    if (file && library.createStandaloneItems([file]) > 0) showToast(t(`capture.saved.${file.kind}`));
  };
}

/** Returns a function that opens the camera and resolves when it closes. The result is then added to `target`. */
export function useClipCapture(): (kind: MediaKind, target: ClipTarget) => Promise<PickFailure | undefined> {
  const { captures } = useMediaLibrary();
  const createItem = useCaptureItem();
  return async (kind, target) => {
    const { capture, failure } = await captures.openCamera(kind, { ...target, eventType: 'game', caption: null });
    void captures.keepCapture(capture).then(createItem);
    return failure;
  };
}

export function useRefusedCaptureActions(capture: RefusedCapture): RefusedCaptureActions {
  const { t } = useTranslation('media');
  const { captures, dependencies } = useMediaLibrary();
  const confirm = useConfirm();
  const confirmDeletion = useCaptureQuestion();
  const createItem = useCaptureItem();
  const baseName = t('item.fileName', { date: capture.fields.date });

  function confirmLocation(): Promise<boolean> {
    return confirm({
      title: t('capture.locationTitle'),
      message: t('capture.locationMessage'),
      confirmLabel: t('capture.saveAnyway'),
    });
  }

  const {
    mutate,
    status,
    data: isCopyShared = false,
  } = useMutation({
    mutationFn: () =>
      shareRecording(dependencies, { kind: capture.kind, uri: capture.picked.uri, baseName, confirmLocation }),
    networkMode: 'always',
  });

  return {
    saveStatus: status,
    isCopyShared,
    saveCopy: mutate,
    keepWaiting: () => void captures.keepRefusedCapture(capture).then(createItem),
    async discardCapture() {
      if (await confirmDeletion({ count: 1 })) await captures.discardRefusedCapture(capture);
    },
  };
}
