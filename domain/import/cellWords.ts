import { COMPETITIONS, type Competition, type Venue } from '../schemas';
import { createTermIndex, parseTerms, splitWords, toLookupKey } from './text';

// Each list runs through English, Spanish, German, French, Italian and Portuguese.

const COMPETITION_WORDS: Readonly<Record<Competition, readonly string[]>> = {
  league: parseTerms(
    'league, lge, liga, punktspiel, ligaspiel, meisterschaft, ligue, championnat, lega, campionato, campeonato',
  ),
  cup: parseTerms('cup, copa, pokal, pokalspiel, coupe, coppa, taça'),
  friendly: parseTerms(
    'friendly, friendlies, scrimmage, amistoso, freundschaftsspiel, freundschaft, testspiel, amical, amichevole, amigável',
  ),
  tournament: parseTerms('tournament, tourney, torneo, turnier, tournoi, torneio'),
};

/** A game has no neutral venue, so a neutral ground counts as away. */
const VENUES_BY_TERM = createTermIndex<Venue>({
  home: 'home, h, local, l, casa, en casa, c, heim, heimspiel, zuhause, domicile, à domicile, dom, d, in casa, em casa, mandante',
  away: `away, a, neutral, n, visitante, fuera, f, auswärts, auswärtsspiel, extérieur, à l’extérieur, ext, e, neutre,
    trasferta, in trasferta, t, fuori, fuori casa, neutro, fora`,
});

const ABSENCE_TERMS = new Set(
  parseTerms(`dnp, did not play, didn’t play, not played, on matchday squad but did not play, injured, injury, ill, sick,
    absent, bench, unused, unused sub, holiday, suspended, postponed, cancelled, canceled, called off, rained off, p-p,
    no jugó, lesionado, lesionada, ausente, no convocado, no convocada, aplazado, suspendido, nicht gespielt, ohne einsatz,
    verletzt, krank, abgesagt, ausgefallen, n’a pas joué, pas joué, blessé, blessée, absente, malade, reporté, annulé,
    non ha giocato, infortunato, infortunata, assente, panchina, rinviata, não jogou, adiado, cancelado`),
);

const MISSING_VALUE_TERMS = new Set(parseTerms('n/a, nan, null, none, n/d, k.A., s.v.'));

const SUMMARY_WORDS = new Set(
  parseTerms(`total, totals, subtotal, sum, average, averages, avg, mean, totales, suma, promedio, media, gesamt, summe,
    insgesamt, durchschnitt, schnitt, totaux, somme, moyenne, totale, totali, somma, totais, soma`),
);

/** Returns null unless `text` names exactly one kind. Word endings count, for compounds such as "Kreispokal". */
export function parseCompetition(text: string): Competition | null {
  const words = splitWords(text);
  const [competition = null, ...otherMatches] = COMPETITIONS.filter((candidate) =>
    COMPETITION_WORDS[candidate].some((term) => words.some((word) => word.endsWith(term))),
  );
  return otherMatches.length === 0 ? competition : null;
}

export function parseVenue(text: string): Venue | null {
  return VENUES_BY_TERM.get(toLookupKey(text)) ?? null;
}

export function isAbsenceMarker(text: string): boolean {
  return ABSENCE_TERMS.has(toLookupKey(text)) || splitWords(text)[0] === 'dnp';
}

/** True for a placeholder such as "n/a". An empty cell or a dash is not one. */
export function isMissingValueMarker(text: string): boolean {
  return MISSING_VALUE_TERMS.has(toLookupKey(text));
}

export function isBlank(text: string): boolean {
  if (/\d/.test(text)) return false;
  return /^[-–—?]*$/.test(text) || isMissingValueMarker(text);
}

export function isSummaryWord(text: string): boolean {
  return SUMMARY_WORDS.has(toLookupKey(text));
}

export function isSummaryLabel(text: string): boolean {
  return splitWords(text).some((word) => SUMMARY_WORDS.has(word));
}
