import Papa from 'papaparse';
import { ACTION_DEFINITIONS, ACTION_TYPES } from '../games/actionTypes';
import { getGameResult } from '../games/gameResult';
import { compareNewestFirst } from '../ordering';
import type { Game, Player } from '../records';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { getTimeline } from '../games/timeline';
import { ACTION_HEADERS, FIXTURE_HEADERS, GAME_ID_HEADER, RESULT_HEADERS, TOTAL_HEADERS } from './csvHeaders';
import { escapeFormulas } from './formulaEscape';
import type { TextChunk } from './textChunk';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const GAMES_PER_CHUNK = 25;

type CellValue = string | number | null;
export type CsvTable = 'games' | 'actions';

interface CsvSource {
  readonly players: readonly Player[];
  readonly finishedGames: readonly Game[];
  /** Spreadsheets in such regions also expect semicolons between cells. */
  readonly usesDecimalComma: boolean;
}

function createGameRows(game: Game): CellValue[][] {
  const { scoreFor = null, scoreAgainst = null } = getGameResult(game) ?? {};
  const totals = ACTION_TYPES.map((type) => game.tally[type] ?? 0);
  return [
    [game.competition, game.homeAway, scoreFor, scoreAgainst, game.minutesPlayed, game.rating, game.points, ...totals],
  ];
}

function createActionRows(game: Game): CellValue[][] {
  return getTimeline(game).map(({ minute, type }) => {
    const { category, weight } = ACTION_DEFINITIONS[type];
    return [minute, type, category, weight];
  });
}

const TABLES = {
  games: {
    headers: [...RESULT_HEADERS, ...ACTION_TYPES.map((type) => TOTAL_HEADERS[type])],
    createRows: createGameRows,
  },
  actions: { headers: ACTION_HEADERS, createRows: createActionRows },
};

/** Numbers players who share a first name, so that their rows can be told apart. */
function createPlayerLabels(players: readonly Player[]): Map<string, string> {
  return new Map(
    players.map((player) => {
      const namesakes = players.filter((other) => other.firstName.toLowerCase() === player.firstName.toLowerCase());
      const suffix = namesakes.length > 1 ? ` (${namesakes.indexOf(player) + 1})` : '';
      return [player.id, player.firstName + suffix];
    }),
  );
}

function formatCell(value: CellValue, usesDecimalComma: boolean): string {
  if (typeof value !== 'number') return escapeFormulas(value ?? '');
  return usesDecimalComma ? String(value).replace('.', ',') : String(value);
}

/** Yields the file in chunks, oldest game first. */
export function* generateCsv(
  table: CsvTable,
  { players, finishedGames, usesDecimalComma }: CsvSource,
): Generator<TextChunk> {
  const { headers, createRows } = TABLES[table];
  const playerLabels = createPlayerLabels(players);
  const formatCells = (values: CellValue[]): string[] => values.map((value) => formatCell(value, usesDecimalComma));
  const joinRows = (rows: string[][]): string =>
    Papa.unparse(rows, { delimiter: usesDecimalComma ? ';' : ',', newline: LINE_END }) + LINE_END;

  function formatGameRows(game: Game): string[][] {
    const fixtureCells = formatCells([playerLabels.get(game.playerId) ?? '', game.date, game.opponent]);
    const idCell = formatCell(game.id, usesDecimalComma);
    return createRows(game).map((row) => [...fixtureCells, ...formatCells(row), idCell]);
  }

  const headerRow = formatCells([...FIXTURE_HEADERS, ...headers, GAME_ID_HEADER]);
  yield { text: BYTE_ORDER_MARK + joinRows([headerRow]), progress: 0 };

  const chunks = splitIntoChunks([...finishedGames].sort(compareNewestFirst).reverse(), GAMES_PER_CHUNK);
  for (const [index, games] of chunks.entries()) {
    const rows = games.flatMap(formatGameRows);
    if (rows.length > 0) yield { text: joinRows(rows), progress: (index + 1) / chunks.length };
  }
}
