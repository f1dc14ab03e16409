import { isActiveRecord, type Game, type StoredRecord } from '../../../domain/records';
import { isStoredRecord } from '../../../domain/sync/protocol';
import { parseStoredJson } from './keyValueStorage';

// The first line of a page is a JSON array of its records, in which each game has the length of its action log in
// place of the log. The logs follow, each after a line break. They are most of the cache, and slicing them out is much
// faster than parsing them as JSON strings. A page of format 1 is the array alone, with the logs inside it.

const SEPARATOR = '\n';

type GameHeader = Omit<Game, 'actions'> & { readonly actions: number };
type RecordHeader = StoredRecord | GameHeader;

export interface DecodedPage {
  /** Empty for a damaged page. */
  readonly records: readonly StoredRecord[];
  /** True for a page of format 1 that has games. */
  readonly isOutdated: boolean;
}

const DAMAGED_PAGE: DecodedPage = { records: [], isOutdated: false };

function isGame(record: StoredRecord): record is Game {
  return isActiveRecord(record, 'game');
}

function isGameHeader(header: RecordHeader): header is GameHeader {
  return 'actions' in header && typeof header.actions === 'number';
}

export function encodeCachePage(records: readonly StoredRecord[]): string {
  const headers = records.map((record) => (isGame(record) ? { ...record, actions: record.actions.length } : record));
  return [JSON.stringify(headers), ...records.filter(isGame).map((game) => game.actions)].join(SEPARATOR);
}

export function decodeCachePage(text: string): DecodedPage {
  const [firstLine = ''] = text.split(SEPARATOR, 1);
  const headers = parseStoredJson(firstLine);
  if (!Array.isArray(headers) || !headers.every(isStoredRecord)) return DAMAGED_PAGE;

  let logEnd = firstLine.length;
  const records = headers.map((header: RecordHeader): StoredRecord => {
    if (!isGameHeader(header)) return header;
    const logStart = logEnd + SEPARATOR.length;
    logEnd = logStart + header.actions;
    return { ...header, actions: text.slice(logStart, logEnd) };
  });
  if (logEnd !== text.length) return DAMAGED_PAGE;
  return { records, isOutdated: text.length === firstLine.length && records.some(isGame) };
}
