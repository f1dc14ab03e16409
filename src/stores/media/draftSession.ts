import { createStore } from 'zustand/vanilla';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import type { FileRefusal } from '../../../domain/media/fileRefusals';
import type { MediaFields } from '../../../domain/schemas';
import type { Change } from '../../../domain/sync/changes';
import type { LocalFile } from '../../services/media/localFileStorage';
import type { GalleryOptions, MediaSource, PickedFile, PickFailure } from '../../services/media/pickerTypes';
import { createItemChange, type AddResult } from './localFiles';
import type { MediaLibrary } from './mediaLibrary';

export interface PickRequest extends GalleryOptions {
  readonly source: MediaSource;
  readonly onAdded: (id: string) => void;
}

export interface RefusedFile {
  readonly name: string | null;
  /** In the pick, from 1. */
  readonly position: number;
  readonly refusal: FileRefusal;
}

interface DraftState {
  /** The gallery stays pending while it downloads files from the cloud, after it has left the screen. */
  readonly isGalleryPending: boolean;
  readonly preparingCount: number;
  readonly refusedFiles: readonly RefusedFile[];
}

type ConfirmCaptureDeletion = (count: number) => Promise<boolean>;

/** The files picked while one form is open. */
export class DraftSession {
  readonly store = createStore<DraftState>(() => ({ isGalleryPending: false, preparingCount: 0, refusedFiles: [] }));
  private readonly picks: Promise<unknown>[] = [];
  private readonly preparations: Promise<string | null>[] = [];

  constructor(private readonly library: MediaLibrary) {}

  pickFiles(request: PickRequest): Promise<PickFailure | undefined> {
    this.store.setState({ refusedFiles: [] });
    const pick = request.source === 'gallery' ? this.pickFromGallery(request) : this.pickFromCamera(request);
    this.picks.push(pick);
    return pick;
  }

  getCreateChanges(ids: readonly (string | null)[], fields: Partial<MediaFields>): Change[] {
    return this.library.getDrafts(ids).map((file) => createItemChange(file, { ...this.getDefaultFields(), ...fields }));
  }

  async discardDraft(id: string, confirmDeletion: ConfirmCaptureDeletion): Promise<boolean> {
    const [draft] = this.library.getDrafts([id]);
    if (draft?.isFromCamera && !(await confirmDeletion(1))) return false;
    if (draft) void this.library.localFiles.removeFile(id);
    return true;
  }

  /** A camera shot that the user does not agree to delete becomes a media item of its own. */
  async discardUnsavedFiles(confirmDeletion: ConfirmCaptureDeletion): Promise<void> {
    // A picker can still be downloading from the cloud when its form closes.
    await Promise.all(this.picks);
    const drafts = this.library.getDrafts(await Promise.all(this.preparations));
    if (!this.library.isRunning) return;
    const captures = drafts.filter((draft) => draft.isFromCamera);
    const shouldKeepCaptures = captures.length > 0 && !(await confirmDeletion(captures.length));
    if (shouldKeepCaptures) this.library.createStandaloneItems(captures);
    for (const { id, isFromCamera } of drafts) {
      if (!isFromCamera || !shouldKeepCaptures) await this.library.localFiles.removeFile(id);
    }
  }

  private async pickFromCamera(request: PickRequest): Promise<PickFailure | undefined> {
    const kind = request.source === 'photoCamera' ? 'photo' : 'video';
    const { capture, failure } = await this.library.captures.openCamera(kind, this.getDefaultFields());
    this.preparations.push(this.trackPreparation(this.library.captures.keepCapture(capture), request));
    return failure;
  }

  private async pickFromGallery(request: PickRequest): Promise<PickFailure | undefined> {
    this.store.setState({ isGalleryPending: true });
    const { files, failure } = await this.library.dependencies.picker.pickFromGallery(request);
    this.store.setState({ isGalleryPending: false });
    // Items that are created together are ordered by id, so sorted ids keep the order of the pick.
    const ids = files.map(() => this.library.dependencies.createId()).sort();
    for (const [index, picked] of files.entries()) {
      // A browser and older Android pickers ignore the selection limit.
      const id = index < request.maxCount ? ids[index] : undefined;
      this.preparations.push(this.trackPreparation(this.addGalleryFile(id, picked, index + 1), request));
    }
    return failure;
  }

  private async addGalleryFile(
    id: string | undefined,
    picked: PickedFile,
    position: number,
  ): Promise<LocalFile | null> {
    const result: AddResult = id
      ? await this.library.localFiles.addFile(id, picked)
      : { refusal: { reason: 'tooMany' } };
    if ('file' in result) return result.file;
    this.library.dependencies.files.releaseTemporaryFile(picked.uri);
    const refusedFile = { name: picked.name, position, refusal: result.refusal };
    this.store.setState(({ refusedFiles }) => ({ refusedFiles: [...refusedFiles, refusedFile] }));
    return null;
  }

  private async trackPreparation(preparation: Promise<LocalFile | null>, request: PickRequest): Promise<string | null> {
    this.store.setState(({ preparingCount }) => ({ preparingCount: preparingCount + 1 }));
    try {
      const file = await preparation;
      if (file) request.onAdded(file.id);
      return file?.id ?? null;
    } finally {
      this.store.setState(({ preparingCount }) => ({ preparingCount: preparingCount - 1 }));
    }
  }

  private getDefaultFields(): MediaFields {
    const date = toCalendarDate(new Date(this.library.dependencies.getTime()));
    return { playerId: null, gameId: null, minute: null, eventType: 'other', date, caption: null };
  }
}
