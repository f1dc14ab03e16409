import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  buildEntry,
  buildFinishedGame,
  buildLiveGame,
  buildMediaItem,
  buildPlayer,
} from '../../dev/client/changeBuilders';
import { getMatchGameId } from '../../domain/live/liveFixture';
import { FEATURE_ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/routes/tabs';
import { renderApp } from '../support/native/renderApp';

// No test here hands in billing or a media store, so the app has the services of the production entry.

const FIXTURE = { date: '2025-09-06', opponent: 'Oakfield', competition: 'league', homeAway: 'home' } as const;
const CHANGES = [
  buildPlayer({ id: 'maya' }),
  buildPlayer({ id: 'theo', firstName: 'Theo' }),
  buildPlayer({ id: 'ines', firstName: 'Ines' }),
  buildFinishedGame('maya', { ...FIXTURE, id: 'finished', totals: { goal: 1 } }),
  buildLiveGame('maya', { id: 'live' }),
  {
    entity: 'match',
    op: 'create',
    payload: { ...FIXTURE, id: 'match', playerIds: ['theo', 'ines'] as string[] },
  } as const,
  buildEntry('maya', { id: 'entry' }),
  buildMediaItem({ id: 'photo', playerId: 'maya', caption: 'Top corner' }),
];
const PATH_PARAMS = {
  playerId: 'maya',
  gameId: 'finished',
  fixtureId: 'live',
  matchId: 'match',
  entryId: 'entry',
  mediaId: 'photo',
  seasonYear: '2025',
};
const UPLOADS_UNAVAILABLE = 'Uploads are not available in this build';
const PURCHASES_UNAVAILABLE = 'Purchases are not available in this build.';

/** A text that each screen shows only when it has rendered its content. */
const EXPECTED_TEXTS = {
  Players: 'Theo',
  Games: '2 games',
  Journal: 'Player of the match',
  Media: '1 item',
  Account: 'Gold',
  AboutData: 'About your players',
  AboutPoints: 'Error leading to goal',
  DeleteAccount: 'Delete my account',
  EditGame: 'Minutes played',
  EntryDetail: 'Player of the match',
  EntryForm: UPLOADS_UNAVAILABLE,
  Export: 'Spreadsheets',
  FinishGame: 'Minutes played',
  GameSummary: UPLOADS_UNAVAILABLE,
  ImportGames: /^Choose/,
  LiveLog: 'Tackle won',
  LiveMatch: 'Ines',
  MediaBySize: '1 item · 1 kB',
  MediaEdit: 'Caption',
  MediaTransfers: 'Done',
  MediaUpload: UPLOADS_UNAVAILABLE,
  MediaViewer: 'Top corner',
  NewGame: 'Start game',
  PastGame: 'Minutes played',
  PlayerDetail: 'Average Points',
  PlayerForm: UPLOADS_UNAVAILABLE,
  PlayerGames: '2 games',
  PlayerJournal: 'Player of the match',
  PlayerMedia: '1 item',
  SeasonBook: 'Share PDF',
  ShareGame: 'Share image',
  SharePlayer: 'Season book',
  SyncStatus: /^Last synced/,
  Upgrade: PURCHASES_UNAVAILABLE,
};

const ROUTES = [
  ...Object.values(TABS).map(({ rootName, path }) => ({ name: rootName, path })),
  ...FEATURE_ROUTES.map(([name, { path }]) => ({ name, path })),
];

test.each(ROUTES)('$name renders', async ({ name, path }) => {
  const params = name === 'LiveLog' ? { gameId: 'live' } : PATH_PARAMS;
  expect(EXPECTED_TEXTS).toHaveProperty(name);

  await renderApp({ changes: CHANGES, path: path.replace(/:(\w+)/g, (_match, paramName) => params[paramName]) });

  expect(await screen.findAllByText(EXPECTED_TEXTS[name])).not.toEqual([]);
});

test('only a swipe from the edge leaves Live log', async () => {
  await renderApp({ changes: CHANGES, path: 'live/live' });
  await screen.findByText('Tackle won');

  expect(screen.UNSAFE_getAllByProps({ stackAnimation: 'slide_from_bottom' })[0]!.props.fullScreenSwipeEnabled).toBe(
    false,
  );
});

test('the auto-finished game of a substitute who never came on leaves their average unchanged', async () => {
  const playedGame = buildFinishedGame('theo', { totals: { goal: 1 } });
  const emptyGame = buildLiveGame('theo', { id: getMatchGameId('match', 'theo'), matchId: 'match', startedAt: 0 });
  await renderApp({ changes: [...CHANGES, playedGame, emptyGame], path: 'players/player/theo' });

  expect(await screen.findByLabelText('Average Points: 14')).toBeOnTheScreen();
});

describe('a build with no billing or media store', () => {
  test('says so on an empty Media tab', async () => {
    await renderApp({ path: 'media' });
    expect(await screen.findByText(UPLOADS_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('says so at Live log’s camera button', async () => {
    await renderApp({ changes: CHANGES, path: 'live/live' });
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Camera' }));
    expect(screen.getByText(UPLOADS_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('says so at Restore purchases', async () => {
    await renderApp({ path: 'account' });
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Restore purchases' }));
    expect(await screen.findByText(PURCHASES_UNAVAILABLE)).toBeOnTheScreen();
  });
});
