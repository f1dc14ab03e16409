import {
  ACTION_CATEGORIES,
  getActionTypes,
  type ActionCategory,
  type ActionType,
} from '../../../domain/games/actionTypes';
import type { SeasonReport } from '../../../domain/share/reports';
import { countActions, type Tally } from '../../../domain/games/tally';
import { lightTheme, type ColorName } from '../../config/theme';
import { joinFacts } from '../../utils/format';
import type { SuccessRateName } from '../../utils/scorecardText';
import { listSeasonFigures, type Figure, type ShareText } from '../../utils/shareText';
import { html, type Html } from './html';
import { renderChart } from './renderChart';

const { colors } = lightTheme;
const SUCCESS_RATES: readonly { name: SuccessRateName; color: ColorName }[] = [
  { name: 'shooting', color: 'attacking' },
  { name: 'passing', color: 'passing' },
  { name: 'dribbling', color: 'dribbling' },
];

interface ScorecardRow {
  readonly label: string;
  readonly detail: string | null;
  readonly color: ColorName;
  readonly types: readonly ActionType[];
}

function renderTiles(figures: readonly Figure[]): Html {
  const tiles = figures.map(
    ({ label, value, color }) => html`
      <div class="tile">
        <p class="figure" style="color: ${colors[color]}">${value}</p>
        <p class="detail">${label}</p>
      </div>
    `,
  );
  return html`<div class="tiles">${tiles}</div>`;
}

function listRateFigures({ t, formatters }: ShareText, { scorecard }: SeasonReport): Figure[] {
  return SUCCESS_RATES.filter(({ name }) => scorecard[name].ratio !== null).map(({ name, color }) => ({
    name,
    label: t(`scorecard.rate.${name}`),
    value: formatters.formatPercent(scorecard[name].ratio),
    color,
  }));
}

function listScorecardRows(
  { t, formatters }: ShareText,
  { player, scorecard, includesMistakes }: SeasonReport,
): ScorecardRow[] {
  function describeTotal(category: ActionCategory): string {
    const { actionCount, points } = scorecard.categories[category];
    return joinFacts([
      t('games:totals.actionCount', { count: actionCount }),
      t('scorecard.shortPoints', { count: Math.abs(points), points: formatters.formatSigned(points) }),
    ]);
  }

  const savesRow: ScorecardRow = { label: t('games:totals.goalkeeping'), detail: null, color: 'text', types: ['save'] };
  const categoryRows = ACTION_CATEGORIES.map((category) => ({
    label: t(`games:category.${category}`),
    detail: includesMistakes ? describeTotal(category) : null,
    color: category,
    types: getActionTypes(category),
  }));
  const rows = player.position === 'GK' ? [savesRow, ...categoryRows] : [...categoryRows, savesRow];
  return rows.filter(({ types }) => countActions(scorecard.tally, types) > 0);
}

function renderScorecardRow({ t, formatters }: ShareText, row: ScorecardRow, tally: Tally): Html {
  const cells = row.types.map((type) => {
    const count = tally[type] ?? 0;
    if (count === 0) return null;
    return html`
      <div>
        <p class="figure">${formatters.formatInteger(count)}</p>
        <p class="detail">${t(count === 1 ? `games:action.${type}` : `games:actionTotal.${type}`)}</p>
      </div>
    `;
  });
  return html`
    <div class="category">
      <div class="name" style="border-color: ${colors[row.color]}">
        <strong>${row.label}</strong>
        <p class="detail">${row.detail}</p>
      </div>
      ${cells}
    </div>
  `;
}

function renderScorecard(text: ShareText, report: SeasonReport): Html | null {
  const rows = listScorecardRows(text, report);
  if (rows.length === 0) return null;
  return html`
    <div class="block">
      <h3 class="label">${text.t('scorecard.title')}</h3>
      ${rows.map((row) => renderScorecardRow(text, row, report.scorecard.tally))}
      <p class="detail footnote">${text.t('share:book.scorecardNote')}</p>
    </div>
  `;
}

export function renderNumbers(text: ShareText, report: SeasonReport): Html | null {
  if (report.games.length === 0) return null;
  const { t } = text;
  const { outcomeCounts, includesMistakes } = report;
  return html`
    <section class="${!includesMistakes && 'spacious'}">
      <h2>${t('share:book.numbersTitle')}</h2>
      ${renderTiles(listSeasonFigures(text, report))}
      ${outcomeCounts && html`<p><strong>${t('share:outcomes', { ...outcomeCounts })}</strong></p>`}
      ${renderChart(text, report)} ${renderScorecard(text, report)}
      ${includesMistakes && html`<div class="block">${renderTiles(listRateFigures(text, report))}</div>`}
    </section>
  `;
}
