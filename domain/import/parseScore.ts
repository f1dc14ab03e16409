import { createTermIndex, splitWords } from './text';

/** A half-time score or a shoot-out. */
const BRACKETED_NUMBER_PATTERN = /\([^()]*\d[^()]*\)/g;
/** A spreadsheet that takes "3:1" for a time saves it as "03:01:00". A remark such as "4-3 on pens" may follow. */
const SCORE_PATTERN = /^(\D*)(\d{1,2}) *(?:[-‐‑–—−:x×/]|to|a|à|v) *(\d{1,2})(?::00)?(\D*|[ ,].*[a-z].*)$/i;

/**
 * Consulted only for unequal scores, where D and N cannot mean a draw and so stand for "défaite" and "Niederlage".
 * S and P are left out, because their meanings differ between languages.
 */
const OUTCOMES_BY_WORD = createTermIndex({
  win: 'w, win, won, v, g, victoria, ganado, sieg, gewonnen, victoire, gagné, vittoria, vinta, vitória',
  loss: 'l, loss, lost, lose, defeat, d, derrota, perdido, n, niederlage, verloren, défaite, perdu, sconfitta, persa',
});

interface WrittenScore {
  readonly goals: readonly [first: number, second: number];
  readonly outcome: 'win' | 'loss' | null;
}

/** Reads a lone word only, so that "n.V." (after extra time) is not taken for an outcome. */
export function parseOutcome(text: string): WrittenScore['outcome'] {
  const [word = '', ...otherWords] = splitWords(text);
  return otherWords.length === 0 ? (OUTCOMES_BY_WORD.get(word) ?? null) : null;
}

export function parseScore(text: string): WrittenScore | null {
  const match = SCORE_PATTERN.exec(text.replace(BRACKETED_NUMBER_PATTERN, ''));
  if (!match) return null;
  const [, prefix = '', first, second, suffix = ''] = match;
  return { goals: [Number(first), Number(second)], outcome: parseOutcome(prefix) ?? parseOutcome(suffix) };
}
