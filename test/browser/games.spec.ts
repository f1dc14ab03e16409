import { randomUUID } from 'node:crypto';
import {
  buildAction,
  buildFinishedGame,
  buildLiveGame,
  buildLoggedGame,
  buildMediaItem,
} from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import { MAX_ACTIONS_PER_GAME } from '../../domain/limits';
import { DAY_MS } from '../../domain/utils/time';
import { chooseOption, expectFigure, expectRowTexts, getButton, getField } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { maya, openGames, openSummary, readServerGame, theo } from '../support/browser/gameScreens';
import { readServerRecords, setServerPlan } from '../support/emulator/serverData';

const fixture = { date: '2025-12-06', opponent: 'Oakfield', competition: 'tournament', homeAway: 'home' } as const;

function buildFinishedMatch() {
  const payload = { id: randomUUID(), ...fixture, playerIds: [maya.payload.id, theo.payload.id], isFinished: true };
  return { entity: 'match', op: 'create', payload } as const;
}

test('Games lists live and finished games by date, and filters them by player', async ({ page, email, client }) => {
  await openGames(page, email);
  await expect(page.getByRole('heading', { name: 'No games yet' })).toBeVisible();

  await setServerPlan(client, 'silver');
  await sendChanges(client, [
    maya,
    theo,
    buildFinishedGame(maya.payload.id, {
      date: '2025-11-29',
      scoreFor: 3,
      scoreAgainst: 1,
      rating: 8.5,
      totals: { goal: 1 },
    }),
    buildFinishedGame(theo.payload.id, {
      date: '2025-12-06',
      opponent: 'Northgate',
      totals: { errorLeadingToGoal: 1 },
    }),
    buildLiveGame(maya.payload.id, { opponent: 'Mill Lane' }),
  ]);
  await page.reload();
  const rows = getButton(page, / · League /);
  await expectRowTexts(rows, [/Mill Lane.*Live/, /Northgate.*−1/, /Oakfield.*W 3–1.*8\.5.*14/]);

  await chooseOption(page, /^Player: /, 'Theo');
  await expectRowTexts(rows, [/Northgate/]);

  await page.goto(`/players/player/${maya.payload.id}/games`);
  await expect(page.getByRole('heading', { name: 'Maya’s games' })).toBeVisible();
  await expectRowTexts(rows, [/Mill Lane/, /Oakfield/]);
});

test('actions are added, edited, deleted and restored on the timeline', async ({ page, email, client }) => {
  const actions = [
    { type: 'passLost', minute: 12 },
    { type: 'shotOnTarget', minute: 30 },
  ] as const;
  await sendChanges(client, [maya, ...buildLoggedGame(maya.payload.id, { minutesPlayed: 60 }, actions)]);
  await openSummary(page, email);
  await expectFigure(page, 'Points: 6');

  await test.step('add an action within the minute limit', async () => {
    await getButton(page, 'Add action').click();
    await page.getByRole('radio', { name: 'Assist' }).click();
    await getField(page, 'Minute').fill('71');
    await getButton(page, 'Save action').click();
    await expect(page.getByText('Enter a whole number from 0 to 70.')).toBeVisible();
    await getField(page, 'Minute').fill('70');
    await getButton(page, 'Save action').click();
    await expectFigure(page, 'Points: 12');
  });

  await test.step('edit an action', async () => {
    await getButton(page, /^Shot on target, minute 30/).click();
    await page.getByRole('radio', { name: 'Goal', exact: true }).click();
    await getField(page, 'Minute').fill('9');
    await getButton(page, 'Save action').click();
    await expectRowTexts(getButton(page, /, minute \d+/), [/9′Goal/, /12′Pass lost/, /70′Assist/]);
  });

  await test.step('delete an action and undo the delete', async () => {
    await getButton(page, /^Pass lost, minute 12/).click();
    await getButton(page, 'Delete action').click();
    await expectFigure(page, 'Points: 20');
    await getButton(page, 'Undo').click();
    await expectFigure(page, 'Points: 19');
  });

  await expect
    .poll(() => readServerGame(client.uid))
    .toMatchObject({
      points: 19,
      actions: [
        { type: 'goal', minute: 9 },
        { type: 'assist', minute: 70 },
        { type: 'passLost', minute: 12 },
      ],
    });
});

test('lowering the minutes asks about later actions, and keeps their minutes as logged', async ({
  page,
  email,
  client,
}) => {
  await sendChanges(client, [
    maya,
    ...buildLoggedGame(maya.payload.id, { minutesPlayed: 60 }, [{ type: 'goal', minute: 55 }]),
  ]);
  await openSummary(page, email);

  await getButton(page, 'Edit game').click();
  await getField(page, 'Minutes played').fill('30');
  await getButton(page, 'Save').click();
  await getButton(page, /^Show /).click();

  await expect(getButton(page, /^Goal, minute 40/)).toBeVisible();
  await expect
    .poll(() => readServerGame(client.uid))
    .toMatchObject({ minutesPlayed: 30, points: 12, actions: [{ minute: 55 }] });
});

