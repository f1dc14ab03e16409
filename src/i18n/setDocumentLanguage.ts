/** Phones have no document. Their screen readers take the language from the system. */
export function setDocumentLanguage(_localeTag: string): void {}
