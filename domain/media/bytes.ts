/** Random access to a file, so that a large one is never held in memory. */
export interface ByteSource {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface BytePatch {
  readonly offset: number;
  readonly bytes: Uint8Array<ArrayBuffer>;
}

const ZERO_CHUNK_BYTES = 256 * 1024;
let zeroChunk: Uint8Array<ArrayBuffer> | undefined;

export function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Patches that zero the bytes from `start` up to `end`. They share one buffer, whatever the length. */
export function createZeroPatches(start: number, end: number): BytePatch[] {
  zeroChunk ??= new Uint8Array(ZERO_CHUNK_BYTES);
  const patches: BytePatch[] = [];
  for (let offset = start; offset < end; offset += ZERO_CHUNK_BYTES) {
    patches.push({ offset, bytes: zeroChunk.subarray(0, end - offset) });
  }
  return patches;
}
