import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { buildAction, buildLiveGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { restoreReplica, sendChanges } from '../../../dev/client/nodeReplica';
import type { SignedInClient } from '../../../dev/client/signIn';
import { seedSampleAccount } from '../../../dev/sample/seedSampleAccount';
import { createNewGameChange } from '../../../domain/live/newGame';
import { DEFAULT_SEASON_START_MONTH, getSeasonYear } from '../../../domain/seasons';
import type { TabStackParamList } from '../../../src/types/navigation';
import { ports } from '../environment';

/** Seeds the sample account, a live game and a live match. Returns a path with content for each signed-in route. */
export async function seedRoutePaths(client: SignedInClient) {
  await seedSampleAccount(ports, client.email);
  const { view } = await restoreReplica(client);
  const mediaItems = view.mediaItems.getAll();
  const {
    id: gameId,
    playerId,
    date,
  } = view.finishedGames.getAll().find((game) => mediaItems.some((item) => item.gameId === game.id))!;
  const mediaId = mediaItems[0]!.id;
  const goalkeeper = buildPlayer({ firstName: 'Ava', position: 'GK', shirtNumber: 1 });
  const liveGame = buildLiveGame(goalkeeper.payload.id);
  const liveGameId = liveGame.payload.id;
  const matchId = randomUUID();
  const match = createNewGameChange(
    {
      playerIds: view.players.getAll().map((player) => player.id),
      benchPlayerIds: [],
      date,
      opponent: 'Northgate',
      competition: 'cup',
      homeAway: 'away',
      scoreFor: null,
      scoreAgainst: null,
    },
    matchId,
  );
  await sendChanges(client, [goalkeeper, liveGame, buildAction(liveGameId, 'clearance'), match]);

  return {
    Players: '/players',
    Games: '/games',
    Journal: '/journal',
    Media: '/media',
    Account: '/account',
    PlayerDetail: `/players/player/${playerId}`,
    PlayerForm: `/player-form?playerId=${playerId}`,
    PlayerGames: `/players/player/${playerId}/games`,
    PlayerJournal: `/players/player/${playerId}/journal`,
    PlayerMedia: `/players/player-media/${playerId}`,
    NewGame: '/new-game',
    PastGame: '/past-game',
    LiveLog: `/live/${liveGameId}`,
    LiveMatch: `/live-match/${matchId}`,
    FinishGame: `/finish/${matchId}`,
    GameSummary: `/games/game/${gameId}`,
    EditGame: `/game/${gameId}/edit`,
    EntryDetail: `/journal/entry/${view.entries.getAll()[0]!.id}`,
    EntryForm: '/entry-form',
    MediaUpload: '/add-media',
    MediaTransfers: '/uploads',
    MediaViewer: `/viewer/${mediaId}`,
    MediaEdit: `/edit-media/${mediaId}`,
    MediaBySize: '/largest-files',
    ShareGame: `/share-game/${gameId}`,
    SharePlayer: `/share-player/${playerId}`,
    SeasonBook: `/season-book/${playerId}/${getSeasonYear(date, DEFAULT_SEASON_START_MONTH)}`,
    Upgrade: '/upgrade',
    DeleteAccount: '/delete-account',
    SyncStatus: '/sync',
    Export: '/export',
    ImportGames: '/import-games',
    AboutPoints: '/how-points-work',
    AboutData: '/what-is-stored',
  } satisfies Record<keyof TabStackParamList, string>;
}

/** Opens `path` through the browser's history, which costs much less than a page load. */
export async function openPath(page: Page, path: string) {
  const previousScreen = await page.getByRole('main').elementHandle();
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousScreen!.waitForElementState('hidden');
  await expect(page.getByRole('main')).toBeVisible();
}
