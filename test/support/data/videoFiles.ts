import type { BytePatch, ByteSource } from '../../../domain/media/bytes';

export const LOCATION_TEXT = '+51.5560-000.2795/';
export const FRAME_DATA = 'frame data';

export function encodeUint32(...values: number[]) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export function buildBox(type: string, ...parts: (Buffer | string)[]) {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeUint32(payload.length + 8), Buffer.from(type, 'latin1'), payload]);
}

export function buildFileTypeBox(majorBrand: string, ...compatibleBrands: string[]) {
  return buildBox('ftyp', majorBrand, encodeUint32(0), ...compatibleBrands);
}

export function buildTrack(sampleFormat: string, tables: Buffer[] = [], boxes: Buffer[] = []) {
  const sampleTable = buildBox('stbl', buildBox('stsd', encodeUint32(0, 1), buildBox(sampleFormat)), ...tables);
  return buildBox('trak', buildBox('mdia', buildBox('minf', sampleTable)), ...boxes);
}

interface VideoOptions {
  durationSec?: number;
  mediaData?: string;
  fileBoxes?: Buffer[];
  movieBoxes?: Buffer[];
  trackBoxes?: Buffer[];
}

/** An MP4 with a valid structure and a location, but no decodable frames. Zeros appended to it keep it valid. */
export function buildVideo(options: VideoOptions = {}) {
  const { durationSec = 10, mediaData = FRAME_DATA, fileBoxes = [], trackBoxes = [] } = options;
  const movieBoxes = options.movieBoxes ?? [buildBox('udta', buildBox('©xyz', LOCATION_TEXT))];
  const movieHeader = buildBox('mvhd', encodeUint32(0, 0, 0, 1000, Math.round(durationSec * 1000)));
  const movie = buildBox('moov', movieHeader, buildTrack('avc1', [], trackBoxes), ...movieBoxes);
  return Buffer.concat([buildFileTypeBox('mp42', 'isom'), buildBox('mdat', mediaData), movie, ...fileBoxes]);
}

/** Reads `bytes`, followed by zeros up to `sizeBytes`. */
export function createByteSource(bytes: Buffer, sizeBytes = bytes.length): ByteSource {
  return {
    sizeBytes,
    async read(offset, length) {
      const chunk = Buffer.alloc(Math.max(0, Math.min(length, sizeBytes - offset)));
      chunk.set(bytes.subarray(offset, offset + chunk.length));
      return chunk;
    },
  };
}

export function applyPatches(bytes: Buffer, patches: readonly BytePatch[]) {
  const patched = Buffer.from(bytes);
  for (const patch of patches) patched.set(patch.bytes, patch.offset);
  return patched;
}
