import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPlayers } from '../../hooks/players/useOpenPlayers';
import { BackHeader, EmptyState, Screen } from '../ui';
import { RestoreGate } from './RestoreGate';

const ENTITY_ICONS = { player: 'people-outline', game: 'football-outline', entry: 'book-outline' } as const;

interface RecordNotFoundProps {
  entity: keyof typeof ENTITY_ICONS;
}

/** The whole screen for a link or reload whose record is deleted, or is still being restored. */
export function RecordNotFound({ entity }: RecordNotFoundProps): ReactElement {
  const { t } = useTranslation('sync');
  const openPlayers = useOpenPlayers();

  return (
    <Screen header={<BackHeader />}>
      <RestoreGate>
        <EmptyState
          icon={ENTITY_ICONS[entity]}
          title={t(`notFound.${entity}`)}
          message={t('notFound.message')}
          action={entity === 'player' ? { label: t('notFound.openPlayers'), onPress: openPlayers } : undefined}
        />
      </RestoreGate>
    </Screen>
  );
}
