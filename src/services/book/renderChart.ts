import { buildChartGeometry, MOVING_AVERAGE_WINDOW, type ChartGeometry } from '../../../domain/progress/chartGeometry';
import { listDisclosedPoints, type SeasonReport } from '../../../domain/share/reports';
import { lightTheme } from '../../config/theme';
import { joinFacts } from '../../utils/format';
import type { ShareText } from '../../utils/shareText';
import { html, type Html } from './html';

const { colors, opacity } = lightTheme;
const FRAME = { width: 650, height: 200, inset: 8 };
const AXIS_WIDTH = 30;

function renderHorizontalLine(y: number, color: string, dashPattern = 'none'): Html {
  return html`<path d="M0 ${y}H${FRAME.width}" stroke="${color}" stroke-dasharray="${dashPattern}" />`;
}

function renderSeries({ points, linePath, movingAveragePath }: ChartGeometry): Html {
  if (movingAveragePath !== null) {
    return html`
      <path d="${linePath}" stroke-width="0.6" stroke-opacity="${opacity.disabled}" />
      <path d="${movingAveragePath}" />
    `;
  }
  return html`
    <path d="${linePath}" />
    ${points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" fill="${colors.primary}" />`)}
  `;
}

/** Returns null when no game has disclosed Points. */
export function renderChart({ t, formatters }: ShareText, report: SeasonReport): Html | null {
  const geometry = buildChartGeometry(listDisclosedPoints(report), FRAME);
  if (geometry === null) return null;

  const dates = report.games.filter(({ points }) => points !== null).map(({ game }) => game.date);
  const endDates = dates.filter((_, index) => index === 0 || index === dates.length - 1);
  // With a game withheld, the average of the plotted games is not the season's.
  const isComplete = dates.length === report.games.length;
  const legend = joinFacts([
    report.averagePoints !== null && t('chart.average', { value: formatters.formatNumber(report.averagePoints) }),
    geometry.movingAveragePath !== null && t('share:book.trendLine', { gameCount: MOVING_AVERAGE_WINDOW }),
  ]);
  const ticks = geometry.ticks.map(
    ({ value, y }) => html`
      ${renderHorizontalLine(y, colors.line)}
      <text x="-6" y="${y}" dy="0.35em" text-anchor="end" fill="${colors.muted}"
        >${formatters.formatInteger(value)}</text
      >
    `,
  );

  return html`
    <div class="block">
      <div class="spread">
        <h3 class="label">${t('chart.title.points')}</h3>
        <p class="detail">${legend}</p>
      </div>
      <svg class="chart" viewBox="${-AXIS_WIDTH} 0 ${AXIS_WIDTH + FRAME.width} ${FRAME.height}" fill="none">
        ${ticks}
        <path d="${geometry.areaPath}" fill="${colors.primary}" fill-opacity="${opacity.tint}" />
        ${geometry.zeroY !== null && renderHorizontalLine(geometry.zeroY, colors.muted)}
        ${isComplete && renderHorizontalLine(geometry.averageY, colors.muted, '4 4')}
        <g stroke="${colors.primary}" stroke-width="2" stroke-linejoin="round">${renderSeries(geometry)}</g>
      </svg>
      <div class="spread detail chart-dates">
        ${endDates.map((date) => html`<p>${formatters.formatMediumDate(date)}</p>`)}
      </div>
    </div>
  `;
}
