import { createDataView, readFourCharacterCode, readUint64, type ByteSource } from './bytes';

/** A box (QuickTime: atom) of an MP4 or MOV file. Offsets are from the start of the file. */
export interface Box {
  readonly type: string;
  readonly start: number;
  readonly payloadStart: number;
  readonly end: number;
}

export class MalformedVideoError extends Error {}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IN_LARGE_HEADER = 1;
/** These bound the work and memory that a garbled file can cause. */
const MAX_BOXES_PER_FILE = 20_000;
const MAX_PAYLOAD_BYTES = 1_000_000;

/** Walks a file's boxes by their headers, and reads no media data. Throws `MalformedVideoError` on a bad structure. */
export class BoxReader {
  private boxCount = 0;

  constructor(private readonly source: ByteSource) {}

  /** Lists the children of `parent`, or the top-level boxes. */
  async listBoxes(parent?: Box): Promise<Box[]> {
    const end = parent?.end ?? this.source.sizeBytes;
    const boxes: Box[] = [];
    // QuickTime may end a container with a four-byte terminator, so a short remainder is not an error.
    for (let offset = parent?.payloadStart ?? 0; offset + HEADER_BYTES <= end;) {
      const box = await this.readBox(offset, end);
      boxes.push(box);
      offset = box.end;
    }
    return boxes;
  }

  /** Follows `path` down from `parent`, taking the first box of each type. */
  async findBox(parent: Box, path: readonly string[]): Promise<Box | undefined> {
    let box: Box | undefined = parent;
    for (const type of path) box = box && (await this.listBoxes(box)).find((child) => child.type === type);
    return box;
  }

  async readPayload(box: Box): Promise<DataView> {
    const length = box.end - box.payloadStart;
    if (length > MAX_PAYLOAD_BYTES) throw new MalformedVideoError(`Box type=${box.type} has length=${length}`);
    return createDataView(await this.source.read(box.payloadStart, length));
  }

  private async readBox(start: number, parentEnd: number): Promise<Box> {
    this.boxCount += 1;
    if (this.boxCount > MAX_BOXES_PER_FILE) throw new MalformedVideoError(`boxCount exceeds ${MAX_BOXES_PER_FILE}`);

    const header = await this.source.read(start, LARGE_HEADER_BYTES);
    const view = createDataView(header);
    const sizeField = view.getUint32(0);
    const isLarge = sizeField === SIZE_IN_LARGE_HEADER && header.length === LARGE_HEADER_BYTES;
    const payloadStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = sizeField === SIZE_TO_END ? parentEnd : start + (isLarge ? readUint64(view, HEADER_BYTES) : sizeField);
    if (end < payloadStart || end > parentEnd) {
      throw new MalformedVideoError(`The box at start=${start} has end=${end}, with parentEnd=${parentEnd}`);
    }
    return { type: readFourCharacterCode(header, 4), start, payloadStart, end };
  }
}

export function getRequiredBox(boxes: readonly Box[], ...types: string[]): Box {
  const box = boxes.find(({ type }) => types.includes(type));
  if (!box) throw new MalformedVideoError(`No box has type=${types.join('|')}`);
  return box;
}
