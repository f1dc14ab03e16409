import fc from 'fast-check';
import { detectFileType } from '../../../domain/media/fileTypes';
import { inspectVideo } from '../../../domain/media/inspectVideo';
import {
  applyPatches,
  buildBox,
  buildFileTypeBox,
  buildTrack,
  buildVideo,
  createByteSource,
  encodeUint32,
  FRAME_DATA,
  LOCATION_TEXT,
} from '../../support/data/videoFiles';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };

async function removeLocation(video: Buffer) {
  return applyPatches(video, (await inspectVideo(createByteSource(video)))!.locationPatches);
}

/** Three GPS samples in two chunks, with frames between them. */
function buildActionCameraVideo(sampleFormat = 'gpmd') {
  const mediaData = LOCATION_TEXT + LOCATION_TEXT + FRAME_DATA + LOCATION_TEXT;
  const dataStart = buildVideo({ mediaData }).indexOf(mediaData);
  const tables = [
    buildBox('stsz', encodeUint32(0, LOCATION_TEXT.length, 3)),
    buildBox('stsc', encodeUint32(0, 2, 1, 2, 1, 2, 1, 1)),
    buildBox('stco', encodeUint32(0, 2, dataStart, dataStart + mediaData.lastIndexOf(LOCATION_TEXT))),
  ];
  return buildVideo({ mediaData, movieBoxes: [buildTrack(sampleFormat, tables), buildBox('udta', LOCATION_TEXT)] });
}

describe('detectFileType', () => {
  test.each([
    ['JPEG', Buffer.from('ffd8ffe1000045786966000000', 'hex')],
    ['PNG', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['WebP', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
    ['HEIC', buildFileTypeBox('heic', 'mif1')],
    ['HEIC', buildFileTypeBox('mif1', 'heic')],
    ['MP4', buildFileTypeBox('XAVC', 'mp42')],
    ['MOV', buildFileTypeBox('qt  ')],
    ['MOV', buildBox('mdat', FRAME_DATA)],
  ])('recognises %s', (format, header) => {
    expect(detectFileType(header)?.format).toBe(format);
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['GIF', Buffer.from('GIF89a\0\0\0\0\0\0\0')],
    ['AVI', Buffer.from('RIFF\0\0\0\0AVI LIST')],
    ['WebM', Buffer.from('1a45dfa39f4286810142f781', 'hex')],
    ['AVIF', buildFileTypeBox('avif', 'mif1', 'iso8')],
    ['M4A audio', buildFileTypeBox('M4A ', 'isom')],
    ['Canon raw', buildFileTypeBox('crx ', 'isom')],
  ])('refuses %s', (_name, header) => {
    expect(detectFileType(header)).toBeNull();
  });
});

describe('inspectVideo', () => {
  const placements = ['udta', 'meta', 'uuid', 'free'].flatMap((type) =>
    ['fileBoxes', 'movieBoxes', 'trackBoxes'].map((level) => [type, level]),
  );

  test.each(placements)(
    'turns %s among the %s into a zeroed free box, and changes nothing else',
    async (type, level) => {
      const video = buildVideo({ movieBoxes: [], [level]: [buildBox(type, LOCATION_TEXT)] });
      const expected = buildVideo({ movieBoxes: [], [level]: [buildBox('free', Buffer.alloc(LOCATION_TEXT.length))] });
      expect(await removeLocation(video)).toEqual(expected);
    },
  );

  test('keeps the 64-bit size of a box that it blanks', async () => {
    const buildLargeBox = (type: string, payload: Buffer) =>
      Buffer.concat([encodeUint32(1), Buffer.from(type), encodeUint32(0, 16 + payload.length), payload]);
    const video = buildVideo({ movieBoxes: [buildLargeBox('udta', Buffer.alloc(600_000, LOCATION_TEXT))] });
    const expected = buildVideo({ movieBoxes: [buildLargeBox('free', Buffer.alloc(600_000))] });
    expect((await removeLocation(video)).equals(expected)).toBe(true);
  });

  test.each(['gpmd', 'camm'])('zeroes the samples of a %s track and keeps the frames between them', async (format) => {
    const cleaned = await removeLocation(buildActionCameraVideo(format));
    const zeroedSample = '\0'.repeat(LOCATION_TEXT.length);
    expect(cleaned.toString('latin1')).toContain(`mdat${zeroedSample}${zeroedSample}${FRAME_DATA}${zeroedSample}`);
    expect(cleaned.includes(format)).toBe(false);
  });

  test('reads the duration from the movie header', async () => {
    expect(await inspectVideo(createByteSource(buildVideo({ durationSec: 0.5 })))).toMatchObject({ durationSec: 0.5 });
  });

  test('does not trust the header duration of a fragmented file', async () => {
    const video = buildVideo({ durationSec: 2, movieBoxes: [buildBox('mvex')] });
    expect(await inspectVideo(createByteSource(video))).toMatchObject({ durationSec: null });
  });

  test('reads under a kilobyte of a 200 MB file', async () => {
    const source = createByteSource(buildVideo(), 200e6);
    const read = jest.spyOn(source, 'read');
    expect(await inspectVideo(source)).not.toBeNull();
    expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(1000);
  });

  test('refuses a file that exceeds the box limit', async () => {
    const video = buildVideo({ fileBoxes: [Buffer.alloc(8 * 30_000, buildBox('wide'))] });
    expect(await inspectVideo(createByteSource(video))).toBeNull();
  });

  test('refuses a file truncated at any byte', async () => {
    const video = buildActionCameraVideo();
    for (let length = 0; length < video.length; length += 1) {
      expect(await inspectVideo(createByteSource(video.subarray(0, length)))).toBeNull();
    }
  });

  test('refuses a garbled file, or patches it within its bounds so that nothing is left to remove', async () => {
    const video = buildActionCameraVideo();
    const mutations = fc.array(fc.tuple(fc.nat(video.length - 1), fc.nat(255)), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(mutations, async (changedBytes) => {
        const garbled = Buffer.from(video);
        for (const [offset, value] of changedBytes) garbled[offset] = value;
        const inspection = await inspectVideo(createByteSource(garbled));
        if (!inspection) return;
        const cleaned = applyPatches(garbled, inspection.locationPatches);
        expect((await removeLocation(cleaned)).equals(cleaned)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses random bytes behind a valid header', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
        expect(await inspectVideo(createByteSource(Buffer.concat([buildFileTypeBox('isom'), bytes])))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
