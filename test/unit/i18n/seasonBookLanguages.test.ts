import { buildPlayer } from '../../../dev/client/changeBuilders';
import type { Player } from '../../../domain/records';
import { buildSeasonReport } from '../../../domain/share/reports';
import { i18n } from '../../../src/i18n';
import { renderBook } from '../../../src/services/book/renderBook';
import { getFormatters } from '../../../src/utils/format';
import { SHARE_NAMESPACES } from '../../../src/utils/shareText';
import { applyChanges } from '../../support/data/applyChanges';
import { buildGameHistory, repeatFields } from '../../support/data/gameHistory';

const [player] = applyChanges([buildPlayer()]).values();
const report = buildSeasonReport(
  {
    player: player as Player,
    playerGames: buildGameHistory(repeatFields(3, { rating: 8.5, totals: { goal: 1 } })),
    seasonStartMonth: 8,
    disclosure: { names: true, score: true, ratings: true, mistakes: true },
  },
  2025,
);

test.each([
  ['es', 'La temporada en cifras'],
  ['de', 'Die Saison in Zahlen'],
  ['fr', 'La saison en chiffres'],
  ['it', 'La stagione in numeri'],
  ['pt', 'A temporada em números'],
])('the season book in %s has its words and numbers', (language, heading) => {
  const text = { t: i18n.getFixedT(language, SHARE_NAMESPACES), formatters: getFormatters(language), language };

  const markup = renderBook(text, { report, entries: [], coverPhotoUri: null, fonts: [] });

  expect(markup).toContain(`<html lang="${language}">`);
  expect(markup).toContain(heading);
  expect(markup).toMatch(/>\s*8,5\s*</);
});
