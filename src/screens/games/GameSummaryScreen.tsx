import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameSummary } from '../../components/games/GameSummary';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useLeaveWhenDeleted } from '../../hooks/data/useLeaveWhenDeleted';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function GameSummaryScreen({ route }: ScreenProps<'GameSummary'>): ReactElement | null {
  const { t } = useTranslation('games');
  const game = useRecord('game', route.params.gameId);
  const isDeleted = useLeaveWhenDeleted(game, t('delete.done'));
  if (!game) return isDeleted ? null : <RecordNotFound entity="game" />;
  return <GameSummary key={game.id} game={game} />;
}
