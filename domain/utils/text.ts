const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;

/** Converts `text` to lower case and removes its accents. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/** Equal for texts that differ only in letter case, accents, apostrophes or surrounding whitespace. */
export function toSearchKey(text: string): string {
  return foldText(text.trim()).replace(APOSTROPHE_PATTERN, '');
}
