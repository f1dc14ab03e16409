import { toSearchKey } from '../utils/text';
import type { Disclosure } from './disclosure';

export const REDACTION_MARK = '[…]';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]s\b)?/gu;
const DISTINCTIVE_WORD_PATTERN = /^[\p{L}\p{M}]{4}/u;
const CAPITALISED_PATTERN = /^\p{Lu}/u;
const NAME_SEPARATOR_PATTERN = /^[^\n,;]{1,3}$/;
/** Matches a whole sequence, so that no part of a date or a 4-4-2 is taken for a score or rating. */
const DASHED_NUMBERS_PATTERN = /\b\d+(?:(?:[-–—:]\d+)+| ?[-–—] ?\d+\b(?![-–—]\d))/g;
const SLASHED_NUMBERS_PATTERN = /\b\d+(?:[.,]\d)?(?: ?\/ ?\d+)+/g;
/** A colon followed by two digits is a time of day. */
const SCORE_PATTERN = /^\d{1,2}(?: ?[-–—] ?\d{1,2}|:\d)$/;
const RATING_PATTERN = /^\d{1,2}(?:[.,]\d)? ?\/ ?10$/;

export type RedactText = (text: string) => string;

interface NameIndex {
  /** The word that a name is shortened to, such as "Castle" of "Castle Colts U12". It matches in any case. */
  readonly mainWordKeys: Set<string>;
  /** Words such as "Town" are also common nouns, so they match only when capitalised. */
  readonly distinctiveWordKeys: Set<string>;
  /** Adjacent words of a name, which extend a match to the whole name. */
  readonly wordPairKeys: Set<string>;
}

interface Word {
  readonly key: string;
  readonly start: number;
  readonly end: number;
  readonly isMatch: boolean;
}

/** Ignores case, accents and a plural or possessive ending. */
function createWordKey(word: string): string {
  return toSearchKey(word).replace(/(..)s$/, '$1');
}

function createNameIndex(teamNames: readonly string[]): NameIndex {
  const index: NameIndex = { mainWordKeys: new Set(), distinctiveWordKeys: new Set(), wordPairKeys: new Set() };
  for (const name of new Set(teamNames)) {
    const words: string[] = name.match(WORD_PATTERN) ?? [];
    const distinctiveWords = words.filter((word) => DISTINCTIVE_WORD_PATTERN.test(word));
    const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');
    const mainWord = distinctiveWords[0] ?? longestWord;
    if (mainWord.length > 1) index.mainWordKeys.add(createWordKey(mainWord));
    for (const word of distinctiveWords) index.distinctiveWordKeys.add(createWordKey(word));

    const keys = words.map(createWordKey);
    keys.slice(1).forEach((key, previousIndex) => index.wordPairKeys.add(`${keys[previousIndex]} ${key}`));
  }
  return index;
}

function parseWords(text: string, index: NameIndex): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => {
    const [word] = match;
    const key = createWordKey(word);
    const isMatch =
      index.mainWordKeys.has(key) || (index.distinctiveWordKeys.has(key) && CAPITALISED_PATTERN.test(word));
    return { key, start: match.index, end: match.index + word.length, isMatch };
  });
}

/** Merges words that are also adjacent in a name. A merged word has the key of its last part. */
function mergeNameWords(text: string, words: readonly Word[], index: NameIndex): Word[] {
  const mergedWords: Word[] = [];
  for (const word of words) {
    const previous = mergedWords.at(-1);
    const continuesName =
      previous !== undefined &&
      index.wordPairKeys.has(`${previous.key} ${word.key}`) &&
      NAME_SEPARATOR_PATTERN.test(text.slice(previous.end, word.start));
    if (continuesName) {
      mergedWords[mergedWords.length - 1] = {
        ...word,
        start: previous.start,
        isMatch: previous.isMatch || word.isMatch,
      };
    } else {
      mergedWords.push(word);
    }
  }
  return mergedWords;
}

function redactNames(text: string, index: NameIndex, playerName: string): string {
  const playerKey = createWordKey(playerName);
  const matches = mergeNameWords(text, parseWords(text, index), index).filter(
    ({ isMatch, start, end }) => isMatch && createWordKey(text.slice(start, end)) !== playerKey,
  );
  const keptParts: string[] = [];
  let offset = 0;
  for (const { start, end } of matches) {
    keptParts.push(text.slice(offset, start));
    offset = end;
  }
  return [...keptParts, text.slice(offset)].join(REDACTION_MARK);
}

function redactNumbers(text: string, sequencePattern: RegExp, redactedPattern: RegExp): string {
  return text.replace(sequencePattern, (sequence) => (redactedPattern.test(sequence) ? REDACTION_MARK : sequence));
}

/**
 * Returns a function that removes undisclosed `teamNames`, scores ("3–1") and ratings ("8/10") from free text.
 * `playerName` on its own is kept, even if a team has it in its name.
 */
export function createTextRedactor(
  disclosure: Disclosure,
  teamNames: readonly string[],
  playerName: string,
): RedactText {
  const index = createNameIndex(teamNames);
  return (text) => {
    let result = text;
    if (!disclosure.names) result = redactNames(result, index, playerName);
    if (!disclosure.score) result = redactNumbers(result, DASHED_NUMBERS_PATTERN, SCORE_PATTERN);
    if (!disclosure.ratings) result = redactNumbers(result, SLASHED_NUMBERS_PATTERN, RATING_PATTERN);
    return result;
  };
}
