import { MAX_SCORE } from '../limits';
import type { Venue } from '../schemas';
import type { ScoreFields } from '../live/sharedFields';
import { parseCount } from './parseNumbers';
import { parseOutcome, parseScore } from './parseScore';
import type { RowReader } from './rowReader';
import type { ImportField } from './types';

const NO_SCORE: ScoreFields = { scoreFor: null, scoreAgainst: null };

function parseGoalCount(text: string): number | null {
  const count = parseCount(text);
  return count !== null && count <= MAX_SCORE ? count : null;
}

/** People write either their own goals or the home team's first. A stated win or loss settles which. */
function readCombinedScore(reader: RowReader, venue: Venue): ScoreFields {
  const score = reader.readValue('score', parseScore, 'invalidScore');
  if (!score) return NO_SCORE;
  const [first, second] = score.goals;
  const outcome = score.outcome ?? parseOutcome(reader.getText('outcome'));

  let isOwnFirst = true;
  if (outcome) {
    isOwnFirst = outcome === 'win' ? first > second : first < second;
  } else if (!reader.hasColumn('opponent')) {
    // The score follows the order of the home and away team columns.
    const { mapping } = reader.settings;
    const firstVenue = mapping.indexOf('homeTeam') < mapping.indexOf('awayTeam') ? 'home' : 'away';
    isOwnFirst = venue === firstVenue;
  } else if (venue === 'away' && first !== second) {
    const example = reader.getText('score');
    isOwnFirst = reader.askQuestion({ kind: 'scoreOrder', example, provisionalAnswer: 'ownFirst' }) === 'ownFirst';
  }
  return isOwnFirst ? { scoreFor: first, scoreAgainst: second } : { scoreFor: second, scoreAgainst: first };
}

function readScoreColumns(reader: RowReader, ownField: ImportField, opponentField: ImportField): ScoreFields | null {
  const scoreFor = reader.readValue(ownField, parseGoalCount, 'invalidScore');
  const scoreAgainst = reader.readValue(opponentField, parseGoalCount, 'invalidScore');
  if (scoreFor === null && scoreAgainst === null) return null;
  if (scoreFor === null) throw reader.createError('incompleteScore', ownField);
  if (scoreAgainst === null) throw reader.createError('incompleteScore', opponentField);
  return { scoreFor, scoreAgainst };
}

export function readScore(reader: RowReader, venue: Venue): ScoreFields {
  const isHome = venue === 'home';
  return (
    readScoreColumns(reader, 'scoreFor', 'scoreAgainst') ??
    readScoreColumns(reader, isHome ? 'homeScore' : 'awayScore', isHome ? 'awayScore' : 'homeScore') ??
    readCombinedScore(reader, venue)
  );
}
