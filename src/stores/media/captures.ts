import type { MediaFields, MediaKind } from '../../../domain/schemas';
import {
  getStoredCaptures,
  type Capture,
  type LocalFile,
  type StoredCollection,
} from '../../services/media/localFileStorage';
import type { PickFailure } from '../../services/media/pickerTypes';
import type { LocalFiles } from './localFiles';
import type { MediaDependencies, MediaStateStore, RefusedCapture } from './mediaState';

/** Uses the camera so that its result, which is the only copy, survives a refusal and the app being killed. */
export class Captures {
  private readonly storedCaptures: StoredCollection<Capture>;

  constructor(
    private readonly dependencies: MediaDependencies,
    private readonly localFiles: LocalFiles,
    private readonly store: MediaStateStore,
  ) {
    this.storedCaptures = getStoredCaptures(dependencies.storage, dependencies.replica.uid);
  }

  /** Resolves when the camera closes. Pass the capture to `keepCapture`, whatever the outcome. */
  async openCamera(kind: MediaKind, fields: MediaFields): Promise<{ capture: Capture; failure?: PickFailure }> {
    const draft: Capture = { id: this.dependencies.createId(), kind, fields, picked: null };
    await this.saveCapture(draft);
    const { files, failure } = await this.dependencies.picker.capture(kind);
    const capture = { ...draft, picked: files[0] ?? null };
    if (capture.picked) await this.saveCapture(capture);
    return { capture, failure };
  }

  /** Resolves to null when the camera took nothing, or when the file is refused and so joins `refusedCaptures`. */
  async keepCapture(capture: Capture, canExceedPlan = false): Promise<LocalFile | null> {
    const { picked } = capture;
    const result = picked && (await this.localFiles.addFile(capture.id, picked, { capture, canExceedPlan }));
    if (picked && result && 'refusal' in result) {
      const refused = { ...capture, picked, refusal: result.refusal };
      this.store.setState(({ refusedCaptures }) => ({ refusedCaptures: [...refusedCaptures, refused] }));
      return null;
    }
    await this.storedCaptures.remove(capture.id);
    return this.localFiles.getFile(capture.id) ?? null;
  }

  /** Keeps a capture that exceeds the storage limit. It stays on this device until it fits. */
  keepRefusedCapture({ refusal, ...capture }: RefusedCapture): Promise<LocalFile | null> {
    this.clearRefusal(capture.id);
    return this.keepCapture(capture, true);
  }

  async discardRefusedCapture({ id, picked }: RefusedCapture): Promise<void> {
    this.clearRefusal(id);
    await this.storedCaptures.remove(id);
    this.dependencies.files.releaseTemporaryFile(picked.uri);
  }

  /** Turns the captures that an earlier run left unfinished into local files. */
  async recoverCaptures(): Promise<LocalFile[]> {
    const recoveredFiles: LocalFile[] = [];
    for (const capture of await this.storedCaptures.load()) {
      const picked = capture.picked ?? (await this.dependencies.picker.getPendingCapture().catch(() => null));
      const isRecoverable = picked && !this.localFiles.getFile(capture.id) && (await this.canOpenFile(picked.uri));
      if (isRecoverable) await this.saveCapture({ ...capture, picked });
      const file = await this.keepCapture({ ...capture, picked: isRecoverable ? picked : null });
      if (file) recoveredFiles.push(file);
    }
    return recoveredFiles;
  }

  private clearRefusal(id: string): void {
    this.store.setState((state) => ({ refusedCaptures: state.refusedCaptures.filter((other) => other.id !== id) }));
  }

  /** A failed write costs only the recovery after a kill, so it must not keep the camera from being used. */
  private saveCapture(capture: Capture): Promise<void> {
    return this.storedCaptures.save(capture).catch(() => undefined);
  }

  private async canOpenFile(uri: string): Promise<boolean> {
    const file = await this.dependencies.files.openFile(uri).catch(() => null);
    file?.close();
    return file !== null;
  }
}
