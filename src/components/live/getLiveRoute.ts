import type { Game, Match } from '../../../domain/records';
import type { LiveParamList } from '../../types/navigation/live';

type LiveRoute = ['LiveLog', LiveParamList['LiveLog']] | ['LiveMatch', LiveParamList['LiveMatch']];

/** Returns the arguments of `navigate` or `replace` that open `record` in Live log, with `playerId` selected. */
export function getLiveRoute({ entity, id }: Pick<Game | Match, 'entity' | 'id'>, playerId?: string): LiveRoute {
  if (entity === 'game') return ['LiveLog', { gameId: id }];
  return ['LiveMatch', playerId ? { matchId: id, playerId } : { matchId: id }];
}
