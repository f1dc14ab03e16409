import { statSync } from 'node:fs';
import path from 'node:path';
import type { MediaFields } from '../../domain/schemas';
import { buildMediaItem } from '../client/changeBuilders';
import { restoreReplica, sendChanges, type NodeReplicaOptions } from '../client/nodeReplica';
import { SAMPLE_ID_PREFIX, type SceneName } from './pictures/scenes';

interface SamplePicture extends Partial<MediaFields> {
  readonly scene: SceneName;
  readonly playerName: string;
  /** Into the player's games, newest first. */
  readonly gameIndex: number;
}

// Three pictures a date fill whole rows of the grid, however the dates fall into months.
const SAMPLE_PICTURES: readonly SamplePicture[] = [
  { scene: 'scorer', playerName: 'Maya', gameIndex: 0, caption: 'The winner' },
  {
    scene: 'trophy',
    playerName: 'Maya',
    gameIndex: 0,
    eventType: 'other',
    gameId: null,
    caption: 'Ours to keep for a week',
  },
  {
    scene: 'celebration',
    playerName: 'Maya',
    gameIndex: 0,
    eventType: 'other',
    gameId: null,
    caption: 'The team photo',
  },
  { scene: 'goal', playerName: 'Maya', gameIndex: 1 },
  { scene: 'shot', playerName: 'Maya', gameIndex: 1, minute: 18, caption: 'First time, from the edge of the box' },
  { scene: 'floodlights', playerName: 'Maya', gameIndex: 1, caption: 'Under the lights' },
  { scene: 'medal', playerName: 'Theo', gameIndex: 1, caption: 'Star of the week' },
  { scene: 'lineup', playerName: 'Theo', gameIndex: 1 },
  { scene: 'corner', playerName: 'Theo', gameIndex: 1, minute: 12 },
  { scene: 'captain', playerName: 'Theo', gameIndex: 4, caption: 'Captain for the day' },
  { scene: 'clearance', playerName: 'Theo', gameIndex: 4 },
  { scene: 'cones', playerName: 'Theo', gameIndex: 4, eventType: 'training', gameId: null },
];

/** Adds the drawn pictures to the account's games, through the same calls as an upload. */
export async function seedSampleMedia(client: NodeReplicaOptions): Promise<void> {
  const { view } = await restoreReplica(client);
  const uploads = SAMPLE_PICTURES.flatMap(({ scene, playerName, gameIndex, ...fields }) => {
    const playerId = view.players.getAll().find((player) => player.firstName === playerName)?.id;
    const game = view.finishedGames.getAll().filter((candidate) => candidate.playerId === playerId)[gameIndex];
    if (!game) return [];
    const sizeBytes = statSync(path.join(__dirname, 'pictures', `${scene}.jpg`)).size;
    const item = { playerId, gameId: game.id, date: game.date, mimeType: 'image/jpeg', sizeBytes } as const;
    return { remoteId: SAMPLE_ID_PREFIX + scene, change: buildMediaItem({ ...item, ...fields }) };
  });

  const changes = uploads.map((upload) => upload.change);
  await sendChanges(client, changes);
  for (const { remoteId, change } of uploads) {
    const mediaId = change.payload.id;
    await client.callFunction('startUpload', { mediaId });
    await client.callFunction('finishUpload', { mediaId, stored: { remoteId, url: remoteId, thumbUrl: remoteId } });
  }
}
