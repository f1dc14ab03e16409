import { foldText } from '../utils/text';

/** Keeps `%`, so that a percentage column is not taken for a count. */
const WORD_PATTERN = /[\p{L}%]+|\d+/gu;

/** Splits `text` into lower-case words and numbers with no accents. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(/ß/g, 'ss').match(WORD_PATTERN) ?? [];
}

/** Equal for texts that differ only in letter case, accents, spacing or punctuation. */
export function toLookupKey(text: string): string {
  return splitWords(text).join('');
}

/** Returns the lookup keys of a comma-separated list of terms. */
export function parseTerms(terms: string): string[] {
  return terms.split(',').map(toLookupKey);
}

/** Inverts comma-separated lists of terms into a map from lookup key to meaning. */
export function createTermIndex<Meaning extends string>(
  termsByMeaning: Readonly<Record<Meaning, string>>,
): Map<string, Meaning> {
  const meanings = Object.keys(termsByMeaning) as Meaning[];
  return new Map(meanings.flatMap((meaning) => parseTerms(termsByMeaning[meaning]).map((key) => [key, meaning])));
}
