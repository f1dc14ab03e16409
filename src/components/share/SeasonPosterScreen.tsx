import { useState, type ReactElement } from 'react';
import type { Player } from '../../../domain/records';
import { formatSeasonYear } from '../../../domain/seasons';
import { buildSeasonReport } from '../../../domain/share/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhotoChoice } from '../../hooks/share/usePhotoChoice';
import { useReportSource } from '../../hooks/share/useReportSource';
import { useShareText } from '../../hooks/share/useShareText';
import { SelectField } from '../ui';
import { DisclosureToggles } from './DisclosureToggles';
import { createSeasonPosterContent } from './posterContent';
import { PosterScreen } from './PosterScreen';

interface SeasonPosterScreenProps {
  player: Player;
  seasonYears: readonly number[];
  initialSeasonYear: number;
}

export function SeasonPosterScreen({ player, seasonYears, initialSeasonYear }: SeasonPosterScreenProps): ReactElement {
  const text = useShareText();
  const navigation = useAppNavigation();
  const [seasonYear, setSeasonYear] = useState(initialSeasonYear);
  const { source, setDisclosure } = useReportSource(player);
  const photoChoice = usePhotoChoice(player, seasonYear);
  const { t } = text;

  const content = createSeasonPosterContent(text, buildSeasonReport(source, seasonYear));
  const seasonOptions = seasonYears.map((year) => ({
    value: year,
    label: formatSeasonYear(year, source.seasonStartMonth),
  }));
  const bookAction = {
    label: t('share:book.title'),
    onPress: () => navigation.navigate('SeasonBook', { playerId: player.id, seasonYear }),
  };

  return (
    <PosterScreen title={t('share:seasonTitle')} content={content} photoChoice={photoChoice} bookAction={bookAction}>
      {seasonYears.length > 1 && (
        <SelectField label={t('share:season')} options={seasonOptions} value={seasonYear} onChange={setSeasonYear} />
      )}
      <DisclosureToggles value={source.disclosure} onChange={setDisclosure} />
    </PosterScreen>
  );
}
