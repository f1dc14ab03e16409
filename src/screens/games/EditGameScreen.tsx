import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditGameForm } from '../../components/games/EditGameForm';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useLeaveWhenDeleted } from '../../hooks/data/useLeaveWhenDeleted';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function EditGameScreen({ route }: ScreenProps<'EditGame'>): ReactElement | null {
  const { t } = useTranslation('games');
  const game = useRecord('game', route.params.gameId);
  const isDeleted = useLeaveWhenDeleted(game, t('delete.done'));
  if (!game) return isDeleted ? null : <RecordNotFound entity="game" />;
  return <EditGameForm key={game.id} game={game} />;
}
