import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getElapsedMinutes } from '../../../domain/live/clock';
import { findParticipant } from '../../../domain/live/liveFixture';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ClipTarget } from '../../hooks/media/useCaptures';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { useFixtureTitle, type FixtureOutline } from '../../hooks/live/useLiveFixture';
import { ClipButton } from '../media/ClipButton';
import { HeaderBar, IconButton } from '../ui';

interface LiveHeaderProps {
  fixture: FixtureOutline;
  /** A clip is pinned to this player's game. */
  playerId: string;
}

export function LiveHeader({ fixture, playerId }: LiveHeaderProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const navigation = useAppNavigation();
  const title = useFixtureTitle(fixture.lineup, fixture.opponent);
  const { readFixture } = useLiveCommands(fixture.id);

  function getClipTarget(): ClipTarget {
    const currentFixture = readFixture();
    const game = currentFixture && findParticipant(currentFixture, playerId)?.game;
    const minute = game ? getElapsedMinutes(game.clock, Date.now()) : null;
    return { playerId, gameId: game?.id ?? null, date: fixture.date, minute };
  }

  return (
    <HeaderBar
      borderless
      title={title}
      left={
        <IconButton
          icon="chevron-down"
          label={t('common:actions.back')}
          accessibilityHint={t('log.leaveHint')}
          onPress={() => navigation.goBack()}
        />
      }
      right={<ClipButton getTarget={getClipTarget} />}
    />
  );
}
