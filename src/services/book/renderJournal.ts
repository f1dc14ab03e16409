import type { BookEntry } from '../../../domain/share/bookJournal';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { joinFacts } from '../../utils/format';
import type { ShareText } from '../../utils/shareText';
import { html, type Html } from './html';

/** An entry with a longer note, or a second row of photos, may continue on the next page. */
const MAX_UNBROKEN_NOTE_LENGTH = 600;

function getColumnCount(photoCount: number): number {
  if (photoCount === 1) return 1;
  return photoCount === 2 || photoCount === 4 ? 2 : 3;
}

function renderPhotoRows(photoUris: readonly string[]): Html[] {
  const columnCount = getColumnCount(photoUris.length);
  const images = photoUris.map((uri) => html`<img src="${uri}" alt="" />`);
  return splitIntoChunks(images, columnCount).map(
    (row) => html`<div class="photos columns-${columnCount}">${row}</div>`,
  );
}

function renderEntry({ t, formatters }: ShareText, { date, category, title, paragraphs, photoUris }: BookEntry): Html {
  const photoRows = renderPhotoRows(photoUris);
  const isShort = photoRows.length <= 1 && paragraphs.join('').length <= MAX_UNBROKEN_NOTE_LENGTH;
  return html`
    <article class="${isShort && 'short'}">
      <header>
        <div class="day">
          <p class="figure">${formatters.formatDay(date)}</p>
          <p class="label">${formatters.formatWeekday(date)}</p>
        </div>
        <div>
          <h3 dir="auto">${title}</h3>
          <p class="label">
            ${joinFacts([formatters.formatMonthLabel(date), category !== 'other' && t(`journal:category.${category}`)])}
          </p>
        </div>
      </header>
      ${paragraphs.map((paragraph) => html`<p dir="auto">${paragraph}</p>`)} ${photoRows}
    </article>
  `;
}

export function renderJournal(text: ShareText, entries: readonly BookEntry[]): Html | null {
  if (entries.length === 0) return null;
  return html`
    <section class="journal">
      <h2>${text.t('share:book.journalTitle')}</h2>
      ${entries.map((entry) => renderEntry(text, entry))}
    </section>
  `;
}
