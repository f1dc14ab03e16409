import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/utils/calendarDate';
import type { Clock } from '../../../domain/live/clock';
import { findUndoTarget, listFixtureActions, type FixtureAction } from '../../../domain/live/fixtureActions';
import {
  listResumableFixtures,
  readLiveFixture,
  type LiveFixture,
  type Participant,
} from '../../../domain/live/liveFixture';
import { isActiveRecord, type RecordLookup } from '../../../domain/records';
import { useReplicaSession } from '../../context/ReplicaContext';
import type { RecordView } from '../../services/sync/recordView';
import { useDerivedSelector } from '../data/useDerivedSelector';
import { usePlayers } from '../data/useRecords';
import { useReplicaSelector } from '../data/useReplicaSelector';

const LATEST_ACTION_COUNT = 20;

export interface LineupPlayer extends Omit<Participant, 'game'> {
  readonly name: string;
  readonly shirtNumber: number | null;
  readonly isGoalkeeper: boolean;
}

/** The part of a fixture that a logged action does not change. */
export interface FixtureOutline {
  readonly id: string;
  readonly isMatch: boolean;
  readonly date: CalendarDate;
  readonly opponent: string;
  readonly clock: Clock;
  readonly lineup: readonly LineupPlayer[];
}

function toLineupPlayer({ game, ...participant }: Participant, getRecord: RecordLookup): LineupPlayer {
  const record = getRecord(participant.playerId);
  const player = isActiveRecord(record, 'player') ? record : undefined;
  return {
    ...participant,
    name: player?.firstName ?? '',
    shirtNumber: player?.shirtNumber ?? null,
    isGoalkeeper: player?.position === 'GK',
  };
}

/** Changes with every logged action. `id` is that of a game or a match. */
export function useLiveFixture(id: string): LiveFixture | undefined {
  return useDerivedSelector((view) => readLiveFixture(id, view.getRecord));
}

export function useFixtureOutline(id: string): FixtureOutline | undefined {
  return useDerivedSelector((view) => {
    const fixture = readLiveFixture(id, view.getRecord);
    if (!fixture) return undefined;
    const { record, participants } = fixture;
    return {
      id: record.id,
      isMatch: record.entity === 'match',
      date: record.date,
      opponent: record.opponent,
      clock: record.clock,
      lineup: participants.map((participant) => toLineupPlayer(participant, view.getRecord)),
    };
  }, 'deferred');
}

function selectUndoTarget(view: RecordView, fixtureId: string, deviceId: string): FixtureAction | undefined {
  const fixture = readLiveFixture(fixtureId, view.getRecord);
  return fixture && findUndoTarget(fixture, deviceId);
}

export function useUndoTarget(fixtureId: string): FixtureAction | undefined {
  const { deviceId } = useReplicaSession().replica;
  return useDerivedSelector((view) => selectUndoTarget(view, fixtureId, deviceId), 'deferred');
}

export function useCanUndo(fixtureId: string): boolean {
  const { deviceId } = useReplicaSession().replica;
  return useReplicaSelector((view) => selectUndoTarget(view, fixtureId, deviceId) !== undefined, 'deferred');
}

/** The newest actions of all players and devices, newest first. */
export function useLatestActions(fixtureId: string): readonly FixtureAction[] {
  const fixture = useLiveFixture(fixtureId);
  return fixture ? listFixtureActions(fixture).slice(0, LATEST_ACTION_COUNT) : [];
}

export function useResumableFixtures(): readonly LiveFixture[] {
  return useDerivedSelector((view) =>
    listResumableFixtures(view.liveGames.getAll(), view.matches.getAll(), view.getRecord, Date.now()),
  );
}

/** "Maya v Oakfield", "Maya & Theo v Oakfield", or the team's name for a larger line-up. */
export function useFixtureTitle(participants: readonly Pick<Participant, 'playerId'>[], opponent: string): string {
  const { t } = useTranslation(['live', 'games']);
  const players = usePlayers().filter((player) => participants.some(({ playerId }) => playerId === player.id));
  const [first, second] = players;
  if (!first) return opponent;
  if (!second) return t('games:versus', { name: first.firstName, opponent });
  if (players.length === 2) return t('title.pair', { first: first.firstName, second: second.firstName, opponent });
  const isOneTeam = players.every((player) => player.teamName === first.teamName);
  if (isOneTeam && first.teamName !== null) return t('games:versus', { name: first.teamName, opponent });
  return t('title.squad', { count: players.length, opponent });
}
