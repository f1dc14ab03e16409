import { isActiveRecord, type Game } from '../../domain/records';
import { buildLoggedGame, buildPlayer } from '../client/changeBuilders';
import { restoreReplica, sendChanges, type NodeReplicaOptions } from '../client/nodeReplica';
import type { Season } from './seasonFile';

/** Sends `season` action by action. Resolves to its games as a second device restores them, in the file's order. */
export async function replaySeason(client: NodeReplicaOptions, season: Season): Promise<Game[]> {
  const player = buildPlayer(season.player);
  const changesByGame = season.games.map(({ actions, ...fields }) =>
    buildLoggedGame(player.payload.id, fields, actions),
  );
  await sendChanges(client, [player, ...changesByGame.flat()]);

  const { view } = await restoreReplica(client);
  return changesByGame
    .map(([create]) => view.getRecord(create.payload.id))
    .filter((record) => isActiveRecord(record, 'game'));
}
