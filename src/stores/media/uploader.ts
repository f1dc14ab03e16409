import { focusManager } from '@tanstack/react-query';
import { getCallErrorReason } from '../../../domain/errorReasons';
import { storedFileSchema, type StoredFile } from '../../../domain/media/uploadProtocol';
import { isActiveRecord } from '../../../domain/records';
import type { LocalFile } from '../../services/media/localFileStorage';
import type { MediaStore } from '../../services/media/mediaStore';
import type { LocalFiles } from './localFiles';
import type { MediaDependencies, MediaStateStore } from './mediaState';

/** A transfer that reports no progress for this long has failed, and must not block the queued files. */
export const STALL_TIMEOUT_MS = 120_000;

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

/** Uploads local files one at a time: `startUpload`, the transfer, then `finishUpload`. Each step can be repeated. */
export class Uploader {
  /** Items that are ready or gone on the server, until a pull confirms it. */
  private readonly settledIds = new Set<string>();
  private activeController: AbortController | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: MediaDependencies,
    private readonly mediaStore: MediaStore,
    private readonly localFiles: LocalFiles,
    private readonly store: MediaStateStore,
  ) {}

  /** Rejects when the server cannot be reached, so that the caller retries later. */
  async uploadDueFiles(): Promise<void> {
    for (let file = this.findDueFile(); file; file = this.findDueFile()) {
      this.store.setState({ activeUpload: { mediaId: file.id, progress: file.stored ? 1 : 0 } });
      try {
        await this.uploadFile(file);
      } catch (error) {
        await this.handleRefusal(file.id, error);
      } finally {
        this.store.setState({ activeUpload: null });
      }
      if (!this.isStopped) this.dependencies.requestSync();
    }
  }

  abortIfDeleted(): void {
    const { activeUpload } = this.store.getState();
    if (activeUpload && !this.isUploadAllowed(activeUpload.mediaId)) this.activeController?.abort();
  }

  stop(): void {
    this.isStopped = true;
    this.activeController?.abort();
  }

  /** False after `stop`, since a later call would carry the next account's token. */
  private isUploadAllowed(mediaId: string): boolean {
    return !this.isStopped && isActiveRecord(this.dependencies.replica.view.getRecord(mediaId), 'media');
  }

  private findDueFile(): LocalFile | undefined {
    const { replica } = this.dependencies;
    if (replica.store.getState().isOffline) return undefined;
    return this.localFiles.listFiles().find(({ id, failure }) => {
      const item = replica.getConfirmed().records.get(id);
      const needsFile = isActiveRecord(item, 'media') && item.status !== 'ready' && !this.settledIds.has(id);
      return needsFile && failure === null && this.isUploadAllowed(id);
    });
  }

  private async uploadFile(file: LocalFile): Promise<void> {
    const { callFunction } = this.dependencies;
    const mediaId = file.id;
    if (!file.stored) await callFunction('startUpload', { mediaId });
    if (!this.isUploadAllowed(mediaId)) return;

    let hasLeftForeground = !focusManager.isFocused();
    const unsubscribeFromFocus = focusManager.subscribe(() => (hasLeftForeground = true));
    const stored = await this.transferFile(file).finally(unsubscribeFromFocus);
    if (!this.isUploadAllowed(mediaId)) return;
    // The system aborts a suspended app's transfers. They are retried automatically, as after a network error.
    if (!stored && hasLeftForeground) throw new Error(`The transfer of mediaId=${mediaId} was suspended`);

    // If this call fails too, the cause was the connection: the file stays queued instead of failing.
    await callFunction('finishUpload', { mediaId, stored });
    if (stored) this.settledIds.add(mediaId);
    else await this.localFiles.updateFile(mediaId, { failure: 'transferFailed' });
  }

  /** Resolves to null when the transfer fails, stalls or is aborted. */
  private async transferFile(file: LocalFile): Promise<StoredFile | null> {
    if (file.stored) return file.stored;
    const controller = new AbortController();
    this.activeController = controller;
    let stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    const reportProgress = (exactProgress: number): void => {
      if (this.activeController !== controller) return;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
      const progress = Math.floor(exactProgress * 100) / 100;
      if (progress === this.store.getState().activeUpload?.progress) return;
      this.store.setState({ activeUpload: { mediaId: file.id, progress } });
    };

    const transfer = this.sendFile(file, reportProgress, controller.signal).catch(() => null);
    const stored = await Promise.race([transfer, waitForAbort(controller.signal)]);
    clearTimeout(stallTimer);
    this.activeController = null;
    if (stored) await this.localFiles.updateFile(file.id, { stored });
    return stored;
  }

  private async sendFile(
    file: LocalFile,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<StoredFile | null> {
    const { kind, mimeType, sizeBytes } = file;
    const uri = await this.localFiles.getUri(file, 'original');
    const thumbnailUri = await this.localFiles.getUri(file, 'thumbnail');
    if (uri === null || thumbnailUri === null) return null;

    const stored = await this.mediaStore.upload({ uri, thumbnailUri, kind, mimeType, sizeBytes }, onProgress, signal);
    const validStored = storedFileSchema.safeParse(stored).data;
    if (validStored && !signal.aborted) return validStored;
    // No record will ever refer to this file.
    await this.dependencies.removalList.addIds([stored.remoteId]);
    return null;
  }

  private async handleRefusal(mediaId: string, error: unknown): Promise<void> {
    const reason = getCallErrorReason(error);
    if (this.isStopped || (reason !== 'gone' && reason !== 'storageFull')) throw error;
    const stored = this.localFiles.getFile(mediaId)?.stored;
    if (reason === 'gone') this.settledIds.add(mediaId);
    // In this order, an interruption can leave a stored file unused, but never an item whose file is removed.
    await this.localFiles.updateFile(mediaId, { stored: null, failure: reason === 'gone' ? null : reason });
    if (stored) await this.dependencies.removalList.addIds([stored.remoteId]);
  }
}
