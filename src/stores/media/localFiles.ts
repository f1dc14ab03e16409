import { FileRefusedError, type FileRefusal } from '../../../domain/media/fileRefusals';
import { PLAN_LIMITS } from '../../../domain/account/plans';
import { getStorageBytes, isTombstone } from '../../../domain/records';
import type { MediaFields } from '../../../domain/schemas';
import type { Change } from '../../../domain/sync/changes';
import {
  getLocalPath,
  getStoredFiles,
  type Capture,
  type LocalFile,
  type StoredCollection,
} from '../../services/media/localFileStorage';
import type { FileVariant } from '../../services/media/mediaStore';
import type { PickedFile } from '../../services/media/pickerTypes';
import { prepareFile, type PreparedFile } from '../../services/media/prepareFile';
import { createMutex } from '../../services/sync/mutex';
import type { MediaDependencies, MediaStateStore } from './mediaState';

const DELETION_DELAY_MS = 500;

interface AddOptions {
  readonly capture?: Capture;
  /** Skips the storage check. The server then refuses the upload until the file fits. */
  readonly canExceedPlan?: boolean;
}

export type AddResult = { readonly file: LocalFile } | { readonly refusal: FileRefusal };

export function createItemChange(file: LocalFile, fields: MediaFields): Change {
  const { id, kind, mimeType, sizeBytes, durationSec } = file;
  return { entity: 'media', op: 'create', payload: { ...fields, id, kind, mimeType, sizeBytes, durationSec } };
}

/** One account's prepared files: their bytes in the document directory, and a stored description of each. */
export class LocalFiles {
  private readonly storedFiles: StoredCollection<LocalFile>;
  /** One file is prepared at a time: each counts against the next one's storage check, and decoding takes memory. */
  private readonly runExclusive = createMutex();
  private isClosed = false;

  constructor(
    private readonly dependencies: MediaDependencies,
    private readonly store: MediaStateStore,
  ) {
    this.storedFiles = getStoredFiles(dependencies.storage, dependencies.replica.uid);
  }

  /** Drops a description whose file is missing, which an interrupted `addFile` or `removeFile` leaves behind. */
  load(): Promise<void> {
    this.isClosed = false;
    return this.runExclusive(async () => {
      const localFiles = new Map<string, LocalFile>();
      for (const file of (await this.storedFiles.load()).sort((left, right) => left.addedAt - right.addedAt)) {
        if (file.stored || (await this.getUri(file, 'original'))) localFiles.set(file.id, file);
        else await this.deleteFromDevice(file);
      }
      this.store.setState({ localFiles, isLoaded: true });
    });
  }

  /** After this nothing is written, so that late work cannot outlive an account's wipe. */
  close(): void {
    this.isClosed = true;
  }

  getFile(id: string): LocalFile | undefined {
    return this.store.getState().localFiles.get(id);
  }

  listFiles(): LocalFile[] {
    return [...this.store.getState().localFiles.values()];
  }

  getUri(file: LocalFile, variant: FileVariant): Promise<string | null> {
    return this.dependencies.files.getUri(this.getPath(file, variant));
  }

  /** What the plan has left once every local file is uploaded and every queued delete is applied. */
  getFreeBytes(): number {
    const { replica } = this.dependencies;
    const { account, records } = replica.getConfirmed();
    if (!account) return Infinity;
    let usedBytes = account.storageUsedBytes;
    for (const record of records.values()) {
      if (isTombstone(replica.view.getRecord(record.id))) usedBytes -= getStorageBytes(record);
    }
    for (const { id, sizeBytes } of this.listFiles()) {
      if (!isTombstone(replica.view.getRecord(id))) usedBytes += sizeBytes - getStorageBytes(records.get(id));
    }
    return PLAN_LIMITS[account.plan].storageBytes - usedBytes;
  }

  /** Checks `picked` and keeps a copy with no location. A refused file is left where it is. */
  addFile(id: string, picked: PickedFile, { capture, canExceedPlan }: AddOptions = {}): Promise<AddResult> {
    return this.runExclusive(async () => {
      try {
        const prepared = await prepareFile(
          this.dependencies,
          picked.uri,
          canExceedPlan ? Infinity : this.getFreeBytes(),
        );
        const { kind, mimeType, sizeBytes, durationSec } = prepared;
        const file: LocalFile = {
          id,
          name: capture ? null : picked.name,
          isFromCamera: capture !== undefined,
          addedAt: this.dependencies.getTime(),
          kind,
          mimeType,
          sizeBytes,
          durationSec,
          recoveryFields: capture?.fields ?? null,
          stored: null,
          failure: null,
        };
        await this.importFile(file, prepared);
        this.dependencies.files.releaseTemporaryFile(picked.uri);
        return { file };
      } catch (error) {
        return { refusal: error instanceof FileRefusedError ? error.refusal : { reason: 'unreadable' } };
      }
    });
  }

  async updateFile(id: string, fields: Partial<LocalFile>): Promise<void> {
    const file = this.getFile(id);
    if (!file || this.isClosed) return;
    this.putFileInStore({ ...file, ...fields });
    await this.storedFiles.save({ ...file, ...fields });
  }

  async removeFile(id: string): Promise<void> {
    const file = this.removeFileFromStore(id);
    if (file) await this.deleteFromDevice(file);
  }

  /** Lets images that are still loading the file finish first. A deletion that fails is repeated at the next start. */
  removeUploadedFile(id: string): void {
    const file = this.removeFileFromStore(id);
    if (file) setTimeout(() => this.deleteFromDevice(file).catch(() => undefined), DELETION_DELAY_MS);
  }

  /** The description is written first and the original is moved last, so a recording is never untracked. */
  private async importFile(file: LocalFile, prepared: PreparedFile): Promise<void> {
    const { files } = this.dependencies;
    if (this.isClosed) throw new FileRefusedError({ reason: 'saveFailed' });
    try {
      await this.storedFiles.save(file);
      await files.importFile(prepared.thumbnailUri, this.getPath(file, 'thumbnail'));
      await files.importFile(await files.patchFile(prepared.uri, prepared.patches), this.getPath(file, 'original'));
    } catch {
      await this.deleteFromDevice(file);
      throw new FileRefusedError({ reason: 'saveFailed' });
    }
    this.putFileInStore(file);
  }

  private async deleteFromDevice(file: LocalFile): Promise<void> {
    await this.dependencies.files.removePath(this.getPath(file, 'original'));
    await this.dependencies.files.removePath(this.getPath(file, 'thumbnail'));
    await this.storedFiles.remove(file.id);
  }

  private putFileInStore(file: LocalFile): void {
    this.store.setState(({ localFiles }) => ({ localFiles: new Map(localFiles).set(file.id, file) }));
  }

  private removeFileFromStore(id: string): LocalFile | undefined {
    const file = this.getFile(id);
    const localFiles = new Map(this.store.getState().localFiles);
    if (localFiles.delete(id)) this.store.setState({ localFiles });
    return file;
  }

  private getPath(file: LocalFile, variant: FileVariant): string {
    return getLocalPath(this.dependencies.replica.uid, file, variant);
  }
}
