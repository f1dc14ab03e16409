import { createTermIndex, parseTerms } from './text';
import type { ImportField } from './types';

// Each list runs through English, Spanish, German, French, Italian and Portuguese.

const NAMES = {
  date: 'date, match date, game date, date played, fecha, datum, spieldatum, date du match, data, data do jogo',
  opponent: `opponent, opponents, opposition, opp, oppo, opposing team, opponent name, vs, versus, played against, rival,
    oponente, contrincante, equipo rival, gegner, adversaire, équipe adverse, avversario, avversari, avversaria, adversário`,
  homeTeam: 'home team, equipo local, heimmannschaft, heimteam, équipe domicile, squadra di casa, equipa da casa',
  awayTeam:
    'away team, equipo visitante, gastmannschaft, auswärtsteam, équipe extérieure, squadra ospite, equipa visitante',
  homeScore: 'home score, home goals, goles local, heimtore, tore heim, buts domicile, gol casa, golos casa',
  awayScore: 'away score, away goals, goles visitante, gasttore, tore gast, buts extérieur, gol ospite, golos fora',
  competition: `competition, comp, competition type, match type, game type, competición, tipo de partido, wettbewerb,
    spielart, type de match, competizione, competição, tipo de jogo`,
  homeAway: `home or away, home/away, h/a, h/a/n, local/visitante, casa/fuera, l/v, heim/auswärts, domicile/extérieur,
    dom/ext, d/e, casa/trasferta, c/t, casa/fora, c/f, mando`,
  scoreFor: `score for, goals for, gf, team goals, team score, our score, our goals, goles a favor, eigene tore, tore für,
    buts pour, bp, gol fatti, reti fatte, gols pró, golos a favor, gols a favor`,
  scoreAgainst: `score against, goals against, goals conceded, conceded, opponent goals, opponent score, opp score,
    their score, their goals, goles en contra, gc, gegentore, buts contre, bc, gol subiti, reti subite, golos sofridos, gols sofridos`,
  minutesPlayed: `minutes played, minutes, mins, min, mins played, time played, playing time, game minutes, minutos,
    minutos jugados, minuten, spielminuten, spielzeit, einsatzzeit, einsatzminuten, gespielte minuten, minutes jouées,
    temps de jeu, minuti, minuti giocati, minutos jogados, tempo de jogo`,
  rating: `rating, match rating, player rating, performance rating, valoración, calificación, bewertung, évaluation, voto,
    valutazione, pagella, avaliação`,
  player:
    'player, player name, child, jugador, jugadora, spieler, spielerin, joueur, joueuse, giocatore, giocatrice, jogador, jogadora',
  goal: 'goals, goal, gls, goals scored, goles, gol, tore, tor, buts, but, buts marqués, reti, golos, gols',
  assist: `assists, assist, ast, asst, asistencias, asist, vorlagen, torvorlagen, passes décisives, passe décisive,
    passes déc, passes d, assistências`,
  shotOnTarget: 'sot, sog, on target, torschüsse',
  shotOffTarget: 'off target, fehlschüsse',
  keyPass: `key passes, key pass, passes key, kp, chances created, pases clave, schlüsselpässe, torschussvorlagen, passes clés,
    passaggi chiave, passes-chave, passes decisivos`,
  passCompleted: 'cmp',
  passLost: 'fehlpässe',
  tackleWon: 'tklw',
  interception: `interceptions, interception, int, intercepciones, interceptaciones, abgefangene bälle, abgefangen,
    intercetti, intercettazioni, interceções, intercepções, interceptações, pases cortados, passes cortados`,
  clearance: `clearances, clearance, clr, despejes, klärungen, klärungsaktionen, befreiungsschläge, dégagements, spazzate,
    rinvii, cortes, alívios, geklärte bälle, rebatidas`,
  errorLeadingToGoal: `errors leading to goal, error leading to goal, errors leading to a goal, errors leading to goals,
    errores que acaban en gol, errores de gol, fehler vor gegentor, erreurs menant à un but, errori da gol,
    erros que resultaram em gol, erros que deram golo, errores que cuestan gol,
    fehler vor gegentoren, erreurs coûtant un but, errori che causano gol, falhas que geraram gol`,
  save: 'saves, save, paradas, atajadas, paraden, arrêts, parate, defesas',
};

const SHOTS = 'shots, shot, sh, tiros, disparos, remates, schüsse, tirs, tiri, chutes, finalizações';
const PASSES = 'passes, pass, passing, pases, pässe, passaggi';
const DRIBBLES = 'dribbles, dribble, dribbling, take-ons, regates, dribblings, dribles, fintas';
const TACKLES = 'tackles, tackle, tkl, entradas, zweikämpfe, tacklings, tacles, contrasti, desarmes';

const ON_TARGET =
  'on target, on goal, on, a puerta, al arco, aufs tor, auf das tor, cadrés, in porta, à baliza, no gol, no alvo, enquadrados';
