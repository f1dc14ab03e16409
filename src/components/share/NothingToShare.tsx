import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Player } from '../../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RestoreGate } from '../sync/RestoreGate';
import { EmptyState, FormHeader, Screen } from '../ui';

interface NothingToShareProps {
  title: string;
  player: Player;
}

export function NothingToShare({ title, player }: NothingToShareProps): ReactElement {
  const { t } = useTranslation(['share', 'games']);
  const navigation = useAppNavigation();
  return (
    <Screen header={<FormHeader title={title} />}>
      <RestoreGate>
        <EmptyState
          icon="book-outline"
          title={t('noGames.title')}
          message={t('noGames.message', { name: player.firstName })}
          action={{ label: t('games:newGame'), onPress: () => navigation.replace('NewGame', { playerId: player.id }) }}
        />
      </RestoreGate>
    </Screen>
  );
}
