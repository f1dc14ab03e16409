import type { ActionType } from '../games/actionTypes';

// The headers are part of the documented format, and are the same in every language of the app.

export const FIXTURE_HEADERS = ['Player', 'Date', 'Opponent'];
export const RESULT_HEADERS = [
  'Competition',
  'Home or away',
  'Score for',
  'Score against',
  'Minutes played',
  'Rating',
  'Points',
];
export const ACTION_HEADERS = ['Minute', 'Action', 'Category', 'Points'];
export const GAME_ID_HEADER = 'Bootnotes game ID';

export const TOTAL_HEADERS: Readonly<Record<ActionType, string>> = {
  goal: 'Goals',
  assist: 'Assists',
  shotOnTarget: 'Shots on target',
  shotOffTarget: 'Shots off target',
  keyPass: 'Key passes',
  passCompleted: 'Passes completed',
  passLost: 'Passes lost',
  dribbleWon: 'Dribbles won',
  dribbleLost: 'Dribbles lost',
  tackleWon: 'Tackles won',
  interception: 'Interceptions',
  clearance: 'Clearances',
  errorLeadingToGoal: 'Errors leading to goal',
  save: 'Saves',
};
