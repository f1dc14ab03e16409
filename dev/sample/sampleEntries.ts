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
  readonly findGame: (games: readonly Game[], player: Player) => Game | undefined;
  readonly createText: (player: Player, game: Game) => EntryText;
  readonly daysAfterGame: number;
}

const TEMPLATES: readonly EntryTemplate[] = [
  {
    findGame: (games, { position }) => games.at(position === 'DEF' ? -2 : -1),
    createText: ({ firstName, position }, { opponent }) =>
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
  },
  {
    findGame: (games) => games.find((game) => game.tally.goal),
    createText: ({ position }, { opponent }) => ({
      category: 'milestone',
      title: 'First goal for Riverside',
      note:
        position === 'DEF'
          ? `From a corner against ${opponent}, followed by a run the whole length of the pitch.`
          : `Left foot, low into the corner, against ${opponent}. Grandad was there to see it.`,
    }),
    daysAfterGame: 0,
  },
  {
    findGame: (games) => games[12],
    createText: () => ({
      category: 'selection',
      title: 'Picked for the district trial',
      note: 'The letter came this morning. It’s on the fridge.',
    }),
    daysAfterGame: 3,
  },
  {
    findGame: (games) => games.at(-5),
    createText: ({ position }) =>
      position === 'DEF'
        ? {
            category: 'selection',
            title: 'Captain for the day',
            note: 'The armband needs folding twice to stay up.',
          }
        : {
            category: 'other',
            title: '50 keepy-uppies',
            note: 'In the garden, nearly in the dark. The old record was 31.',
          },
    daysAfterGame: 0,
  },
];

/** Journal entries that agree with `games`. Each has its player's `pictures` of that date attached. */
export function buildSampleEntries(
  games: readonly Game[],
  players: readonly Player[],
  pictures: readonly Pick<MediaItem, 'id' | 'playerId' | 'date'>[],
): Change[] {
  return players.flatMap((player) => {
    const playerGames = games
      .filter((game) => game.playerId === player.id)
      .sort(compareNewestFirst)
      .reverse();
    const playerPictures = pictures.filter((picture) => picture.playerId === player.id);
    return TEMPLATES.flatMap(({ findGame, createText, daysAfterGame }) => {
      const game = findGame(playerGames, player);
      if (!game) return [];
      const date = toCalendarDate(addDays(parseCalendarDate(game.date), daysAfterGame));
      return buildEntry(player.id, {
        ...createText(player, game),
        date,
        mediaIds: playerPictures.filter((picture) => picture.date === date).map((picture) => picture.id),
      });
    });
  });
}
