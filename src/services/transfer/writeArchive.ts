import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { getArchivePath, type ArchivePart } from '../../../domain/export/fullCopy';
import type { TextChunk } from '../../../domain/export/textChunk';
import type { ReportProgress } from '../../utils/longTask';
import type { MediaReader } from '../media/mediaReader';
import type { OpenFile } from '../media/platformTypes';

const READ_CHUNK_BYTES = 512 * 1024;
/** The share of the progress bar for the records, when there are media files too. */
const RECORDS_PROGRESS_SHARE = 0.1;
const NO_BYTES = new Uint8Array(0);

type WriteBytes = (bytes: Uint8Array) => Promise<void>;

interface ArchiveOptions {
  readonly recordsJson: Iterable<TextChunk>;
  readonly part: ArchivePart;
  readonly openMediaFile: MediaReader['openMediaFile'];
  readonly write: WriteBytes;
  readonly reportProgress: ReportProgress;
}

/** fflate emits output synchronously. Each push is written out before the next, which bounds memory use. */
class ZipWriter {
  private readonly outputChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.outputChunks.push(chunk);
  });

  constructor(private readonly write: WriteBytes) {}

  async addText(path: string, chunks: Iterable<TextChunk>, reportProgress: ReportProgress): Promise<void> {
    const entry = new ZipDeflate(path, { level: 1 });
    this.zip.add(entry);
    for (const { text, progress } of chunks) {
      entry.push(strToU8(text));
      await this.flush();
      await reportProgress(progress);
    }
    entry.push(NO_BYTES, true);
  }

  /** Photos and videos are compressed already, so they are stored as they are. */
  async addFile(path: string, file: OpenFile, reportProgress: ReportProgress): Promise<void> {
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    let offset = 0;
    while (offset < file.sizeBytes) {
      const bytes = await file.read(offset, Math.min(READ_CHUNK_BYTES, file.sizeBytes - offset));
      if (bytes.length === 0) throw new Error(`The file for path=${path} ended at offset=${offset}`);
      offset += bytes.length;
      entry.push(bytes);
      await this.flush();
      await reportProgress(offset / file.sizeBytes);
    }
    entry.push(NO_BYTES, true);
  }

  async end(): Promise<void> {
    this.zip.end();
    await this.flush();
  }

  private async flush(): Promise<void> {
    for (const chunk of this.outputChunks.splice(0)) {
      if (chunk.length > 0) await this.write(chunk);
    }
  }
}

/** Streams one zip file to `write`. Resolves to the paths of the media files that this device could not get. */
export async function writeArchive({
  recordsJson,
  part,
  openMediaFile,
  write,
  reportProgress,
}: ArchiveOptions): Promise<string[]> {
  const zip = new ZipWriter(write);
  const recordsShare = part.media.length > 0 ? RECORDS_PROGRESS_SHARE : 1;
  await zip.addText('records.json', recordsJson, (progress) => reportProgress(progress * recordsShare));

  const missingPaths: string[] = [];
  let completedBytes = 0;
  for (const item of part.media) {
    const reportItemProgress: ReportProgress = (progress) =>
      reportProgress(
        recordsShare + ((1 - recordsShare) * (completedBytes + progress * item.sizeBytes)) / part.sizeBytes,
      );
    const file = await openMediaFile(item);
    if (file) {
      await zip.addFile(getArchivePath(item), file, reportItemProgress).finally(() => file.close());
    } else {
      missingPaths.push(getArchivePath(item));
      await reportItemProgress(1);
    }
    completedBytes += item.sizeBytes;
  }

  if (missingPaths.length > 0) {
    await zip.addText('missing-files.txt', [{ text: `${missingPaths.join('\n')}\n`, progress: 1 }], reportProgress);
  }
  await zip.end();
  return missingPaths;
}
