import { randomUUID } from 'node:crypto';
import { CallError } from '../../../domain/errorReasons';
import type { MediaItem } from '../../../domain/records';
import type { MediaFields } from '../../../domain/schemas';
import type { CallableName } from '../../../src/services/callFunction';
import type { MediaPicker, MediaSource, PickedFile } from '../../../src/services/media/pickerTypes';
import { RemovalList } from '../../../src/services/media/removalList';
import { DraftSession } from '../../../src/stores/media/draftSession';
import { MediaLibrary } from '../../../src/stores/media/mediaLibrary';
import { createMemoryPlatform } from './memoryMediaPlatform';
import { createMemoryMediaStore } from './memoryMediaStore';
import type { MemoryServer } from './memoryServer';
import { TestPhone } from './testPhone';
import { buildVideo } from '../data/videoFiles';

/** Runs everything that is due within `durationMs`. Needs Jest's fake timers. */
export function runPendingWork(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's real media library on a `TestPhone`, with files, a picker and a store that a test controls. */
export class MediaPhone {
  library!: MediaLibrary;
  removalList!: RemovalList;
  /** The server handles this call, but its reply never arrives. */
  lostReplyName: CallableName | null = null;
  readonly platform = createMemoryPlatform();
  readonly mediaStore = createMemoryMediaStore();
  readonly upload = jest.fn(this.mediaStore.upload);
  readonly picker: jest.Mocked<MediaPicker> = {
    pickFromGallery: jest.fn(),
    capture: jest.fn(),
    getPendingCapture: jest.fn(async () => null),
    openSettings: null,
  };

  private constructor(
    readonly server: MemoryServer,
    readonly device: TestPhone,
  ) {}

  static async create(server: MemoryServer) {
    const phone = new MediaPhone(server, await TestPhone.create(server));
    await phone.restart();
    return phone;
  }

  async restart() {
    this.library?.stop();
    const connect = jest.spyOn(this.device.storage, 'connect');
    await this.device.restart();
    const storage = connect.mock.results.at(-1)!.value;
    this.removalList = new RemovalList(storage, randomUUID);
    this.library = new MediaLibrary({
      ...this.platform,
      replica: this.device.replica,
      requestSync: () => void this.device.sync(),
      callFunction: async (name, request) => {
        if (this.device.network === 'offline') throw new CallError('unreachable');
        const reply = await this.server.callFunction(name, request);
        if (name === this.lostReplyName) throw new CallError('timeout');
        return reply;
      },
      mediaStore: { ...this.mediaStore, upload: this.upload },
      picker: this.picker,
      storage,
      removalList: this.removalList,
      getTime: this.server.getTime,
      createId: randomUUID,
    });
    this.library.start();
    await runPendingWork(0);
    await this.sync();
  }

  /** Syncs, and lets uploads and removals run. */
  async sync() {
    await this.device.sync();
    await runPendingWork();
    await this.removalList.removeDueFiles(this.mediaStore);
  }

  createPickedFile(bytes: Buffer = buildVideo(), sizeBytes?: number): PickedFile {
    return { uri: this.platform.addTemporaryFile(bytes, sizeBytes), name: null };
  }

  /** Picks `files` in a new form, which stays open. */
  async pickFiles(files: PickedFile[], source: MediaSource = 'gallery', maxCount = 20) {
    this.picker.pickFromGallery.mockResolvedValue({ files });
    this.picker.capture.mockResolvedValue({ files });
    const session = new DraftSession(this.library);
    const ids: string[] = [];
    await session.pickFiles({ source, isPhotoOnly: false, maxCount, onAdded: (id) => ids.push(id) });
    await runPendingWork(0);
    return { session, ids, refusals: session.store.getState().refusedFiles.map((file) => file.refusal) };
  }

  /** Picks a video and saves the form. */
  async addVideo(sizeBytes = 1e6, fields: Partial<MediaFields> = {}) {
    const { session, ids } = await this.pickFiles([this.createPickedFile(buildVideo(), sizeBytes)]);
    await this.device.commit(...session.getCreateChanges(ids, fields));
    return ids[0]!;
  }

  /** Holds the next transfer, which ignores its abort signal, until the returned function is called. */
  holdNextTransfer() {
    let releaseTransfer!: () => void;
    const released = new Promise<void>((resolve) => (releaseTransfer = resolve));
    this.upload.mockImplementationOnce((file, onProgress) =>
      released.then(() => this.mediaStore.upload(file, onProgress)),
    );
    return releaseTransfer;
  }

  getServerItem(id: string) {
    return this.server.records.get(id) as MediaItem;
  }

  getUsedBytes() {
    return this.server.getAccount().storageUsedBytes;
  }
}