const OFF_TARGET =
  'off target, off, wide, missed, fuera, desviados, daneben, neben das tor, non cadrés, fuori, para fora, fora';
const SUCCESSFUL = `completed, complete, cmp, comp, successful, succ, accurate, won, completados, acertados, buenos, ganados,
  ganadas, exitosos, logrados, angekommen, angekommene, erfolgreich, erfolgreiche, gewonnen, gewonnene, réussis,
  réussies, gagnés, riusciti, completati, vinti, certos, completos, ganhos`;
const UNSUCCESSFUL = `lost, failed, missed, incomplete, unsuccessful, misplaced, perdidos, fallados, fallidos, verloren,
  verlorene, ratés, ratées, perdus, perdues, manqués, manquées, sbagliati, persi, falliti, errados, falhados`;
const ATTEMPTED =
  'attempted, attempts, att, total, taken, intentados, totales, versucht, versuchte, gesamt, tentés, tentées, tentati, totali, tentados, totais';

function combineTerms(nouns: string, qualifiers: string, field: ImportField): [string, ImportField][] {
  const qualifierKeys = parseTerms(qualifiers);
  return parseTerms(nouns)
    .flatMap((noun) => qualifierKeys.flatMap((qualifier) => [noun + qualifier, qualifier + noun]))
    .map((key) => [key, field]);
}

/** Names with one meaning, by lookup key. */
export const FIELDS_BY_EXACT_NAME: ReadonlyMap<string, ImportField> = new Map<string, ImportField>([
  ...createTermIndex({ ...NAMES, shotAttempts: SHOTS }),
  ...combineTerms(SHOTS, ON_TARGET, 'shotOnTarget'),
  ...combineTerms(SHOTS, OFF_TARGET, 'shotOffTarget'),
  ...combineTerms(SHOTS, ATTEMPTED, 'shotAttempts'),
  ...combineTerms(PASSES, SUCCESSFUL, 'passCompleted'),
  ...combineTerms(PASSES, UNSUCCESSFUL, 'passLost'),
  ...combineTerms(PASSES, ATTEMPTED, 'passAttempts'),
  ...combineTerms(DRIBBLES, SUCCESSFUL, 'dribbleWon'),
  ...combineTerms(DRIBBLES, UNSUCCESSFUL, 'dribbleLost'),
  ...combineTerms(DRIBBLES, ATTEMPTED, 'dribbleAttempts'),
  ...combineTerms(TACKLES, SUCCESSFUL, 'tackleWon'),
]);

const RESULTS = `score, result, res, final score, ft, scoreline, outcome, w/l, w/d/l, w/l/d, w/l/t, resultado, marcador,
  ergebnis, endstand, résultat, risultato, punteggio, esito, placar`;

/** Names with several meanings, in order of preference. One applies if its field is free and the values fit. */
export const AMBIGUOUS_NAMES: readonly (readonly [ImportField, readonly string[]])[] = [
  ['date', parseTerms('day, when, played, día, tag, spieltag, jour, giorno')],
  ['score', parseTerms(RESULTS)],
  ['outcome', parseTerms(RESULTS)],
  ['scoreFor', parseTerms('for, f, us, a favor, nosotros, wir, pour, nous, fatti, noi, gp, nós')],
  [
    'scoreAgainst',
    parseTerms('against, ga, a, them, en contra, contra, ellos, contre, eux, subiti, gs, loro, gols contra, eles'),
  ],
  ['homeTeam', parseTerms('home, local, heim, domicile, recevant, casa, mandante')],
  [
    'awayTeam',
    parseTerms('away, visitor, visitors, visitante, gast, auswärts, extérieur, visiteur, ospite, trasferta, fora'),
  ],
  ['opponent', parseTerms('against, v, contra, gegen, contre, contro')],
  ['opponent', parseTerms('match, game, fixture, partido, spiel, partita, jogo')],
  ['opponent', parseTerms('team, club, equipo, mannschaft, verein, équipe, squadra, equipa')],
  [
    'competition',
    parseTerms('type, event, league, tournament, tipo, torneo, liga, art, typ, campionato, campeonato, prova'),
  ],
  [
    'homeAway',
    parseTerms('venue, location, where, ground, home, campo, lugar, sede, local, ort, spielort, lieu, luogo'),
  ],
  ['minutesPlayed', parseTerms('played, time, mp, tiempo, zeit, einsatz, temps, tempo')],
  ['rating', parseTerms('mark, grade, performance, note, nota, puntuación')],
  ['player', parseTerms('name, first name, who, nombre, vorname, nom, prénom, nome')],
  ['goal', parseTerms('g, scored, treffer')],
  ['assist', parseTerms('a, pd')],
  ['passCompleted', parseTerms(PASSES)],
  ['passAttempts', parseTerms(PASSES)],
  ['dribbleWon', parseTerms(DRIBBLES)],
  ['dribbleAttempts', parseTerms(DRIBBLES)],
  ['tackleWon', parseTerms(TACKLES)],
];
