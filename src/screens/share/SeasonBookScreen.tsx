import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookEditor } from '../../components/share/BookEditor';
import { NothingToShare } from '../../components/share/NothingToShare';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { useRecord } from '../../hooks/data/useRecords';
import { useSeasonYears } from '../../hooks/share/useSeasonRecords';
import type { ScreenProps } from '../../types/navigation';

export function SeasonBookScreen({ route }: ScreenProps<'SeasonBook'>): ReactElement {
  const { t } = useTranslation('share');
  const { playerId, seasonYear } = route.params;
  const player = useRecord('player', playerId);
  const seasonYears = useSeasonYears(playerId);
  if (!player) return <RecordNotFound entity="player" />;
  if (!seasonYears.includes(seasonYear)) return <NothingToShare title={t('book.title')} player={player} />;
  return <BookEditor key={playerId} player={player} seasonYear={seasonYear} />;
}
