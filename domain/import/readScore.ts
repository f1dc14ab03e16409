import { MAX_SCORE } from '../limits';
import type { Venue } from '../schemas';
import type { ScoreFields } from '../sharedFields';
import { parseCount } from './parseNumbers';
import { parseOutcome, parseScore } from './parseScore';
import type { RowReader } from './rowReader';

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
  } else if (venue === 'away' && first !== second) {
    const example = reader.getText('score');
    isOwnFirst = reader.askQuestion({ kind: 'scoreOrder', example, provisionalAnswer: 'ownFirst' }) === 'ownFirst';
  }
  return isOwnFirst ? { scoreFor: first, scoreAgainst: second } : { scoreFor: second, scoreAgainst: first };
}

export function readScore(reader: RowReader, venue: Venue): ScoreFields {
  const scoreFor = reader.readValue('scoreFor', parseGoalCount, 'invalidScore');
  const scoreAgainst = reader.readValue('scoreAgainst', parseGoalCount, 'invalidScore');
  if (scoreFor === null && scoreAgainst === null) return readCombinedScore(reader, venue);
  if (scoreFor === null || scoreAgainst === null) {
    throw reader.createError('incompleteScore', scoreFor === null ? 'scoreFor' : 'scoreAgainst');
  }
  return { scoreFor, scoreAgainst };
}
