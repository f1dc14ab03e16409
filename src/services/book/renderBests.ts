import type { PersonalBest } from '../../../domain/progress/bests';
import type { Game } from '../../../domain/records';
import type { SeasonReport } from '../../../domain/share/reports';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { lightTheme } from '../../config/theme';
import { describeMilestone } from '../../utils/progressText';
import type { ShareText } from '../../utils/shareText';
import { html, type Html } from './html';

const { colors } = lightTheme;
const BESTS_PER_ROW = 3;

function describeGame({ t, formatters }: ShareText, game: Game): string {
  const date = formatters.formatMediumDate(game.date);
  return game.opponent === '' ? date : t('gameLabel', { opponent: game.opponent, date });
}

function renderBest(text: ShareText, { metric, value, game }: PersonalBest): Html {
  const { t, formatters } = text;
  const isRating = metric === 'rating';
  return html`
    <div class="tile">
      <p class="figure" style="color: ${isRating ? colors.rating : colors.primary}">
        ${isRating ? formatters.formatDecimal(value) : formatters.formatInteger(value)}
      </p>
      <strong>${t(`bests.${metric}`)}</strong>
      <p class="detail">${describeGame(text, game)}</p>
    </div>
  `;
}

export function renderBests(text: ShareText, { bests }: SeasonReport): Html | null {
  if (bests.length === 0) return null;
  const tiles = bests.map((best) => renderBest(text, best));
  return html`
    <section class="bests">
      <h2>${text.t('share:book.bestsTitle')}</h2>
      ${splitIntoChunks(tiles, BESTS_PER_ROW).map((rowTiles) => html`<div class="tiles">${rowTiles}</div>`)}
    </section>
  `;
}

export function renderMilestones(text: ShareText, { milestones, player }: SeasonReport): Html | null {
  if (milestones.length === 0) return null;
  const { t, formatters } = text;
  const rows = milestones.map(
    (milestone) => html`
      <div class="milestone spread">
        <strong>${describeMilestone(t, formatters, milestone, player.firstName).title}</strong>
        <p class="detail">${describeGame(text, milestone.game)}</p>
      </div>
    `,
  );
  return html`
    <section class="milestones">
      <h2>${t('milestones.title')}</h2>
      ${rows}
    </section>
  `;
}
