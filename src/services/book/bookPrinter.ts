import { printAsync, printToFileAsync } from 'expo-print';
import { deviceFiles } from '../media/deviceFiles';
import { fileSharing } from '../share/fileSharing';
import { PAGE, type BookPrinter } from './bookTypes';

/** iOS takes its margins from here, and Android from the style sheet's `@page` rule. */
const PAGE_OPTIONS = {
  width: PAGE.width,
  height: PAGE.height,
  margins: { top: PAGE.margin, right: PAGE.margin, bottom: PAGE.margin, left: PAGE.margin },
};

/** iOS rejects when the print preview is closed without printing. */
function isPreviewDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const bookPrinter: BookPrinter = {
  async sharePdf(html, baseName) {
    // Without `textZoom`, Android applies the system's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS, textZoom: 100 });
    await fileSharing
      .shareFile(uri, { baseName, extension: 'pdf' })
      .finally(() => deviceFiles.releaseTemporaryFile(uri));
  },
  async previewPdf(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if (!isPreviewDismissal(error)) throw error;
    }
  },
};
