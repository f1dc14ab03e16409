import type { Player } from '../../../domain/records';
import type { SeasonReport } from '../../../domain/share/reports';
import { ARTWORK, calculateNameScale } from '../../config/shareArtwork';
import { lightTheme } from '../../config/theme';
import { getHueGradient } from '../../utils/color';
import { getPlayerMonogram } from '../../utils/playerText';
import { describeSharedPlayer, type ShareText } from '../../utils/shareText';
import { html, type Html } from './html';

const NAME_FONT_SIZE_PT = 92;

function renderArtwork(player: Player): Html {
  const { onMedia } = lightTheme.colors;
  const { left, top, boxSize, fontSize } = ARTWORK.monogram;
  return html`
    <div style="background: linear-gradient(135deg, ${getHueGradient(player.id).join(', ')})"></div>
    <svg viewBox="0 0 ${ARTWORK.size} ${ARTWORK.size}" fill="${onMedia}" aria-hidden="true">
      <g transform="${ARTWORK.transform}">
        <path d="${ARTWORK.stripesPath}" fill-opacity="${ARTWORK.stripesOpacity}" />
        <path
          d="${ARTWORK.markingsPath}"
          fill="none"
          stroke="${onMedia}"
          stroke-width="${ARTWORK.markingsWidth}"
          stroke-opacity="${ARTWORK.markingsOpacity}"
        />
      </g>
      <text
        class="figure"
        x="${left + boxSize / 2}"
        y="${top + boxSize / 2}"
        dy="0.35em"
        font-size="${fontSize}"
        text-anchor="middle"
      >
        ${getPlayerMonogram(player)}
      </text>
    </svg>
  `;
}

/** `photoUri` is a square image. */
export function renderCover(text: ShareText, { player, seasonLabel }: SeasonReport, photoUri: string | null): Html {
  const { t } = text;
  return html`
    <div class="cover">
      <div class="artwork">${photoUri === null ? renderArtwork(player) : html`<img src="${photoUri}" alt="" />`}</div>
      <div class="spread">
        <p class="label">${t('filters.season', { season: seasonLabel })}</p>
        <strong class="wordmark">${t('common:appName')}</strong>
      </div>
      <h1 style="font-size: ${NAME_FONT_SIZE_PT * calculateNameScale(player.firstName)}pt">${player.firstName}</h1>
      <p class="subtitle">${describeSharedPlayer(text, player)}</p>
    </div>
  `;
}
