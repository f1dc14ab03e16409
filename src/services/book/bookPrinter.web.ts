import type { BookPrinter } from './bookTypes';

const FRAME_ID = 'season-book';

function removeFrame(): void {
  document.getElementById(FRAME_ID)?.remove();
}

/** The frame outlives the call, since `print` can return before the print window has read it. */
async function loadFrame(bookHtml: string): Promise<HTMLIFrameElement> {
  removeFrame();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: bookHtml });
  // A frame with `display: none` has no layout, and so loads no fonts.
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  return frame;
}

export const bookPrinter: BookPrinter = {
  async sharePdf(bookHtml, baseName) {
    const frame = await loadFrame(bookHtml);
    // The print window names the file after the top document.
    const pageTitle = document.title;
    document.title = baseName;
    frame.contentWindow?.print();
    document.title = pageTitle;
  },
  previewPdf: null,
  releaseBook: removeFrame,
};
