import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/calendarDate';
import { createTotals } from '../../../domain/gameTotals';
import { fixtureFieldsSchema } from '../../../domain/schemas';
import { PastGameForm } from '../../components/games/PastGameForm';
import { PlayerRequired } from '../../components/games/PlayerRequired';
import { useInitialPlayerId } from '../../hooks/usePlayerOptions';
import type { ScreenProps } from '../../types/navigation';

export function PastGameScreen({ route: { params = {} } }: ScreenProps<'PastGame'>): ReactElement {
  const { t } = useTranslation('games');
  const playerId = useInitialPlayerId(params.playerId);
  if (playerId === undefined) return <PlayerRequired title={t('pastGame.title')} />;

  const defaultValues = {
    playerId,
    date: params.date ?? toCalendarDate(new Date()),
    opponent: params.opponent ?? '',
    competition: fixtureFieldsSchema.shape.competition.catch('league').parse(params.competition),
    homeAway: fixtureFieldsSchema.shape.homeAway.catch('home').parse(params.homeAway),
    scoreFor: params.scoreFor ?? null,
    scoreAgainst: params.scoreAgainst ?? null,
    rating: null,
    totals: createTotals(),
  };
  return <PastGameForm defaultValues={defaultValues} />;
}
