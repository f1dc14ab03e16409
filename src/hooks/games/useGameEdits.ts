import { useTranslation } from 'react-i18next';
import {
  createGameDeleteChanges,
  createGameEditChanges,
  createPastGameChanges,
  type EditGameValues,
  type PastGameValues,
  type PastMatch,
} from '../../../domain/games/gameForms';
import { getMatchGameId } from '../../../domain/live/liveFixture';
import type { Game } from '../../../domain/records';
import { countActions } from '../../../domain/games/tally';
import { createId } from '../../utils/createId';
import { useCommit } from '../data/useCommit';
import { useConfirm } from '../useConfirm';
import { useGameMedia } from '../media/useGameMedia';
import { useGameTitle, useTeammateGames } from './useGames';
import { useNewRecordId } from '../data/useNewRecordId';
import { useRecord } from '../data/useRecords';

/** Returns a function that saves a past game and returns its id, or null when the change is refused. */
export function useCreatePastGame(match: PastMatch | null): (values: PastGameValues) => string | null {
  const commit = useCommit();
  const newGameId = useNewRecordId();
  return (values) => {
    const gameId = match ? getMatchGameId(match.id, values.playerId) : newGameId;
    return commit(createPastGameChanges(values, gameId, match)) ? gameId : null;
  };
}

interface GameEdits {
  /** Returns false when the change is refused. */
  readonly saveGame: (openedGame: Game, values: EditGameValues) => boolean;
  readonly confirmDeleteGame: () => Promise<void>;
}

export function useGameEdits(game: Game): GameEdits {
  const { t } = useTranslation(['games', 'common']);
  const commit = useCommit();
  const confirm = useConfirm();
  const title = useGameTitle(game);
  const mediaCount = useGameMedia(game.id).length;
  const records = { game, match: useRecord('match', game.matchId), teammateGames: useTeammateGames(game) };

  function saveGame(openedGame: Game, values: EditGameValues): boolean {
    return commit(createGameEditChanges(records, openedGame, values, { now: Date.now(), createId }));
  }

  async function confirmDeleteGame(): Promise<void> {
    const paragraphs = [
      t('delete.message', { game: title, count: countActions(game.tally) }),
      mediaCount > 0 && t('delete.media', { count: mediaCount }),
      records.teammateGames.length > 0 && t('delete.teammates'),
    ];
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) commit(createGameDeleteChanges(records));
  }

  return { saveGame, confirmDeleteGame };
}
