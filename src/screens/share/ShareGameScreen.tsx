import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GamePosterScreen } from '../../components/share/GamePosterScreen';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { EmptyState, FormHeader, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function ShareGameScreen({ route }: ScreenProps<'ShareGame'>): ReactElement {
  const { t } = useTranslation('share');
  const game = useRecord('game', route.params.gameId);
  const player = useRecord('player', game?.playerId);
  if (!game || !player) return <RecordNotFound entity="game" />;
  if (game.status === 'finished') return <GamePosterScreen key={game.id} player={player} game={game} />;

  return (
    <Screen header={<FormHeader title={t('gameTitle')} />}>
      <EmptyState icon="stopwatch-outline" title={t('liveGame.title')} message={t('liveGame.message')} />
    </Screen>
  );
}
