import { createZeroPatches, readUint64, type BytePatch, type ByteSource } from './bytes';
import { findTelemetryRanges } from './telemetryTracks';
import { BoxReader, getRequiredBox, MalformedVideoError, type Box } from './videoBoxes';

interface VideoInspection {
  /** Null when the header states none, as in a fragmented file. */
  readonly durationSec: number | null;
  /** Applied in place, these remove the location. They change neither the file's size nor any offset in it. */
  readonly locationPatches: readonly BytePatch[];
}

/** `sefd` is Samsung's trailer. `free` and `skip` can hold an earlier copy of the metadata. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid', 'sefd', 'free', 'skip'];
const FREE_BOX_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));
const UNKNOWN_DURATION = 0xffffffff;

function createBlankingPatches(box: Box): BytePatch[] {
  return [{ offset: box.start + 4, bytes: FREE_BOX_TYPE }, ...createZeroPatches(box.payloadStart, box.end)];
}

function createMetadataPatches(boxes: readonly Box[]): BytePatch[] {
  return boxes.filter((box) => METADATA_BOX_TYPES.includes(box.type)).flatMap(createBlankingPatches);
}

async function createTrackPatches(reader: BoxReader, track: Box, dataBoxes: readonly Box[]): Promise<BytePatch[]> {
  const telemetryRanges = await findTelemetryRanges(reader, track);
  if (!telemetryRanges) return createMetadataPatches(await reader.listBoxes(track));

  const samplePatches = telemetryRanges.flatMap(({ start, end }) => {
    if (dataBoxes.some((box) => box.payloadStart <= start && end <= box.end)) return createZeroPatches(start, end);
    throw new MalformedVideoError(`The chunk at start=${start} lies outside the media data`);
  });
  // The samples come first: an interrupted run must still find their track.
  return [...samplePatches, ...createBlankingPatches(track)];
}

function readDurationSec(movieHeader: DataView): number | null {
  const hasLargeFields = movieHeader.getUint8(0) === 1;
  const timescale = movieHeader.getUint32(hasLargeFields ? 20 : 12);
  const duration = hasLargeFields ? readUint64(movieHeader, 24) : movieHeader.getUint32(16);
  const isUnknown = duration === 0 || movieHeader.getUint32(hasLargeFields ? 24 : 16) === UNKNOWN_DURATION;
  return timescale === 0 || isUnknown ? null : duration / timescale;
}

async function readVideo(reader: BoxReader): Promise<VideoInspection> {
  const fileBoxes = await reader.listBoxes();
  const dataBoxes = fileBoxes.filter((box) => box.type === 'mdat');
  const movieCount = fileBoxes.filter((box) => box.type === 'moov').length;
  if (dataBoxes.length === 0 || movieCount !== 1) {
    throw new MalformedVideoError(`The file has mdatCount=${dataBoxes.length} and moovCount=${movieCount}`);
  }

  const movieBoxes = await reader.listBoxes(getRequiredBox(fileBoxes, 'moov'));
  const patchGroups = [createMetadataPatches(fileBoxes), createMetadataPatches(movieBoxes)];
  for (const box of movieBoxes) {
    if (box.type === 'trak') patchGroups.push(await createTrackPatches(reader, box, dataBoxes));
  }
  const headerDurationSec = readDurationSec(await reader.readPayload(getRequiredBox(movieBoxes, 'mvhd')));
  const isFragmented = movieBoxes.some((box) => box.type === 'mvex');
  return { durationSec: isFragmented ? null : headerDurationSec, locationPatches: patchGroups.flat() };
}

/** Reads an MP4 or MOV file's structure. Resolves to null when the file is truncated or garbled. */
export async function inspectVideo(source: ByteSource): Promise<VideoInspection | null> {
  try {
    return await readVideo(new BoxReader(source));
  } catch (error) {
    // DataView throws RangeError when a box is shorter than the fields that it declares.
    if (error instanceof MalformedVideoError || error instanceof RangeError) return null;
    throw error;
  }
}
