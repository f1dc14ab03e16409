import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPlayers } from '../../hooks/players/useOpenPlayers';
import { RestoreGate } from '../sync/RestoreGate';
import { BackHeader, EmptyState, Screen } from '../ui';

export function PlayerNotFound(): ReactElement {
  const { t } = useTranslation('players');
  const openPlayers = useOpenPlayers();
  return (
    <Screen header={<BackHeader title={t('filter.label')} />}>
      <RestoreGate>
        <EmptyState
          icon="person-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: openPlayers }}
        />
      </RestoreGate>
    </Screen>
  );
}
