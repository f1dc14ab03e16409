import { readFileSync } from 'node:fs';
import path from 'node:path';
import { guessMapping } from '../../../domain/import/columnMapping';
import { assertImportSize } from '../../../domain/import/fileErrors';
import { createOverlapAnswers } from '../../../domain/import/questions';
import { readSheet } from '../../../domain/import/readSheet';
import { INITIAL_DEFAULTS } from '../../../domain/import/types';
import { createLargeSheet, previewSheet } from '../../support/data/importSheets';
import { HAS_SAMPLES } from '../../support/data/sampleSeasons';

/** Previews one game against Oakfield, with further semicolon-separated columns. */
function previewRow(headers: string, cells: string, answers = {}) {
  return previewSheet(`Date;Opponent;${headers}\n2025-09-06;Oakfield;${cells}`, { answers });
}

(HAS_SAMPLES ? describe : describe.skip)('sample sheets', () => {
  const readSample = (fileName: string) => readFileSync(path.join(process.env.SAMPLES_DIR!, 'sheets', fileName));

  test('title-semicolons.csv', async () => {
    expect(await previewSheet(readSample('title-semicolons.csv'))).toMatchObject({
      games: [
        { points: 23, rating: 8.5 },
        { points: 3, rating: 6 },
        { points: 26, rating: null },
      ],
      skipped: [
        { line: 6, reason: 'didNotPlay' },
        { line: 9, reason: 'totalRow' },
      ],
      questions: [],
    });
  });

  test('two-header-rows.csv', async () => {
    const answers = createOverlapAnswers('yes');
    expect(await previewSheet(readSample('two-header-rows.csv'), { answers })).toMatchObject({
      games: [
        { points: 43, scoreFor: 4, scoreAgainst: 0 },
        { points: 31, scoreFor: 2, scoreAgainst: 2, competition: 'cup', homeAway: 'away' },
      ],
      skipped: [{ line: 5, reason: 'didNotPlay' }],
    });
  });

  test('month-first-no-minutes.csv', async () => {
    expect(await previewSheet(readSample('month-first-no-minutes.csv'))).toMatchObject({
      games: [
        { date: '2025-09-07', points: 0 },
        { date: '2025-09-14', points: 16, opponent: '=Castle Colts' },
        { date: '2025-10-05', points: 30, minutesPlayed: 0 },
      ],
      questions: [{ kind: 'competition', example: 'Metro D3' }],
    });
  });

  test('ambiguous-dates.csv', async () => {
    expect((await previewSheet(readSample('ambiguous-dates.csv'))).questions).toMatchObject([{ kind: 'dateOrder' }]);
  });
});

