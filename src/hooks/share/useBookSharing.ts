import { useEffect, useRef, useState } from 'react';
import { bookPrinter } from '../../services/book/bookPrinter';
import { loadBook, type BookRequest } from '../../services/book/loadBook';
import { getBookName, renderBook } from '../../services/book/renderBook';
import { hasSucceeded } from '../../utils/hasSucceeded';
import { useConfirm } from '../useConfirm';
import { useMediaReader } from '../media/useMediaReader';
import { useShareText } from './useShareText';
import { useToast } from '../useToast';

type PrintBook = (bookHtml: string) => Promise<void>;

/** `progress` is from 0 to 1. Only loading can be cancelled. */
type BookStatus = { phase: 'idle' } | { phase: 'loading' | 'printing'; progress: number };

interface BookSharing {
  status: BookStatus;
  shareBook: () => Promise<void>;
  /** Null where `shareBook` opens the preview itself. */
  previewBook: (() => Promise<void>) | null;
  cancelLoading: () => void;
}

export function useBookSharing(request: BookRequest): BookSharing {
  const text = useShareText();
  const reader = useMediaReader();
  const confirm = useConfirm();
  const showToast = useToast();
  const [status, setStatus] = useState<BookStatus>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const { t } = text;
  const { previewPdf } = bookPrinter;

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      bookPrinter.releaseBook?.();
    },
    [],
  );

  function confirmMissingPhotos(count: number): Promise<boolean> {
    return confirm({
      title: t('share:book.missingPhotos.title', { count }),
      message: t('share:book.missingPhotos.message'),
      confirmLabel: t('share:book.missingPhotos.confirm'),
    });
  }

  async function loadAndPrintBook(printBook: PrintBook, signal: AbortSignal): Promise<void> {
    const onProgress = (progress: number): void => setStatus({ phase: 'loading', progress });
    onProgress(0);
    const book = await loadBook(request, { reader, signal, onProgress });
    if (book === null) return;
    if (book.missingPhotoCount > 0 && !(await confirmMissingPhotos(book.missingPhotoCount))) return;
    setStatus({ phase: 'printing', progress: 1 });
    await printBook(renderBook(text, book));
  }

  async function startPrinting(printBook: PrintBook): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const isSuccessful = await hasSucceeded(loadAndPrintBook(printBook, signal));
    if (signal.aborted) return;
    setStatus({ phase: 'idle' });
    if (!isSuccessful) showToast(t('share:book.failed'), { tone: 'error' });
  }

  function cancelLoading(): void {
    controllerRef.current?.abort();
    setStatus({ phase: 'idle' });
  }

  return {
    status,
    shareBook: () => startPrinting((bookHtml) => bookPrinter.sharePdf(bookHtml, getBookName(text, request.report))),
    previewBook: previewPdf && (() => startPrinting(previewPdf)),
    cancelLoading,
  };
}
