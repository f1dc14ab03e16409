import { useState } from 'react';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import {
  createNewGameChange,
  getNewGameDefaults,
  type NewGameRequest,
  type NewGameValues,
} from '../../../domain/live/newGame';
import type { Game, Match } from '../../../domain/records';
import { useCommit } from '../data/useCommit';
import { useNewRecordId } from '../data/useNewRecordId';
import { useFinishedGames, useMatches, usePlayers } from '../data/useRecords';

interface NewGame {
  defaultValues: NewGameValues;
  /** Returns the created game or match, or null if it was refused. */
  createFixture: (values: NewGameValues) => Pick<Game | Match, 'entity' | 'id'> | null;
}

export function useNewGame(request: NewGameRequest): NewGame {
  const history = { players: usePlayers(), games: useFinishedGames(), matches: useMatches() };
  const commit = useCommit();
  const [defaultValues] = useState(() => getNewGameDefaults(request, history, toCalendarDate(new Date())));
  const id = useNewRecordId();

  return {
    defaultValues,
    createFixture(values) {
      const change = createNewGameChange(values, id);
      return commit([change]) ? { entity: change.entity, id } : null;
    },
  };
}
