import type { Game } from '../../../domain/records';
import { getTimeline } from '../../../domain/games/timeline';
import type { RecordView } from '../../../src/services/sync/recordView';

// The files in test/fixtures/*Format*.json were written by released code. Never regenerate them: add a migration.

/** Shortly after the fixtures were written, so that their live game has not timed out. */
export const FIXTURE_TIME = Date.UTC(2026, 11, 12, 11);

/** Asserts the records that the device fixture and the server fixture both hold. */
export function expectFixtureRecords(view: RecordView) {
  expect(view.getRecord('maya')).toMatchObject({ firstName: 'Maya', shirtNumber: 0, position: 'FWD', birthYear: 2015 });
  expect(view.getRecord('settings')).toMatchObject({ seasonStartMonth: 3 });
  expect(view.matches.getAll()).toMatchObject([{ playerIds: ['maya'], isFinished: true }]);
  expect(view.finishedGames.getAll()).toMatchObject([{ opponent: 'St Anne’s', points: 13, rating: 7.5, scoreFor: 3 }]);
  expect(getTimeline(view.getRecord('finished-game') as Game)).toMatchObject([
    { type: 'goal', minute: 9 },
    { type: 'passLost', minute: 12 },
  ]);
  expect(view.liveGames.getAll()).toMatchObject([{ clock: { elapsedMs: 60_000 } }]);
  expect(view.entries.getAll()).toMatchObject([{ title: 'First goal', mediaIds: ['photo'] }]);
  expect(view.mediaItems.getAll()).toMatchObject([{ status: 'ready', remoteId: 'remote-photo', minute: 9 }]);
}
