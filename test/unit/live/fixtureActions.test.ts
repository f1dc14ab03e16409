import { createStartChanges } from '../../../domain/live/clockChanges';
import {
  createReassignChanges,
  findUndoTarget,
  getLoggingDevices,
  listFixtureActions,
} from '../../../domain/live/fixtureActions';
import { setUpMatch } from '../../support/memory/liveMatch';

test('an action for an unused substitute creates their game, at their own minute', async () => {
  const { phone, advanceMinutes } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(30);

  phone.logAction('ava', 'goal');

  expect(listFixtureActions(phone.readFixture())).toMatchObject([{ playerId: 'ava', minute: 0 }]);
});

test('two offline phones that log the same player create one game with both actions', async () => {
  const { phone, otherPhone, syncPhones } = await setUpMatch();
  phone.logAction('ava', 'goal');
  otherPhone.logAction('ava', 'assist');

  await syncPhones();

  expect(phone.replica.view.liveGames.getAll()).toMatchObject([{ playerId: 'ava', points: 16 }]);
});

test('a clock started offline survives a game that another phone created later', async () => {
  const { phone, otherPhone, advanceMinutes, syncPhones } = await setUpMatch();
  otherPhone.runCommand(createStartChanges);
  advanceMinutes(10);
  phone.logAction('maya', 'goal');

  await syncPhones();

  expect(phone.getMinutesByPlayer().maya).toBe(10);
});

test('Undo takes this phone’s last action, whichever player it was for', async () => {
  const { phone, otherPhone, advanceMinutes, syncPhones } = await setUpMatch();
  phone.logAction('theo', 'goal');
  phone.logAction('maya', 'assist');
  advanceMinutes(1);
  otherPhone.logAction('maya', 'clearance');
  await syncPhones();

  expect(findUndoTarget(phone.readFixture(), phone.replica.deviceId)).toMatchObject({
    playerId: 'maya',
    type: 'assist',
  });
});

test('a moved action takes the minute that its new player had when it was logged', async () => {
  const { phone, advanceMinutes } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(30);
  phone.substitutePlayer('ava', 'pitch');
  advanceMinutes(4);
  phone.logAction('maya', 'goal');
  advanceMinutes(3);

  phone.runCommand((fixture) => createReassignChanges(fixture, listFixtureActions(fixture)[0]!, 'ava', 'moved'));

  expect(listFixtureActions(phone.readFixture())).toMatchObject([{ playerId: 'ava', type: 'goal', minute: 4 }]);
});

test.each([
  [false, false, 'none'],
  [true, false, 'thisDevice'],
  [false, true, 'otherDevices'],
  [true, true, 'both'],
])(
  'hasOwnAction=%s and hasOtherAction=%s give the logging devices "%s"',
  async (hasOwnAction, hasOtherAction, expected) => {
    const { phone, otherPhone, syncPhones } = await setUpMatch();
    if (hasOwnAction) phone.logAction('maya', 'goal');
    if (hasOtherAction) otherPhone.logAction('theo', 'goal');
    await syncPhones();

    expect(getLoggingDevices(phone.readFixture(), phone.replica.deviceId)).toBe(expected);
  },
);
