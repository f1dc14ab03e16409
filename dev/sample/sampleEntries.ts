import { addDays } from 'date-fns';
import { parseCalendarDate, toCalendarDate } from '../../domain/utils/calendarDate';
import { compareNewestFirst } from '../../domain/ordering';
import type { Game, MediaItem, Player } from '../../domain/records';
import type { EntryFields } from '../../domain/schemas';
import type { Change } from '../../domain/sync/changes';
import { buildEntry } from '../client/changeBuilders';

type EntryText = Pick<EntryFields, 'title' | 'note' | 'category'>;

interface EntryTemplate {
  /** Chooses the game that the entry is about from a player's games, oldest first. */
  readonly findGame: (games: readonly Game[]) => Game | undefined;
  readonly writeText: (player: Player, game: Game) => EntryText;
  readonly daysAfterGame: number;
  readonly pictureCount: number;
}

const TEMPLATES: readonly EntryTemplate[] = [
  {
    findGame: (games) => games.slice(-4).sort((left, right) => right.points - left.points)[0],
    writeText: ({ firstName, position }, { opponent }) =>
      position === 'DEF'
        ? {
            category: 'award',
            title: 'Coach’s star of the week',
            note: `For never giving up against ${opponent}. ${firstName} wore the medal to bed.`,
          }
        : {
            category: 'award',
            title: 'Player of the match',
            note: `Chosen by the ${opponent} coach. ${firstName} kept asking for the ball, and tracked back all game.`,
          },
    daysAfterGame: 0,
    pictureCount: 2,
  },
  {
    findGame: (games) => games.find((game) => game.tally.goal),
    writeText: ({ position }, { opponent }) => ({
      category: 'milestone',
      title: 'First goal for Riverside',
      note:
        position === 'DEF'
          ? `From a corner against ${opponent}, followed by a run the whole length of the pitch.`
          : `Left foot, low into the corner, against ${opponent}. Grandad was there to see it.`,
    }),
    daysAfterGame: 0,
    pictureCount: 1,
  },
  {
    findGame: (games) => games[13],
    writeText: () => ({
      category: 'selection',
      title: 'Picked for the district trial',
      note: 'The letter came this morning. It’s on the fridge.',
    }),
    daysAfterGame: 3,
    pictureCount: 0,
  },
  {
    findGame: (games) => games[6],
    writeText: ({ position }) =>
      position === 'DEF'
        ? {
            category: 'selection',
            title: 'Named captain for Sunday',
            note: 'The armband needs folding twice to stay up.',
          }
        : {
            category: 'other',
            title: '50 keepy-uppies',
            note: 'In the garden, nearly in the dark. The old record was 31.',
          },
    daysAfterGame: 4,
    pictureCount: 1,
  },
];

/** Journal entries that agree with `games`. Each player's `pictures` are attached in order, while they last. */
export function buildSampleEntries(
  games: readonly Game[],
  players: readonly Player[],
  pictures: readonly Pick<MediaItem, 'id' | 'playerId'>[],
): Change[] {
  return players.flatMap((player) => {
    const playerGames = games
      .filter((game) => game.playerId === player.id)
      .sort(compareNewestFirst)
      .reverse();
    const unusedPictureIds = pictures.filter((picture) => picture.playerId === player.id).map((picture) => picture.id);
    return TEMPLATES.flatMap(({ findGame, writeText, daysAfterGame, pictureCount }) => {
      const game = findGame(playerGames);
      if (!game) return [];
      const date = toCalendarDate(addDays(parseCalendarDate(game.date), daysAfterGame));
      return buildEntry(player.id, {
        ...writeText(player, game),
        date,
        mediaIds: unusedPictureIds.splice(0, pictureCount),
      });
    });
  });
}
