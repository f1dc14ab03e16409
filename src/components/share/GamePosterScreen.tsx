import type { ReactElement } from 'react';
import type { Game, Player } from '../../../domain/records';
import { getSeasonYear } from '../../../domain/seasons';
import { buildGameReport } from '../../../domain/share/reports';
import { usePhotoChoice } from '../../hooks/share/usePhotoChoice';
import { useReportSource } from '../../hooks/share/useReportSource';
import { useShareText } from '../../hooks/share/useShareText';
import { DisclosureToggles } from './DisclosureToggles';
import { createGamePosterContent } from './posterContent';
import { PosterScreen } from './PosterScreen';

interface GamePosterScreenProps {
  player: Player;
  game: Game;
}

export function GamePosterScreen({ player, game }: GamePosterScreenProps): ReactElement {
  const text = useShareText();
  const { source, setDisclosure } = useReportSource(player);
  const photoChoice = usePhotoChoice(player, getSeasonYear(game.date, source.seasonStartMonth), game.id);
  const content = createGamePosterContent(text, buildGameReport(source, game));

  return (
    <PosterScreen title={text.t('share:gameTitle')} content={content} photoChoice={photoChoice}>
      <DisclosureToggles value={source.disclosure} onChange={setDisclosure} />
    </PosterScreen>
  );
}
