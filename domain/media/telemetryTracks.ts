import { calculateSum } from '../utils/numbers';
import { readFourCharacterCode, readUint64 } from './bytes';
import { getRequiredBox, MalformedVideoError, type Box, type BoxReader } from './videoBoxes';

interface ByteRange {
  readonly start: number;
  readonly end: number;
}

/** Sample formats in which cameras log GPS positions as a track: GoPro, Google camera motion, DJI and Sony. */
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd', 'rtmd'];
const MAX_SAMPLES_PER_TRACK = 200_000;
/** A table's payload starts with its version, flags and entry count. */
const TABLE_HEADER_BYTES = 8;
const CHUNK_RUN_BYTES = 12;

async function readChunkOffsets(reader: BoxReader, tables: readonly Box[]): Promise<number[]> {
  const box = getRequiredBox(tables, 'stco', 'co64');
  const view = await reader.readPayload(box);
  const offsets: number[] = [];
  for (let index = 0; index < view.getUint32(4); index += 1) {
    offsets.push(
      box.type === 'co64'
        ? readUint64(view, TABLE_HEADER_BYTES + index * 8)
        : view.getUint32(TABLE_HEADER_BYTES + index * 4),
    );
  }
  return offsets;
}

async function readSampleSizes(reader: BoxReader, tables: readonly Box[]): Promise<number[]> {
  const view = await reader.readPayload(getRequiredBox(tables, 'stsz'));
  const uniformSize = view.getUint32(4);
  const sampleCount = view.getUint32(8);
  if (sampleCount > MAX_SAMPLES_PER_TRACK) throw new MalformedVideoError(`A track has sampleCount=${sampleCount}`);
  return Array.from({ length: sampleCount }, (_, index) => uniformSize || view.getUint32(12 + index * 4));
}

/** Maps the index of the first chunk of each run to the run's samples per chunk. */
async function readChunkRuns(reader: BoxReader, tables: readonly Box[]): Promise<Map<number, number>> {
  const view = await reader.readPayload(getRequiredBox(tables, 'stsc'));
  const runs = new Map<number, number>();
  for (let index = 0; index < view.getUint32(4); index += 1) {
    const offset = TABLE_HEADER_BYTES + index * CHUNK_RUN_BYTES;
    runs.set(view.getUint32(offset) - 1, view.getUint32(offset + 4));
  }
  return runs;
}

/** Returns where the samples of `track` lie if it is a telemetry track, and null for any other track. */
export async function findTelemetryRanges(reader: BoxReader, track: Box): Promise<ByteRange[] | null> {
  const sampleTable = await reader.findBox(track, ['mdia', 'minf', 'stbl']);
  if (!sampleTable) return null;
  const tables = await reader.listBoxes(sampleTable);
  const descriptions = await reader.readPayload(getRequiredBox(tables, 'stsd'));
  const descriptionBytes = new Uint8Array(descriptions.buffer, descriptions.byteOffset, descriptions.byteLength);
  if (!TELEMETRY_FORMATS.includes(readFourCharacterCode(descriptionBytes, TABLE_HEADER_BYTES + 4))) return null;

  const sampleSizes = await readSampleSizes(reader, tables);
  const chunkRuns = await readChunkRuns(reader, tables);
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  return (await readChunkOffsets(reader, tables)).map((start, chunkIndex) => {
    samplesPerChunk = chunkRuns.get(chunkIndex) ?? samplesPerChunk;
    const chunkSampleSizes = sampleSizes.slice(sampleIndex, sampleIndex + samplesPerChunk);
    sampleIndex += samplesPerChunk;
    return { start, end: start + calculateSum(chunkSampleSizes) };
  });
}
