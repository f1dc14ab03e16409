import type { Player } from '../../../domain/records';
import type { PlayerFields } from '../../../domain/schemas';
import { getChangedFields, type Change } from '../../../domain/sync/changes';
import { createId } from '../../utils/createId';
import { useCommit } from '../data/useCommit';
import type { MediaDrafts } from '../media/useMediaDrafts';
import { usePlayerLimit } from './usePlayerLimit';

/** Creates a player, or updates `original`, and returns whether the change was queued. */
type SavePlayer = (fields: PlayerFields, original?: Player) => boolean;

export function useSavePlayer(photoDrafts: MediaDrafts): SavePlayer {
  const commit = useCommit();
  const { isAtLimit, promptUpgrade } = usePlayerLimit();

  return (fields, original) => {
    // Another device can take the last slot while the form is open.
    if (!original && isAtLimit) {
      void promptUpgrade();
      return false;
    }
    const playerId = original?.id ?? createId();
    const change: Change = original
      ? { entity: 'player', op: 'update', payload: { id: playerId, ...getChangedFields(original, fields) } }
      : { entity: 'player', op: 'create', payload: { id: playerId, ...fields } };
    return commit([change, ...photoDrafts.getCreateChanges([fields.photoMediaId], { playerId })]);
  };
}
