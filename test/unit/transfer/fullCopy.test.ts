import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { buildEntry, buildLoggedGame, buildMediaItem, buildPlayer } from '../../../dev/client/changeBuilders';
import { generateRecordsJson, getArchivePath, planArchiveParts } from '../../../domain/export/fullCopy';
import { DEFAULT_SETTINGS } from '../../../domain/sync/applyOperation';
import { writeArchive } from '../../../src/services/transfer/writeArchive';
import { TaskCancelledError } from '../../../src/utils/longTask';
import { createRecords } from '../../support/data/applyChanges';

const PHOTO_BYTES = randomBytes(3_000_000);
const player = buildPlayer({ firstName: 'Zoë' });
const changes = [
  player,
  ...buildLoggedGame(player.payload.id, {}, [{ type: 'goal', minute: 9 }]),
  ...Array.from({ length: 60 }, () => buildEntry(player.payload.id)),
  buildMediaItem({ sizeBytes: PHOTO_BYTES.length }),
];
const photo = { ...createRecords(changes, 'media')[0]!, url: 'local://private-address' };
const records = {
  account: null,
  settings: DEFAULT_SETTINGS,
  players: createRecords(changes, 'player'),
  games: createRecords(changes, 'game'),
  matches: [],
  journalEntries: createRecords(changes, 'entry'),
  media: [photo],
};

function createOpenFile() {
  const read = jest.fn(
    async (offset: number, length: number) => new Uint8Array(PHOTO_BYTES.subarray(offset, offset + length)),
  );
  return { uri: 'file:///photo.jpg', sizeBytes: PHOTO_BYTES.length, read, close: jest.fn() };
}

async function createArchive(options: Partial<Parameters<typeof writeArchive>[0]> = {}) {
  const chunks: Uint8Array[] = [];
  await writeArchive({
    recordsJson: generateRecordsJson(records, 1000),
    part: planArchiveParts(records.media)[0]!,
    openMediaFile: async () => createOpenFile(),
    write: async (bytes) => void chunks.push(bytes),
    reportProgress: async () => undefined,
    ...options,
  });
  return { chunks, files: unzipSync(Buffer.concat(chunks)) };
}

test('records.json holds every record, with a game’s actions decoded', async () => {
  const { files } = await createArchive();

  expect(JSON.parse(strFromU8(files['records.json']!))).toMatchObject({
    metadata: { format: 'bootnotes', formatVersion: 1, exportedAt: 1000, settings: { seasonStartMonth: 8 } },
    players: [{ firstName: 'Zoë' }],
    games: [{ points: 14, actions: [{ type: 'goal', category: 'attacking', minute: 9 }] }],
    journalEntries: records.journalEntries.map(({ id }) => ({ id })),
    media: [{ file: getArchivePath(photo) }],
  });
});

test('records.json holds no media address', async () => {
  expect(strFromU8((await createArchive()).files['records.json']!)).not.toContain(photo.url);
});

test('a media file is copied byte for byte', async () => {
  expect(PHOTO_BYTES.equals((await createArchive()).files[getArchivePath(photo)]!)).toBe(true);
});

test('a media file is written in chunks', async () => {
  const { chunks } = await createArchive();

  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(1_000_000);
});

test('a file that the device cannot get is listed', async () => {
  const { files } = await createArchive({ openMediaFile: async () => null });

  expect(strFromU8(files['missing-files.txt']!)).toBe(`${getArchivePath(photo)}\n`);
});

test('cancelling stops within a file and closes it', async () => {
  const file = createOpenFile();
  const reportProgress = async () => {
    if (file.read.mock.calls.length > 0) throw new TaskCancelledError();
  };

  await expect(createArchive({ openMediaFile: async () => file, reportProgress })).rejects.toThrow(TaskCancelledError);

  expect(file.read).toHaveBeenCalledTimes(1);
  expect(file.close).toHaveBeenCalledTimes(1);
});

test('5 GB of clips is split into parts that need no ZIP64', () => {
  const clips = Array.from({ length: 25 }, () => ({ ...photo, sizeBytes: 200e6 }));

  expect(planArchiveParts(clips).map((part) => part.sizeBytes)).toEqual([2e9, 2e9, 1e9]);
});
