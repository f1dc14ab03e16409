/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 42 } as const;

export interface BookPrinter {
  /** Hands a PDF named after `baseName` to the share sheet. A browser opens its print window, which saves one. */
  sharePdf(bookHtml: string, baseName: string): Promise<void>;
  /** Opens the system's print preview. Null in a browser, where `sharePdf` does that. */
  readonly previewPdf: ((bookHtml: string) => Promise<void>) | null;
  /** Frees the last book, which only a browser retains. */
  readonly releaseBook?: () => void;
}

export interface EmbeddedFont {
  readonly family: string;
  readonly dataUri: string;
}
