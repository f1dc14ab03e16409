import { createStartChanges } from '../../../domain/live/clockChanges';
import { createActionDeleteChange, listFixtureActions } from '../../../domain/live/fixtureActions';
import { createFixtureDiscardChanges } from '../../../domain/live/fixtureFinish';
import { createFinishChange } from '../../../domain/games/gameChanges';
import type { Game } from '../../../domain/records';
import { createSharedEditChanges } from '../../../domain/live/sharedFields';
import { createDeleteChange } from '../../../domain/sync/changes';
import { MATCH_ID, setUpMatch } from '../../support/memory/liveMatch';

async function setUpPlayedMatch() {
  const match = await setUpMatch();
  match.phone.runCommand(createStartChanges);
  match.advanceMinutes(40);
  await match.syncPhones();
  return match;
}

function createOwnFinishChange(game: Game) {
  return createFinishChange(game, { minutesPlayed: 25, rating: 9 }, game.updatedAt);
}

describe('finishing a match', () => {
  test('an unused substitute whose only action was undone gets no game', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.logAction('ava', 'goal');
    phone.runCommand((fixture) => listFixtureActions(fixture).map(createActionDeleteChange));

    phone.finishMatch();

    expect(Object.keys(phone.getGamesByPlayer()).sort()).toEqual(['maya', 'theo']);
  });

  test('minutes typed for an unused substitute create their game', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.finishMatch({ results: [{ playerId: 'ava', minutesPlayed: 15, rating: 7 }] });
    expect(phone.getGamesByPlayer().ava).toMatchObject({ status: 'finished', points: 1, rating: 7, matchId: MATCH_ID });
  });

  test('a game that was finished earlier takes the score and keeps its own result', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.commit([createOwnFinishChange(phone.getGamesByPlayer().theo!)]);

    phone.finishMatch({ editedScore: { scoreFor: 2, scoreAgainst: 1 } });

    expect(phone.getGamesByPlayer().theo).toMatchObject({ scoreFor: 2, scoreAgainst: 1, minutesPlayed: 25, rating: 9 });
  });

  test('an edit of one game shares its fixture and score, but not its rating', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.finishMatch();
    const { matches, finishedGames } = phone.replica.view;
    const editedFields = { opponent: 'Mill Lane', scoreFor: 4, rating: 8 };

    phone.commit(
      createSharedEditChanges(phone.getGamesByPlayer().maya!, editedFields, [
        ...matches.getAll(),
        ...finishedGames.getAll(),
      ]),
    );

    expect(phone.getGamesByPlayer().theo).toMatchObject({ opponent: 'Mill Lane', scoreFor: 4, rating: null });
    expect(matches.getAll()).toMatchObject([{ opponent: 'Mill Lane', scoreFor: 4 }]);
  });
});

describe('the offer to resume', () => {
  test('a match is offered once, not once for each game', async () => {
    const { phone } = await setUpPlayedMatch();
    expect(phone.getResumableIds()).toEqual([MATCH_ID]);
  });

  test('it ends 24 hours after the match was created, also for a late substitute', async () => {
    const { phone, advanceMinutes, syncPhones } = await setUpPlayedMatch();
    phone.substitutePlayer('ava', 'pitch');
    advanceMinutes(24 * 60 - 40);
    await syncPhones();
    expect(phone.getResumableIds()).toEqual([]);
  });

  test('it ends when the games are deleted one by one', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.commit(Object.values(phone.getGamesByPlayer()).map((game) => createDeleteChange('game', game.id)));
    expect(phone.getResumableIds()).toEqual([]);
  });

  test('it ends when the games are finished one by one', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.commit(Object.values(phone.getGamesByPlayer()).map(createOwnFinishChange));
    expect(phone.getResumableIds()).toEqual([]);
  });

  test('it ends when the match is discarded, with its games', async () => {
    const { phone } = await setUpPlayedMatch();
    phone.runCommand(createFixtureDiscardChanges);
    expect([phone.getResumableIds(), phone.getGamesByPlayer()]).toEqual([[], {}]);
  });

  test('a game begun offline in a match that another phone finished is offered alone', async () => {
    const { phone, otherPhone, syncPhones } = await setUpPlayedMatch();
    otherPhone.logAction('ava', 'goal');
    phone.finishMatch();
    await syncPhones();
    expect(phone.getResumableIds()).toEqual([phone.getGamesByPlayer().ava!.id]);
  });
});
