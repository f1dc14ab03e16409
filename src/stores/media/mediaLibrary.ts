import { isActiveRecord } from '../../../domain/records';
import type { LocalFile } from '../../services/media/localFileStorage';
import { createMediaReader, type GetMediaUri, type MediaReader } from '../../services/media/mediaReader';
import { createRetryingTask } from '../../services/media/retryingTask';
import { Captures } from './captures';
import { createItemChange, LocalFiles } from './localFiles';
import { createMediaStateStore, type MediaDependencies } from './mediaState';
import { Reconciler } from './reconciler';
import { Uploader } from './uploader';

/** One account's media files on this device. It runs beside the replica's sync, and never delays it. */
export class MediaLibrary {
  readonly store = createMediaStateStore();
  readonly localFiles: LocalFiles;
  readonly captures: Captures;
  readonly reader: MediaReader;
  private stopWorkers: (() => void)[] | null = null;

  /** Prefers the local file, so that an item shows before it is uploaded. */
  readonly getUri: GetMediaUri = async (mediaId, variant) => {
    const file = this.localFiles.getFile(mediaId);
    if (file) return this.localFiles.getUri(file, variant);
    const { replica, mediaStore } = this.dependencies;
    const item = replica.view.getRecord(mediaId);
    return mediaStore && isActiveRecord(item, 'media') && item.remoteId
      ? mediaStore.urlFor(item.remoteId, variant)
      : null;
  };

  constructor(readonly dependencies: MediaDependencies) {
    this.localFiles = new LocalFiles(dependencies, this.store);
    this.captures = new Captures(dependencies, this.localFiles, this.store);
    this.reader = createMediaReader(dependencies, this.getUri);
  }

  get isRunning(): boolean {
    return this.stopWorkers !== null;
  }

  /** `onRecovered` receives the number of files that an interrupted run left with no item, and that now have one. */
  start(onRecovered?: (fileCount: number) => void): void {
    const stopWorkers: (() => void)[] = [];
    const startup = createRetryingTask(async () => {
      await this.localFiles.load();
      const recoveredCount = await this.recoverFiles();
      if (this.stopWorkers !== stopWorkers) return;
      stopWorkers.push(...this.startReconciler(), ...this.startUploader());
      if (recoveredCount > 0) onRecovered?.(recoveredCount);
    });
    stopWorkers.push(startup.stop);
    this.stopWorkers = stopWorkers;
    startup.requestRun();
  }

  stop(): void {
    for (const stopWorker of this.stopWorkers ?? []) stopWorker();
    this.stopWorkers = null;
    this.localFiles.close();
  }

  /** The local files among `ids` that have no item yet. */
  getDrafts(ids: readonly (string | null)[]): LocalFile[] {
    const { view } = this.dependencies.replica;
    return ids.flatMap((id) => (id !== null && !view.getRecord(id) && this.localFiles.getFile(id)) || []);
  }

  /** Creates items with no form, from each file's recovery fields. Returns how many it created. */
  createStandaloneItems(files: readonly LocalFile[]): number {
    const changes = files.flatMap((file) => (file.recoveryFields ? createItemChange(file, file.recoveryFields) : []));
    return changes.length > 0 && this.dependencies.replica.commit(changes).outcome === 'queued' ? changes.length : 0;
  }

  /** Repeating a create is harmless, so this need not wait for a pull to tell whether the server has the item. */
  private async recoverFiles(): Promise<number> {
    const isViewComplete = this.dependencies.replica.getConfirmed().syncedAt !== null;
    const drafts = this.getDrafts(this.localFiles.listFiles().map((file) => file.id));
    const draftCount = this.createStandaloneItems(drafts);
    for (const draft of drafts) {
      if (!draft.recoveryFields) await this.localFiles.removeFile(draft.id);
    }
    const capturedFiles = await this.captures.recoverCaptures();
    const captureCount = this.createStandaloneItems(this.getDrafts(capturedFiles.map((file) => file.id)));
    return captureCount + (isViewComplete ? draftCount : 0);
  }

  private startReconciler(): (() => void)[] {
    const reconciler = new Reconciler(this.dependencies, this.localFiles);
    const task = createRetryingTask(() => reconciler.reconcileFiles());
    task.requestRun();
    return [this.dependencies.replica.store.subscribe(task.requestRun), task.stop, () => reconciler.stop()];
  }

  private startUploader(): (() => void)[] {
    const { replica, mediaStore } = this.dependencies;
    if (!mediaStore) return [];
    const uploader = new Uploader(this.dependencies, mediaStore, this.localFiles, this.store);
    const task = createRetryingTask(() => uploader.uploadDueFiles());
    task.requestRun();
    return [
      replica.store.subscribe((queue, previousQueue) => {
        uploader.abortIfDeleted();
        if (previousQueue.isOffline && !queue.isOffline) task.forceRun();
        else task.requestRun();
      }),
      this.store.subscribe((state, previousState) => {
        if (state.localFiles !== previousState.localFiles) task.forceRun();
      }),
      task.stop,
      () => uploader.stop(),
    ];
  }
}
