import { lightTheme } from '../../config/theme';
import { PAGE, type EmbeddedFont } from './bookTypes';
import type { Html } from './html';

const { colors, fonts } = lightTheme;

// iOS prints CSS lengths larger than Chromium does, so widths are fluid and no block has the height of a page.
const BASE_RULES = `
@page {
  size: ${PAGE.width}pt ${PAGE.height}pt;
  margin: ${PAGE.margin}pt;
  @top-center { content: ''; }
  @bottom-center { content: counter(page); font: 9pt ${fonts.regular}; color: ${colors.muted}; }
}
@page :first { @bottom-center { content: ''; } }
* { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 12pt/1.3 ${fonts.regular}, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
h1, h2, .figure { font-family: ${fonts.condensed}, sans-serif; line-height: 1.05; }
h3, strong, .label { font-family: ${fonts.semibold}, sans-serif; }
h2 { margin-bottom: 5mm; padding-bottom: 2.5mm; border-bottom: 1.5pt solid; font-size: 28pt; break-after: avoid; }
section { margin-bottom: 11mm; break-inside: avoid; }
section:last-child { margin-bottom: 0; }
svg, img { display: block; }
.label { font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.muted}; }
.detail { font-size: 10pt; color: ${colors.muted}; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; }
`;

const COVER_RULES = `
.cover { break-after: page; }
.artwork { position: relative; padding-top: 100%; overflow: hidden; border-radius: 3mm; }
.artwork > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.cover .spread { margin: 12mm 0 2mm; }
.cover h1 { line-height: 1.2; }
.cover .label { font-size: 13pt; color: ${colors.primary}; }
.cover .subtitle { margin-top: 3mm; font-size: 16pt; color: ${colors.muted}; }
.wordmark { font-size: 13pt; text-transform: lowercase; color: ${colors.muted}; }
`;

const NUMBERS_RULES = `
.tiles { display: flex; gap: 3mm; margin-bottom: 3mm; break-inside: avoid; }
.tile { flex: 1; padding: 3.5mm 4mm; border-radius: 2mm; background: ${colors.page}; }
.tile .figure { font-size: 30pt; }
.block { margin-top: 7mm; break-inside: avoid; }
.chart { width: 100%; margin-top: 2mm; font-size: 11px; }
.chart-dates { padding-left: 4.5%; }
.chart-dates :only-child { margin: auto; }
.category { display: flex; padding: 2.5mm 0; border-bottom: 0.5pt solid ${colors.line}; }
.category > div { width: 18.5%; padding-right: 2mm; }
.category > .name { align-self: center; width: 26%; padding: 1mm 0 1mm 3mm; border-left: 3pt solid; font-size: 12pt; }
.category .figure { font-size: 20pt; }
.spacious .category { padding: 5mm 0; }
.spacious .block { margin-top: 10mm; }
.footnote { margin-top: 2mm; }
.milestones { break-inside: auto; }
.milestone { padding: 2.2mm 0; border-bottom: 0.5pt solid ${colors.line}; break-inside: avoid; }
.milestone strong { flex: none; }
.milestone .detail { text-align: right; }
`;

const GAMES_RULES = `
table { width: 100%; border-collapse: collapse; font-size: 11pt; }
tr { break-inside: avoid; }
th, td { padding: 1.6mm 3mm 1.6mm 0; border-bottom: 0.5pt solid ${colors.line}; text-align: left; }
th, .compact, .numeric { white-space: nowrap; }
.compact, .numeric { width: 1%; }
.numeric { padding-right: 0; padding-left: 3mm; text-align: right; }
.fixture { width: 24%; }
td { height: 11mm; }
td .figure { font-size: 15pt; }
`;

const JOURNAL_RULES = `
.journal { break-before: page; break-inside: auto; }
article { margin-top: 8mm; padding-left: 20mm; }
article.short, article header, .photos { break-inside: avoid; }
article header { display: flex; margin-left: -20mm; break-after: avoid; }
article .day { flex: none; width: 20mm; }
article .day .figure { font-size: 24pt; line-height: 0.9; color: ${colors.primary}; }
article h3 { font-size: 16pt; }
article > p { margin-top: 2mm; font-size: 12pt; line-height: 1.45; orphans: 3; widows: 3; }
.photos { display: flex; gap: 2mm; padding-top: 2mm; }
.photos:first-of-type { padding-top: 4mm; }
.photos img { min-width: 0; border-radius: 1.5mm; object-fit: cover; }
.columns-1 img { height: 80mm; }
.columns-2 img { height: 62mm; }
.columns-3 img { height: 46mm; }
`;

export function renderStyleSheet(embeddedFonts: readonly EmbeddedFont[]): Html {
  const fontRules = embeddedFonts.map(
    ({ family, dataUri }) => `@font-face { font-family: ${family}; src: url(${dataUri}); }`,
  );
  const rules = [...fontRules, BASE_RULES, COVER_RULES, NUMBERS_RULES, GAMES_RULES, JOURNAL_RULES];
  return { markup: `<style>${rules.join('')}</style>` };
}
