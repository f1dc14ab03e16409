import * as z from 'zod';
import type { CalendarDate } from '../utils/calendarDate';
import { idSchema } from '../fieldSchemas';
import { validateScoreCompleteness } from '../games/gameForms';
import type { Game, Match, Player } from '../records';
import { matchFieldsSchema } from '../schemas';
import { sharedFieldsSchema } from './sharedFields';
import type { ChangeOf } from '../sync/changes';

export const newGameSchema = sharedFieldsSchema
  .extend({
    playerIds: matchFieldsSchema.shape.playerIds.min(1),
    /** May name players who are no longer selected. */
    benchPlayerIds: z.array(idSchema),
  })
  .superRefine(validateScoreCompleteness);

export type NewGameValues = z.infer<typeof newGameSchema>;

/** `games` and `matches` are newest first. */
interface GameHistory {
  readonly players: readonly Player[];
  readonly games: readonly Game[];
  readonly matches: readonly Match[];
}

export interface NewGameRequest {
  readonly playerId?: string;
  /** The previous game of a tournament day, whose players, date, competition and venue carry over. */
  readonly afterGameId?: string;
}

function getLineupIds(game: Game | undefined, { players, matches }: GameHistory): string[] {
  const match = matches.find(({ id }) => id === game?.matchId);
  const lineupIds = match ? match.playerIds : [game?.playerId ?? players[0]?.id];
  return players.map(({ id }) => id).filter((id) => lineupIds.includes(id));
}

/** Remembers the players and the competition of the latest game. */
export function getNewGameDefaults(request: NewGameRequest, history: GameHistory, today: CalendarDate): NewGameValues {
  const requestedPlayer = history.players.find(({ id }) => id === request.playerId);
  const precedingGame = history.games.find(({ id }) => id === request.afterGameId);
  const latestGame =
    precedingGame ?? history.games.find((game) => game.playerId === requestedPlayer?.id) ?? history.games[0];
  return {
    playerIds: requestedPlayer && !precedingGame ? [requestedPlayer.id] : getLineupIds(latestGame, history),
    // The bench at the final whistle does not predict who starts the next match.
    benchPlayerIds: [],
    date: precedingGame?.date ?? today,
    opponent: '',
    competition: latestGame?.competition ?? 'league',
    homeAway: precedingGame?.homeAway ?? 'home',
    scoreFor: null,
    scoreAgainst: null,
  };
}

/** One player gets a game. Several get a match, whose games are created as each of them comes on. */
export function createNewGameChange(values: NewGameValues, id: string): ChangeOf<'game'> | ChangeOf<'match'> {
  const { playerIds, benchPlayerIds, ...fields } = values;
  const [playerId] = playerIds;
  if (playerId !== undefined && playerIds.length === 1) {
    return { entity: 'game', op: 'create', payload: { id, playerId, ...fields } };
  }
  const lineup = { playerIds, benchPlayerIds: playerIds.filter((lineupId) => benchPlayerIds.includes(lineupId)) };
  return { entity: 'match', op: 'create', payload: { id, ...lineup, ...fields } };
}
