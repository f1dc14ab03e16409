import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingToShare } from '../../components/share/NothingToShare';
import { SeasonPosterScreen } from '../../components/share/SeasonPosterScreen';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useRecord } from '../../hooks/data/useRecords';
import { useSeasonYears } from '../../hooks/share/useSeasonRecords';
import type { ScreenProps } from '../../types/navigation';

export function SharePlayerScreen({ route }: ScreenProps<'SharePlayer'>): ReactElement {
  const { t } = useTranslation('share');
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  const seasonYears = useSeasonYears(playerId);
  const [latestSeasonYear] = seasonYears;
  if (!player) return <RecordNotFound entity="player" />;
  if (latestSeasonYear === undefined) return <NothingToShare title={t('seasonTitle')} player={player} />;
  return (
    <SeasonPosterScreen key={playerId} player={player} seasonYears={seasonYears} initialSeasonYear={latestSeasonYear} />
  );
}
