import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { MediaFields } from '../../../domain/schemas';
import type { Change } from '../../../domain/sync/changes';
import { useMediaLibrary } from '../../context/MediaContext';
import { DraftSession, type PickRequest, type RefusedFile } from '../../stores/media/draftSession';
import type { PickFailure } from '../../services/media/pickerTypes';
import { useCaptureQuestion } from './useCaptures';

export interface MediaDrafts {
  readonly isPreparing: boolean;
  readonly preparingCount: number;
  /** From the latest pick. */
  readonly refusedFiles: readonly RefusedFile[];
  /** Resolves when the picker closes. The files are then prepared one by one. */
  readonly pickFiles: (request: PickRequest) => Promise<PickFailure | undefined>;
  /** Call before taking `id` out of the form. Resolves to false if it is a camera shot and the user keeps it. */
  readonly discardDraft: (id: string) => Promise<boolean>;
  /** The creates for the picked files among `ids`. Commit them after the change that creates their player. */
  readonly getCreateChanges: (ids: readonly (string | null)[], fields: Partial<MediaFields>) => Change[];
}

/** The files picked in one form. They become media items only if the form commits `getCreateChanges`. */
export function useMediaDrafts(): MediaDrafts {
  const library = useMediaLibrary();
  const confirmCaptureDeletion = useCaptureQuestion();
  const [session] = useState(() => new DraftSession(library));
  const { isGalleryPending, preparingCount, refusedFiles } = useStore(session.store);
  const confirmAtClose = useEffectEvent((count: number) => confirmCaptureDeletion({ count, canKeepInMedia: true }));

  useEffect(() => () => void session.discardUnsavedFiles((count) => confirmAtClose(count)), [session]);

  return {
    isPreparing: isGalleryPending || preparingCount > 0,
    preparingCount,
    refusedFiles,
    pickFiles: (request) => session.pickFiles(request),
    discardDraft: (id) => session.discardDraft(id, (count) => confirmCaptureDeletion({ count })),
    getCreateChanges: (ids, fields) => session.getCreateChanges(ids, fields),
  };
}
