import { buildEntry, buildMediaItem, buildPlayer } from '../../../dev/client/changeBuilders';
import { replaySeason } from '../../../dev/replay/replaySeason';
import { readSeasonFile } from '../../../dev/replay/seasonFile';
import { compareNewestFirst } from '../../../domain/ordering';
import type { Game, Player } from '../../../domain/records';
import { calculatePhotoEdge, listEntryPhotos, type BookEntry } from '../../../domain/share/bookJournal';
import { DEFAULT_DISCLOSURE, DISCLOSURE_OPTIONS, type Disclosure } from '../../../domain/share/disclosure';
import { buildGameReport, buildSeasonReport, type ReportSource } from '../../../domain/share/reports';
import {
  createGamePosterContent,
  createSeasonPosterContent,
  describePoster,
} from '../../../src/components/share/posterContent';
import { i18n } from '../../../src/i18n';
import { renderBook } from '../../../src/services/book/renderBook';
import { getFormatters } from '../../../src/utils/format';
import { SHARE_NAMESPACES } from '../../../src/utils/shareText';
import { applyChanges, createRecords } from '../../support/data/applyChanges';
import { buildGameHistory, createPointsFields, repeatFields, type GameFields } from '../../support/data/gameHistory';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { getSeasonPath, HAS_SAMPLES, readRawSeason, SEASON_FILE_NAMES } from '../../support/data/sampleSeasons';

const SEASON_YEAR = 2025;
const FULL_DISCLOSURE = { names: true, score: true, ratings: true, mistakes: true };
const text = { t: i18n.getFixedT('en', SHARE_NAMESPACES), formatters: getFormatters('en'), language: 'en' };
const [maya] = applyChanges([buildPlayer()]).values();

function createSource(playerGames: Game[], disclosure: Disclosure, playerFields: Partial<Player> = {}) {
  return { player: { ...(maya as Player), ...playerFields }, playerGames, seasonStartMonth: 8, disclosure };
}

function renderSeasonBook(source: ReportSource, entries: BookEntry[] = [], seasonYear = SEASON_YEAR) {
  return renderBook(text, { report: buildSeasonReport(source, seasonYear), entries, coverPhotoUri: null, fonts: [] });
}