describe('files', () => {
  const CLEAN_SHEET =
    'Date,Opponent,Score,Minutes,Goals,Rating\n2025-09-06,Süd,3-1,50,2,8.5\n2025-09-13,Elm,0-0,45,0,6\n';

  test.each<[string, (text: string) => string]>([
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace('8.5', '8,5')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['pipes', (text) => text.replaceAll(',', '|')],
    ['mixed line ends', (text) => text.replace('\n', '\r').replace('\n', '\r\n')],
    ['a byte-order mark and a separator line', (text) => `\uFEFFsep=,\n${text}`],
    ['other letter case and spaces', (text) => text.replace('Date', 'DATE').replaceAll(',', ' ,\u00A0')],
    ['quotes after a space', (text) => text.replace(/,([^,\n]+)/g, ', "$1"')],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['title rows', (text) => `Zoë; U12; season\nPlayer:,Zoë,Date:,2025-12-01\n\n${text}`],
    ['a group header', (text) => `Fixture,,,Performance,,\n${text}`],
    ['empty and total rows', (text) => `${text},,,,,\n \nTotal,,,95,2,\n`],
    ['a repeated header', (text) => text.replace('2025-09-13', `${text.split('\n')[0]}\n2025-09-13`)],
    ['trailing separators on data rows', (text) => text.replace(/(\d)\n/g, '$1,\n')],
  ])('%s give the games of the clean file', async (_name, transformText) => {
    const { games } = await previewSheet(transformText(CLEAN_SHEET));

    expect(games).toMatchObject([
      { date: '2025-09-06', opponent: 'Süd', scoreFor: 3, scoreAgainst: 1, rating: 8.5, points: 23 },
      { date: '2025-09-13', opponent: 'Elm', scoreFor: 0, scoreAgainst: 0, rating: 6, points: 3 },
    ]);
  });

  test.each([
    ['Latin-1 text', Buffer.from(CLEAN_SHEET, 'latin1'), 'notUtf8'],
    ['UTF-16 text', Buffer.from('Date,Opponent', 'utf16le'), 'notUtf8'],
    ['a workbook', Buffer.from('PK\x03\x04\x14\x00\x06\x00', 'latin1'), 'notUtf8'],
    ['an empty file', Buffer.from(''), 'noGames'],
    ['a header alone', Buffer.from('Date,Opponent\n'), 'noGames'],
    ['an unclosed quote', Buffer.from(CLEAN_SHEET.replace('Süd', '"Süd')), 'brokenQuotes'],
    ['5,001 rows', Buffer.from(createLargeSheet(5001)), 'tooManyRows'],
  ])('%s is refused', (_name, bytes, reason) => {
    expect(() => readSheet(bytes)).toThrow(`reason=${reason}`);
  });

  test('a file over 5 MB is refused by its size', () => {
    expect(() => assertImportSize(5_000_001)).toThrow('reason=tooLarge');
  });

  test('rows under a different header are not read with the first header’s columns', async () => {
    const { skipped } = await previewSheet(
      'Date,Opponent,Goals\n2025-09-06,Oak,1\nDate,Opponent,Minutes\n2025-09-13,Elm,60',
    );

    expect(skipped).toEqual([
      { line: 3, reason: 'otherTable' },
      { line: 4, reason: 'otherTable' },
    ]);
  });
});

describe('columns', () => {
  const guessFields = (text: string) => guessMapping(readSheet(Buffer.from(text)).columns);

  test.each([
    'Match date,Opposition,Comp,Mins played,No. of goals,Assists,shots_on_target',
    'Fecha,Rival,Competición,Min. jugados,Goles,Asistencias,Tiros a puerta',
    'Datum,Gegner,Wettbewerb,Spielzeit (Min.),Tore,Vorlagen,Schüsse aufs Tor',
    'Date,Adversaire,Compétition,Temps de jeu,Buts,Passes décisives,Tirs cadrés',
    'Data,Avversario,Competizione,Minuti,Gol,Assist,Tiri in porta',
    'Data,Adversário,Competição,Minutos,Golos,Assistências,Remates à baliza',
  ])('recognises %s', (header) => {
    expect(guessFields(`${header}\n2025-09-06,Oak,Cup,60,1,0,2`).join()).toBe(
      'date,opponent,competition,minutesPlayed,goal,assist,shotOnTarget',
    );
  });

  test('"A" is the opponent’s score after "F", and assists elsewhere', () => {
    expect(guessFields('Date,Opp,G,A,F,A\n2025-09-06,Oak,1,2,4,0').slice(2)).toEqual([
      'goal',
      'assist',
      'scoreFor',
      'scoreAgainst',
    ]);
  });

  test.each(['Rating (1-5)', 'Goals (per 90)', 'Passes completed (%)', 'Note'])(
    'ignores %s in a German sheet',
    (name) => {
      expect(guessFields(`Datum,Gegner,${name}\n2025-09-06,Oak,2`)[2]).toBeNull();
    },
  );

  test.each([
    ['the team’s', ',,Team,Team,Ella\nDate,Opponent,Goals,Shots,Goals', [null, null, 'goal']],
    ['a sibling’s, named above', ',,Ella,Sam,Jo\nDate,Opponent,Goals,Goals,Goals', [null, null, null]],
    ['a sibling’s, in merged cells', 'Date,Opponent,Ella,Sam,Jo\n,,Goals,Goals,Goals', [null, null, null]],
  ])('figures that may be %s are not given to the player', (_name, header, expected) => {
    expect(guessFields(`${header}\n2025-09-06,Oak,4,12,1`).slice(2)).toEqual(expected);
  });

  test('a file with no header keeps its first row', () => {
    expect(readSheet(Buffer.from('2025-09-06,Oak\n2025-09-13,Elm')).rows).toHaveLength(2);
  });

  test('home and away team columns give the opponent, the venue and the order of the score', async () => {
    const { games } = await previewSheet('Datum;Heim;Gast;Ergebnis\n06.09.25;Grün;Au;3:1\n13.09.25;Ost;Grün;2:5');

    expect(games).toMatchObject([
      { opponent: 'Au', homeAway: 'home', scoreFor: 3 },
      { opponent: 'Ost', homeAway: 'away', scoreFor: 5 },
    ]);
  });
});

