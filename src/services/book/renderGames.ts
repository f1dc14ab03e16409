import { getGameResult } from '../../../domain/games/gameResult';
import type { Game } from '../../../domain/records';
import type { ReportedGame, SeasonReport } from '../../../domain/share/reports';
import { lightTheme, type ColorName } from '../../config/theme';
import { joinFacts } from '../../utils/format';
import { describePraise } from '../../utils/progressText';
import type { ShareText } from '../../utils/shareText';
import { html, type Html } from './html';

const HIGHLIGHTS_PER_GAME = 2;

interface Column {
  readonly heading: string;
  readonly className: 'compact' | 'fixture' | 'highlights' | 'numeric';
  /** Returns null for an empty cell. A column with only empty cells is omitted. */
  readonly renderCell: (reportedGame: ReportedGame) => Html | string | null;
}

function renderFigure(value: string, color: ColorName): Html {
  return html`<span class="figure" style="color: ${lightTheme.colors[color]}">${value}</span>`;
}

function renderFixture({ t }: ShareText, game: Game): Html | string {
  const facts = joinFacts([t(`games:competition.${game.competition}`), t(`games:venue.${game.homeAway}`)]);
  if (game.opponent === '') return facts;
  return html`
    <strong>${game.opponent}</strong>
    <p class="detail">${facts}</p>
  `;
}

function describeResult({ t }: ShareText, game: Game): string | null {
  const result = getGameResult(game);
  return result && t(`games:result.short.${result.outcome}`, { ...result });
}

function describeHighlights({ t }: ShareText, { praiseItems }: ReportedGame): string | null {
  const highlights = praiseItems.filter(({ metric }) => metric !== 'minutesPlayed').slice(0, HIGHLIGHTS_PER_GAME);
  // No-break spaces make the cell wrap between two facts, not inside one.
  const facts = highlights.map((praise) => describePraise(t, praise).replaceAll(' ', '\u00a0'));
  return facts.length === 0 ? null : joinFacts(facts);
}

function listColumns(text: ShareText): Column[] {
  const { t, formatters } = text;
  return [
    {
      heading: t('share:book.column.date'),
      className: 'compact',
      renderCell: ({ game }) => formatters.formatDayMonth(game.date),
    },
    { heading: t('share:book.column.game'), className: 'fixture', renderCell: ({ game }) => renderFixture(text, game) },
    {
      heading: t('share:book.column.result'),
      className: 'compact',
      renderCell: ({ game }) => describeResult(text, game),
    },
    {
      heading: t('share:book.column.highlights'),
      className: 'highlights',
      renderCell: (reportedGame) => describeHighlights(text, reportedGame),
    },
    {
      heading: t('metric.minutesPlayed'),
      className: 'numeric',
      renderCell: ({ game }) => renderFigure(formatters.formatInteger(game.minutesPlayed), 'text'),
    },
    {
      heading: t('metric.rating'),
      className: 'numeric',
      renderCell: ({ game }) =>
        game.rating === null ? null : renderFigure(formatters.formatDecimal(game.rating), 'rating'),
    },
    {
      heading: t('metric.points'),
      className: 'numeric',
      renderCell: ({ points }) => (points === null ? null : renderFigure(formatters.formatInteger(points), 'primary')),
    },
  ];
}

function renderRow(columns: readonly Column[], game: ReportedGame): Html {
  const cells = columns.map(({ className, renderCell }) => html`<td class="${className}">${renderCell(game)}</td>`);
  return html`<tr>
    ${cells}
  </tr>`;
}

export function renderGames(text: ShareText, { games }: SeasonReport): Html | null {
  if (games.length === 0) return null;
  const columns = listColumns(text).filter(({ renderCell }) => games.some((game) => renderCell(game) !== null));
  return html`
    <section>
      <h2>${text.t('share:book.gamesTitle')}</h2>
      <table>
        <thead>
          <tr>
            ${columns.map(({ className, heading }) => html`<th class="label ${className}">${heading}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${games.map((game) => renderRow(columns, game))}
        </tbody>
      </table>
    </section>
  `;
}
