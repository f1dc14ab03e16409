import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInTabs } from '../../hooks/useAppNavigation';
import { useFinishedGames } from '../../hooks/data/useRecords';
import { RecordNotFound } from '../sync/RecordNotFound';
import { BackHeader, EmptyState, Screen } from '../ui';

interface FixtureEndedProps {
  /** The id of a game or a match. */
  fixtureId: string;
}

/** Shown in place of Live log or Finish when the fixture was finished or deleted elsewhere. */
export function FixtureEnded({ fixtureId }: FixtureEndedProps): ReactElement {
  const { t } = useTranslation('live');
  const openInTabs = useOpenInTabs();
  const game = useFinishedGames().find(({ id, matchId }) => id === fixtureId || matchId === fixtureId);
  if (!game) return <RecordNotFound entity="game" />;

  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        icon="flag-outline"
        title={t('ended.finishedTitle')}
        message={t('ended.finishedMessage')}
        action={{ label: t('ended.summary'), onPress: () => openInTabs('GameSummary', { gameId: game.id }) }}
      />
    </Screen>
  );
}