function removeTags(markup: string) {
  return markup.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

function createGamePoster(source: ReportSource) {
  return createGamePosterContent(text, buildGameReport(source, source.playerGames[0]!));
}

describe.each(DISCLOSURE_OPTIONS)('two seasons that differ only in %s', (option) => {
  const totals = { shotOnTarget: 3, passCompleted: 12, dribbleWon: 6 };
  const baseGame = { opponent: 'Oakfield', scoreFor: 3, scoreAgainst: 1, rating: 8.5, totals };
  const differences: Record<typeof option, GameFields> = {
    names: { opponent: 'Northgate' },
    score: { scoreFor: 0, scoreAgainst: 7 },
    ratings: { rating: 2 },
    // The weights of these mistakes add up to 0.
    mistakes: { totals: { ...totals, shotOffTarget: 9, passLost: 3, dribbleLost: 1, errorLeadingToGoal: 1 } },
  };

  function renderOutputs(fields: GameFields, disclosure: Disclosure) {
    const games = buildGameHistory(repeatFields(10, { ...baseGame, ...fields }));
    const source = createSource(games, disclosure, { teamName: `Not ${games[0]!.opponent}` });
    const posters = [createGamePoster(source), createSeasonPosterContent(text, buildSeasonReport(source, SEASON_YEAR))];
    return [renderSeasonBook(source), ...posters.map((poster) => describePoster(poster) + poster.fileBaseName)];
  }

  test('give identical books, posters and file names with that option off', () => {
    const disclosure = { ...FULL_DISCLOSURE, [option]: false };
    expect(renderOutputs(differences[option], disclosure)).toEqual(renderOutputs({}, disclosure));
  });

  test('give different books and posters with only that option on', () => {
    const disclosure = { ...DEFAULT_DISCLOSURE, [option]: true };
    const outputs = [...renderOutputs(differences[option], disclosure), ...renderOutputs({}, disclosure)];
    expect(new Set(outputs).size).toBe(outputs.length);
  });
});

describe('a season of only negative Points', () => {
  const games = buildGameHistory([-3, -5].map(createPointsFields));

  test('has a book with no Points by default', () => {
    expect(removeTags(renderSeasonBook(createSource(games, DEFAULT_DISCLOSURE)))).not.toMatch(/Point|−/);
  });

  test('has a poster with no Points by default', () => {
    expect(describePoster(createGamePoster(createSource(games, DEFAULT_DISCLOSURE)))).not.toContain('Point');
  });

  test('has its true total with mistakes on', () => {
    expect(removeTags(renderSeasonBook(createSource(games, FULL_DISCLOSURE)))).toContain('−8 Points');
  });
});

test('the average includes a game whose negative Points are withheld', () => {
  const games = buildGameHistory([10, -4, 12].map(createPointsFields));
  expect(removeTags(renderSeasonBook(createSource(games, DEFAULT_DISCLOSURE)))).toContain('Average 6 ');
});

test('markup in every user field stays text', () => {
  const markup = `"></title></style><script>alert(1)</script>`;
  const games = buildGameHistory(repeatFields(2, { opponent: markup, totals: { goal: 1 } }));
  const source = createSource(games, FULL_DISCLOSURE, { firstName: markup, teamName: markup });
  const entry: BookEntry = {
    date: '2025-09-06',
    category: 'award',
    title: markup,
    paragraphs: [markup],
    photoUris: [],
  };

  expect(renderSeasonBook(source, [entry])).not.toContain('<script');
});

test('a goalkeeper’s scorecard starts with saves', () => {
  const games = buildGameHistory([{ totals: { save: 7, passCompleted: 2 } }]);
  const bookHtml = renderSeasonBook(createSource(games, DEFAULT_DISCLOSURE, { position: 'GK' }));
  expect(removeTags(bookHtml)).toContain('Scorecard Goalkeeping 7 Saves Passing');
});

test('a first goal in an earlier season is not a milestone again', () => {
  const games = buildGameHistory([{ date: '2025-05-03', totals: { goal: 1 } }, { totals: { goal: 1 } }]);
  expect(buildSeasonReport(createSource(games, DEFAULT_DISCLOSURE), SEASON_YEAR).milestones).toEqual([]);
});

test('every entry’s first photo comes before any entry’s second', () => {
  const player = buildPlayer();
  const media = [
    buildMediaItem({ kind: 'video', durationSec: 5 }),
    buildMediaItem(),
    buildMediaItem(),
    buildMediaItem(),
  ];
  const ids = media.map(({ payload }) => payload.id);
  const entries = [ids.slice(0, 3), ids.slice(3)].map((mediaIds) => buildEntry(player.payload.id, { mediaIds }));
  const changes = [player, ...media, ...entries];
  const photos = listEntryPhotos(createRecords(changes, 'entry'), createRecords(changes, 'media'));

  expect(photos.map(({ id }) => id)).toEqual([ids[1], ids[3], ids[2]]);
});

test('200 photos hold as many pixels as 40', () => {
  const countPixels = (photoCount: number) => photoCount * calculatePhotoEdge(photoCount) ** 2;
  expect(countPixels(200) / countPixels(40)).toBeCloseTo(1);
});

const testWithSamples = HAS_SAMPLES ? test : test.skip;

testWithSamples.each(SEASON_FILE_NAMES)('the 2017/18 book of %s prints the figures in the file', async (fileName) => {
  const games = await replaySeason(createMemoryServer(), await readSeasonFile(getSeasonPath(fileName)));
  const rawGames = readRawSeason(fileName).games.filter(({ date }) => date >= '2017-08-01' && date < '2018-08-01');
  const points = rawGames.reduce((sum, game) => sum + game.expected.points, 0);
  const minutes = rawGames.reduce((sum, game) => sum + game.minutesPlayed, 0);

  const bookHtml = renderSeasonBook(createSource(games.sort(compareNewestFirst), DEFAULT_DISCLOSURE), [], 2017);

  expect(removeTags(bookHtml).replaceAll(',', '')).toContain(
    `${points} Points ${rawGames.length} Games ${minutes} Minutes Points per game Average ${(points / rawGames.length).toFixed(1)}`,
  );
});
