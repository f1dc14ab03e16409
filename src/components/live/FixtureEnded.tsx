import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useOpenInTabs } from '../../hooks/useAppNavigation';
import { useFinishedGames } from '../../hooks/data/useRecords';
import { RestoreGate } from '../sync/RestoreGate';
import { BackHeader, EmptyState, Screen } from '../ui';

interface FixtureEndedProps {
  /** The id of a game or a match. */
  fixtureId: string;
}

/** Shown in place of Live log or Finish when the fixture was finished or deleted elsewhere. */
export function FixtureEnded({ fixtureId }: FixtureEndedProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const navigation = useAppNavigation();
  const openInTabs = useOpenInTabs();
  const game = useFinishedGames().find(({ id, matchId }) => id === fixtureId || matchId === fixtureId);
  return (
    <Screen header={<BackHeader borderless />}>
      <RestoreGate>
        {game ? (
          <EmptyState
            icon="flag-outline"
            title={t('ended.finishedTitle')}
            message={t('ended.finishedMessage')}
            action={{ label: t('ended.summary'), onPress: () => openInTabs('GameSummary', { gameId: game.id }) }}
          />
        ) : (
          <EmptyState
            icon="football-outline"
            title={t('ended.missingTitle')}
            message={t('ended.missingMessage')}
            action={{ label: t('common:actions.close'), onPress: () => navigation.popToTop() }}
          />
        )}
      </RestoreGate>
    </Screen>
  );
}