describe('cells', () => {
  test.each([
    '2025/9/16',
    '2025-09-16T10:30:00',
    '20250916',
    '45916',
    '16.09.25',
    '9/16/2025 10:30 AM',
    'Tue 16th Sept 2025',
    'September 16, 2025',
    '16-Sep-25',
    'mar, 16 de septiembre de 2025',
    'Di., 16. September 2025',
    'mar. 16 sept. 2025',
    '16 settembre 2025',
    '16 de setembro de 2025',
  ])('reads the date %s', async (text) => {
    expect(await previewSheet(`Date;Opponent\n${text};Oak`)).toMatchObject({
      games: [{ date: '2025-09-16' }],
      questions: [],
    });
  });

  test.each(['1-3', '1 – 3', '1:3 (0:2)', '01:03:00', '1x3', 'L 3-1', 'lost 1-3', '3-1 (L)', 'D 3-1', 'L 3-1 2OT'])(
    'reads the score %s as 1–3',
    async (text) => {
      expect((await previewRow('Result', text)).games).toMatchObject([{ scoreFor: 1, scoreAgainst: 3 }]);
    },
  );

  test.each(['70', '70,0', '70′', '70 mins', '68+2', '70:25', '01:10:00', '1h10'])(
    'reads %s as 70 minutes',
    async (text) => {
      expect((await previewRow('Minutes', text)).games).toMatchObject([{ minutesPlayed: 70 }]);
    },
  );

  test.each([
    ['Kreispokal', 'cup'],
    ['Amistoso', 'friendly'],
    ['Championnat U13', 'league'],
    ['Torneio de Verão', 'tournament'],
  ])('reads the competition %s', async (text, competition) => {
    expect(await previewRow('Competition', text)).toMatchObject({ games: [{ competition }], questions: [] });
  });

  test.each([
    ['vs Oak', 'at Elm'],
    ['Oak (H)', 'Elm (A)'],
  ])('takes the venue from %s and %s', async (first, second) => {
    const { games } = await previewSheet(`Date,Opponent\n2025-09-06,${first}\n2025-09-13,${second}`);

    expect(games).toMatchObject([
      { opponent: 'Oak', homeAway: 'home' },
      { opponent: 'Elm', homeAway: 'away' },
    ]);
  });

  test('an opponent whose name starts with Total is a game', async () => {
    expect((await previewSheet('Date,Opponent\n2025-09-06,Total Football')).games).toHaveLength(1);
  });

  test('the usual minutes apply only where a row has none', async () => {
    const defaults = { ...INITIAL_DEFAULTS, minutesPlayed: 60 };
    const { games } = await previewSheet('Date,Opponent,Min,Goals\n2025-09-06,Oak,,1\n2025-09-13,Elm,20,0', {
      defaults,
    });

    expect(games).toMatchObject([{ minutesPlayed: 60 }, { minutesPlayed: 20 }]);
  });

  test.each([
    ['2025-02-30,Elm,1-0,60,1,7', 'invalidDate'],
    ['13-Sep,Elm,1-0,60,1,7', 'missingYear'],
    [',Elm,1-0,60,1,7', 'missingDate'],
    ['2025-09-30,Total,,60,1,', 'totalRow'],
    ['2026-03-07,Elm,,,,', 'futureDate'],
    ['2025-09-13,,1-0,60,1,7', 'missingOpponent'],
    [`2025-09-13,${'x'.repeat(61)},1-0,60,1,7`, 'opponentTooLong'],
    ['2025-09-13,Elm,03-Jan,60,1,7', 'invalidScore'],
    ['2025-09-13,Elm,1-0,151,1,7', 'invalidMinutes'],
    ['2025-09-13,Elm,1-0,1:10,1,7', 'invalidMinutes'],
    ['2025-09-13,Elm,1-0,60,1.000,7', 'invalidCount'],
    ['2025-09-13,Elm,1-0,60,-1,7', 'invalidCount'],
    ['2025-09-13,Elm,1-0,60,2001,7', 'tooManyActions'],
    ['2025-09-13,Elm,1-0,60,1,11', 'invalidRating'],
    ['2025-09-13,Elm,1-0,60,1,7,5', 'extraCells'],
    ['2025-09-13,Elm,1-0,verletzt,,', 'didNotPlay'],
    ['2025-09-13,Elm,1-0,0,0,', 'didNotPlay'],
  ])('skips %s as %s', async (row, reason) => {
    const { skipped } = await previewSheet(`Date,Opponent,Score,Min,Goals,Rating\n2025-09-06,Oak,2-0,60,1,7\n${row}`);

    expect(skipped).toMatchObject([{ line: 3, reason }]);
  });
});

