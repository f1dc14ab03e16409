import fc from 'fast-check';
import {
  createCorrectionChanges,
  createLateArrivalChanges,
  createPauseChanges,
  createPlayerCorrectionChanges,
  createStartChanges,
  createStopChanges,
} from '../../../domain/live/clockChanges';
import { MINUTE_MS } from '../../../domain/utils/time';
import { setUpMatch } from '../../support/memory/liveMatch';

test('Start creates a game only for the players on the pitch', async () => {
  const { phone } = await setUpMatch();
  expect(phone.getGamesByPlayer()).toEqual({});

  phone.runCommand(createStartChanges);

  expect(Object.keys(phone.getGamesByPlayer()).sort()).toEqual(['maya', 'theo']);
});

test('each player’s minutes equal their time on the pitch while the match clock ran', async () => {
  const stepArbitrary = fc.record({
    toggle: fc.constantFrom('clock', 'maya', 'theo', 'ava'),
    minutes: fc.integer({ min: 0, max: 7 }),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), async (steps) => {
    const { phone, otherPhone, advanceMinutes, syncPhones } = await setUpMatch();
    const isActive = { clock: false, maya: true, theo: true, ava: false };
    const expectedMinutes = { maya: 0, theo: 0, ava: 0 };

    for (const { toggle, minutes } of steps) {
      isActive[toggle] = !isActive[toggle];
      if (toggle === 'clock') phone.runCommand(isActive.clock ? createStartChanges : createPauseChanges);
      else phone.substitutePlayer(toggle, isActive[toggle] ? 'pitch' : 'bench');
      advanceMinutes(minutes);
      for (const playerId of ['maya', 'theo', 'ava'] as const) {
        if (isActive.clock && isActive[playerId]) expectedMinutes[playerId] += minutes;
      }
    }
    await syncPhones();

    expect(otherPhone.getMinutesByPlayer()).toEqual(expectedMinutes);
  });
  await fc.assert(property, { seed: 6, numRuns: 100 });
});

test('correcting the match clock moves only the players on the pitch', async () => {
  const { phone } = await setUpMatch();
  phone.runCommand((fixture, now) => createCorrectionChanges(fixture, 5 * MINUTE_MS, now));
  expect(phone.getMinutesByPlayer()).toEqual({ maya: 5, theo: 5, ava: 0 });
});

test('a correction never takes a substitute below zero', async () => {
  const { phone, advanceMinutes } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(20);
  phone.substitutePlayer('ava', 'pitch');
  advanceMinutes(2);

  phone.runCommand((fixture, now) => createCorrectionChanges(fixture, -10 * MINUTE_MS, now));

  expect(phone.getMinutesByPlayer()).toEqual({ maya: 12, theo: 12, ava: 0 });
});

test('one player’s corrected clock keeps running', async () => {
  const { phone, advanceMinutes } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(20);

  phone.runCommand((fixture, now) => createPlayerCorrectionChanges(fixture, 'theo', -8 * MINUTE_MS, now));
  advanceMinutes(1);

  expect(phone.getMinutesByPlayer()).toEqual({ maya: 21, theo: 13, ava: 0 });
});

test('a late arrival joins on the bench with no game', async () => {
  const { phone } = await setUpMatch();
  phone.runCommand(createStartChanges);
  phone.runCommand((fixture) => createLateArrivalChanges(fixture, 'ben'));
  expect(phone.readFixture().participants.at(-1)).toMatchObject({ playerId: 'ben', isOnBench: true, game: undefined });
});

test('substitutions made on two offline phones both apply', async () => {
  const { phone, otherPhone, advanceMinutes, syncPhones } = await setUpMatch();
  phone.runCommand(createStartChanges);
  await syncPhones();

  advanceMinutes(10);
  phone.substitutePlayer('ava', 'pitch');
  advanceMinutes(5);
  otherPhone.substitutePlayer('maya', 'bench');
  await syncPhones();
  phone.runCommand(createPauseChanges);
  phone.runCommand(createStartChanges);
  advanceMinutes(5);

  expect(phone.getMinutesByPlayer()).toEqual({ maya: 15, theo: 20, ava: 10 });
});

test('Stop on a clock left running does not let the auto-finish credit 150 minutes', async () => {
  const { phone, advanceMinutes, syncPhones } = await setUpMatch();
  phone.runCommand(createStartChanges);
  advanceMinutes(50);
  phone.logAction('maya', 'goal');
  advanceMinutes(5 * 60);

  phone.runCommand(createStopChanges);
  advanceMinutes(24 * 60);
  await syncPhones();

  expect(phone.getGamesByPlayer().maya).toMatchObject({ autoFinished: true, minutesPlayed: 50 });
  expect(phone.getMinutesByPlayer().maya).toBe(50);
});
