/** Screen readers and spell checkers read the language from `<html lang>`. */
export function setDocumentLanguage(localeTag: string): void {
  document.documentElement.lang = localeTag;
}