describe('questions', () => {
  test.each([
    ['dayFirst', '2025-04-03'],
    ['monthFirst', '2025-03-04'],
  ])('an ambiguous date follows the answer %s', async (dateOrder, date) => {
    const preview = await previewSheet('Date,Opponent\n03/04/2025,Oak', { answers: { dateOrder } });

    expect(preview).toMatchObject({ games: [{ date }], questions: [{ kind: 'dateOrder' }] });
  });

  test('one unambiguous date settles the order of the others', async () => {
    const preview = await previewSheet('Date,Opponent\n03/04/2025,Oak\n03/14/2025,Elm');

    expect(preview).toMatchObject({ games: [{ date: '2025-03-04' }, { date: '2025-03-14' }], questions: [] });
  });

  test.each([
    ['Competition', 'League Cup', 'competition:league cup', 'cup', { competition: 'cup' }],
    ['H/A', 'Park', 'venue:park', 'away', { homeAway: 'away' }],
    ['H/A;Score', 'A;1-3', 'scoreOrder', 'homeFirst', { scoreFor: 3 }],
    ['Rating', '7,3', 'ratingStep', 'round', { rating: 7.5 }],
    ['Goals;Shots;SoT', '2;4;3', 'shotsIncludeGoals', 'yes', { totals: { shotOnTarget: 1, shotOffTarget: 1 } }],
    ['Goals;Shots;SoT', '2;4;3', 'shotsIncludeGoals', 'no', { totals: { shotOnTarget: 3, shotOffTarget: 1 } }],
    ['Assists;Key passes', '1;3', 'keyPassesIncludeAssists', 'yes', { totals: { keyPass: 2 } }],
    ['Key passes;Passes completed', '2;10', 'passesIncludeAssists', 'yes', { totals: { passCompleted: 8 } }],
    ['Shots', '3', 'shotAttempts', 'failure', { totals: { shotOffTarget: 3 } }],
  ])('%s of %s asks %s, and follows the answer %s', async (headers, cells, id, answer, expected) => {
    expect((await previewRow(headers, cells)).games).toMatchObject([{ openQuestionIds: [id] }]);
    expect((await previewRow(headers, cells, { [id]: answer })).games).toMatchObject([
      { ...expected, openQuestionIds: [] },
    ]);
  });

  test('a row that contradicts overlapping totals is skipped', async () => {
    const { skipped } = await previewRow('Goals;SoT', '2;1', { shotsIncludeGoals: 'yes' });

    expect(skipped).toEqual([{ line: 2, reason: 'inconsistentTotals', column: 'SoT', value: '1' }]);
  });
});
