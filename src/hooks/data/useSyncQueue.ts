import { useTranslation } from 'react-i18next';
import type { ActiveRecord, Player, RecordEntity } from '../../../domain/records';
import { createMoveChanges, getParkedRecords } from '../../../domain/sync/parkedGroups';
import type { ParkedGroup } from '../../../domain/sync/queuePartition';
import { listWaitingDocuments, type WaitingDocument } from '../../../domain/sync/waitingDocuments';
import { useReplicaSession } from '../../context/ReplicaContext';
import { createId } from '../../utils/createId';
import { useCommit } from './useCommit';
import { usePlayers, useRecord } from './useRecords';
import { useReplicaSelector } from './useReplicaSelector';

interface SyncQueue {
  readonly waitingChangeCount: number;
  readonly waitingDocuments: readonly WaitingDocument[];
  readonly parkedGroups: readonly ParkedGroup[];
  readonly damagedOperationCount: number;
  readonly dismissDamagedOperations: () => void;
}

export function useSyncQueue(): SyncQueue {
  const { replica } = useReplicaSession();
  const queue = useReplicaSelector((_view, state) => state);
  return {
    waitingChangeCount: queue.waitingRecordCount,
    waitingDocuments: listWaitingDocuments(queue.waitingOperations),
    parkedGroups: queue.parkedGroups,
    damagedOperationCount: queue.damagedOperationCount,
    dismissDamagedOperations: () => replica.removeDamagedOperations(),
  };
}

interface ParkedGroupActions {
  /** The records that the group creates. */
  readonly records: readonly ActiveRecord[];
  /** The players that the server has accepted. */
  readonly targetPlayers: readonly Player[];
  readonly moveToPlayer: (playerId: string) => boolean;
  readonly retryGroup: () => void;
  readonly discardGroup: () => void;
}

export function useParkedGroup(group: ParkedGroup): ParkedGroupActions {
  const { replica } = useReplicaSession();
  const commit = useCommit();
  const getRecord = useReplicaSelector((view) => view.getRecord);
  return {
    // `group` is a new object after every change to the queue, so this is recomputed whenever it could differ.
    records: getParkedRecords(group, getRecord),
    targetPlayers: usePlayers().filter((player) => player.version > 0),
    moveToPlayer: (playerId) => commit(createMoveChanges(group, playerId, getRecord, createId)),
    retryGroup: () => replica.retryGroup(group),
    discardGroup: () => replica.discardGroup(group),
  };
}

/** Names a record as its own screens do, falling back to the name of its kind. */
export function useRecordTitle(entity: RecordEntity, record: ActiveRecord | undefined): string {
  const { t } = useTranslation(['sync', 'games']);
  const player = useRecord('player', record?.entity === 'game' ? record.playerId : null);
  switch (record?.entity) {
    case 'player':
      return record.firstName;
    case 'game':
      return player ? t('games:versus', { name: player.firstName, opponent: record.opponent }) : record.opponent;
    case 'match':
      return record.opponent;
    case 'entry':
      return record.title;
    case 'media':
      return record.caption ?? t('entity.media');
    default:
      return t(`entity.${entity}`);
  }
}