test('a clip opens from its minute, and stays when its game is deleted', async ({ page, email, client }) => {
  const gameChanges = buildLoggedGame(maya.payload.id, {}, [{ type: 'goal', minute: 9 }]);
  const clip = buildMediaItem({ gameId: gameChanges[0].payload.id, minute: 9, kind: 'video', caption: 'Top corner' });
  await sendChanges(client, [maya, ...gameChanges, clip]);
  await openSummary(page, email);

  await getButton(page, 'Play the clip from minute 9').click();
  await expect(page).toHaveURL(new RegExp(clip.payload.id));
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit game').click();
  await getButton(page, 'Delete game').click();
  await expect(page.getByRole('dialog')).toContainText(/1 action.*stays in Media/s);
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No games yet' })).toBeVisible();
  await expect.poll(() => readServerRecords(client.uid, 'game')).toEqual([]);
  await expect.poll(() => readServerRecords(client.uid, 'media')).toMatchObject([{ gameId: null, minute: null }]);
});

test('an auto-finished game can be logged further, and a check confirms it', async ({ page, email, client }) => {
  const game = buildLiveGame(maya.payload.id, { startedAt: Date.now() - 2 * DAY_MS });
  await sendChanges(client, [maya, game, buildAction(game.payload.id, 'goal', 31)]);
  await openSummary(page, email);
  await expect(page.getByText('Finished automatically')).toBeVisible();

  await getButton(page, 'Carry on logging').click();
  await getButton(page, /^Assist/).click();
  await page.goBack();

  await getButton(page, 'Check game').click();
  await expect(getField(page, 'Minutes played')).toHaveValue('31');
  await getButton(page, 'Save').click();

  await expectFigure(page, 'Points: 18');
  await expect(page.getByText('Finished automatically')).toHaveCount(0);
  await expect
    .poll(() => readServerGame(client.uid))
    .toMatchObject({ status: 'finished', autoFinished: false, minutesPlayed: 31, points: 18 });
});

test('in a match, an action moves to the other child and the fixture is edited once', async ({
  page,
  email,
  client,
}) => {
  const match = buildFinishedMatch();
  const matchId = match.payload.id;
  await setServerPlan(client, 'silver');
  await sendChanges(client, [
    maya,
    theo,
    match,
    ...buildLoggedGame(maya.payload.id, { ...fixture, matchId }, [{ type: 'tackleWon', minute: 15 }]),
    ...buildLoggedGame(theo.payload.id, { ...fixture, matchId, minutesPlayed: 30, rating: 6 }, []),
  ]);
  await openSummary(page, email);

  await test.step('move an action and edit the game', async () => {
    await getButton(page, /^Tackle won, minute 15/).click();
    await chooseOption(page, /^Player: /, 'Theo');
    await getButton(page, 'Save action').click();
    await getButton(page, 'Add the score').click();
    await getField(page, 'Opponent').fill('Oakfield Reds');
    await getField(page, 'Our score').fill('2');
    await getField(page, 'Their score').fill('0');
    await page.getByRole('slider', { name: 'Rating' }).fill('8');
    await getButton(page, 'Save').click();
  });

  await test.step('the other summary has the action and the fixture', async () => {
    await getButton(page, 'Theo · 5 Points').click();
    await expect(page.getByRole('heading', { name: 'Theo v Oakfield Reds' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Won 2–0' })).toBeVisible();
    await getButton(page, 'Next game').click();
    await expect(page.getByRole('radio', { name: 'Tournament' })).toBeChecked();
  });

  await test.step('the server has the shared fields, and a rating for each player', async () => {
    const shared = { opponent: 'Oakfield Reds', scoreFor: 2, scoreAgainst: 0 };
    await expect.poll(() => readServerGame(client.uid)).toMatchObject({ ...shared, rating: 8, actions: [] });
    await expect
      .poll(() => readServerGame(client.uid, theo.payload.id))
      .toMatchObject({ ...shared, rating: 6, actions: [{ type: 'tackleWon', minute: 15 }] });
    await expect.poll(() => readServerRecords(client.uid, 'match')).toMatchObject([{ opponent: 'Oakfield Reds' }]);
  });
});

test('an action moved to an unused substitute gives them a game', async ({ page, email, client }) => {
  const match = buildFinishedMatch();
  await setServerPlan(client, 'silver');
  await sendChanges(client, [
    maya,
    theo,
    match,
    ...buildLoggedGame(maya.payload.id, { matchId: match.payload.id }, [{ type: 'goal', minute: 20 }]),
  ]);
  await openSummary(page, email);

  await getButton(page, /^Goal, minute 20/).click();
  await chooseOption(page, /^Player: /, 'Theo');
  await getButton(page, 'Save action').click();

  await expect(getButton(page, 'Theo · 11 Points')).toBeVisible();
  await expect
    .poll(() => readServerGame(client.uid, theo.payload.id))
    .toMatchObject({ autoFinished: true, points: 11 });
  await expect.poll(() => readServerGame(client.uid)).toMatchObject({ actions: [] });
});

test('a full game mounts only a screenful of its timeline, and refuses another action', async ({
  page,
  email,
  client,
}) => {
  const actions = Array.from({ length: MAX_ACTIONS_PER_GAME }, (_, index) => ({
    type: 'passCompleted' as const,
    minute: index % 60,
  }));
  await sendChanges(client, [maya, ...buildLoggedGame(maya.payload.id, {}, actions)]);
  await openSummary(page, email);
  const rows = getButton(page, /, minute \d+/);
  await rows.first().scrollIntoViewIfNeeded();
  expect(await rows.count()).toBeLessThan(60);

  await getButton(page, 'Add action').click();
  await expect(page.getByText('A game holds up to 2,000 actions.')).toBeVisible();
});
