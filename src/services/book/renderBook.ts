import type { BookEntry } from '../../../domain/share/bookJournal';
import type { SeasonReport } from '../../../domain/share/reports';
import type { ShareText } from '../../utils/shareText';
import { renderStyleSheet } from './bookStyles';
import type { EmbeddedFont } from './bookTypes';
import { html } from './html';
import { renderBests, renderMilestones } from './renderBests';
import { renderCover } from './renderCover';
import { renderGames } from './renderGames';
import { renderJournal } from './renderJournal';
import { renderNumbers } from './renderNumbers';

/** The book runs no script and makes no request. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface Book {
  readonly report: SeasonReport;
  /** Oldest first. */
  readonly entries: readonly BookEntry[];
  readonly coverPhotoUri: string | null;
  readonly fonts: readonly EmbeddedFont[];
}

export function getBookName({ t }: ShareText, { player, seasonLabel }: SeasonReport): string {
  return t('share:book.fileName', { name: player.firstName, season: seasonLabel });
}

/** Returns a self-contained HTML document. */
export function renderBook(text: ShareText, { report, entries, coverPhotoUri, fonts }: Book): string {
  const sections = [
    renderCover(text, report, coverPhotoUri),
    renderNumbers(text, report),
    renderBests(text, report),
    renderMilestones(text, report),
    renderGames(text, report),
    renderJournal(text, entries),
  ];
  return html`<!doctype html>
    <html lang="${text.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${getBookName(text, report)}</title>
        ${renderStyleSheet(fonts)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
