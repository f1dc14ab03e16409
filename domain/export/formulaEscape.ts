// A spreadsheet that splits on another separator starts a cell in the middle of ours, so those positions count too.
const CELL_START = '(^|[,;\\t\\r\\n])';
const FORMULA_AHEAD = `(?=['"\\s]*[=+\\-@＝＋－＠])`;
const UNESCAPED_PATTERN = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_PATTERN = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

/** Inserts an apostrophe wherever a spreadsheet could start a formula. */
export function escapeFormulas(text: string): string {
  return text.replace(UNESCAPED_PATTERN, "$1'");
}

/** The exact inverse of `escapeFormulas`. */
export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_PATTERN, '$1');
}
