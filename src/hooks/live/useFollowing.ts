import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { getLoggingDevices, type LoggingDevices } from '../../../domain/live/fixtureActions';
import { getFixtureGames, readLiveFixture } from '../../../domain/live/liveFixture';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useSyncPolling } from '../data/useConfirmed';
import { useReplicaSelector } from '../data/useReplicaSelector';

/** With the sender's delay and both round trips, a tap reaches the follower within three seconds. */
const FOLLOWER_POLL_INTERVAL_MS = 1500;
/** The only logging device syncs after each of its taps, and polls just to notice a takeover or a finish. */
const LOGGER_POLL_INTERVAL_MS = 10_000;

function useLoggingDevices(fixtureId: string): LoggingDevices {
  const { deviceId } = useReplicaSession().replica;
  const cacheRef = useRef<{ version: number; devices: LoggingDevices }>(undefined);
  return useReplicaSelector((view) => {
    const fixture = readLiveFixture(fixtureId, view.getRecord);
    if (!fixture) return 'none';
    // Another device's actions arrive only with a new version, so a tap need not decode the logs.
    const version = Math.max(0, ...getFixtureGames(fixture).map((game) => game.version));
    if (cacheRef.current?.version !== version) {
      cacheRef.current = { version, devices: getLoggingDevices(fixture, deviceId) };
    }
    return cacheRef.current.devices;
  }, 'deferred');
}

interface Following {
  /** True while only other devices have logged, until `takeOver` is called. */
  isFollowing: boolean;
  takeOver: () => void;
}

/** Polls while the screen is focused and the app is in the foreground. */
export function useFollowing(fixtureId: string): Following {
  const devices = useLoggingDevices(fixtureId);
  const isFocused = useIsFocused();
  const [hasTakenOver, setHasTakenOver] = useState(false);
  // A device that has logged keeps its buttons, even after it undoes all of its own actions.
  if (!hasTakenOver && (devices === 'thisDevice' || devices === 'both')) setHasTakenOver(true);

  const intervalMs = devices === 'thisDevice' ? LOGGER_POLL_INTERVAL_MS : FOLLOWER_POLL_INTERVAL_MS;
  useSyncPolling(isFocused ? intervalMs : null);

  return { isFollowing: devices === 'otherDevices' && !hasTakenOver, takeOver: () => setHasTakenOver(true) };
}
