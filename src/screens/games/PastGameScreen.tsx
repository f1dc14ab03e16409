import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import type { PastGameValues } from '../../../domain/games/gameForms';
import { createTotals } from '../../../domain/games/gameTotals';
import { sharedFieldsSchema, type SharedFields } from '../../../domain/live/sharedFields';
import { PastGameForm } from '../../components/games/PastGameForm';
import { PlayerRequired } from '../../components/games/PlayerRequired';
import { useNewRecordId } from '../../hooks/data/useNewRecordId';
import { useOpenInTabs } from '../../hooks/useAppNavigation';
import { useInitialPlayerId } from '../../hooks/players/usePlayerOptions';
import { usePlayers } from '../../hooks/data/useRecords';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';
import type { PastGameParams } from '../../types/navigation/games';

function getSharedFields(params: PastGameParams): SharedFields {
  return {
    date: params.date ?? toCalendarDate(new Date()),
    opponent: params.opponent ?? '',
    competition: sharedFieldsSchema.shape.competition.catch('league').parse(params.competition),
    homeAway: sharedFieldsSchema.shape.homeAway.catch('home').parse(params.homeAway),
    scoreFor: params.scoreFor ?? null,
    scoreAgainst: params.scoreAgainst ?? null,
  };
}

/** Several players are entered one after another, and each game is saved as its form is completed. */
export function PastGameScreen({ route: { params = {} } }: ScreenProps<'PastGame'>): ReactElement {
  const { t } = useTranslation('games');
  const openInTabs = useOpenInTabs();
  const showToast = useToast();
  const requestedIds = params.playerIds?.split(',') ?? [params.playerId];
  const lineup = usePlayers().filter((player) => requestedIds.includes(player.id));
  const matchId = useNewRecordId();
  const [sharedFields, setSharedFields] = useState(() => getSharedFields(params));
  const [playerIndex, setPlayerIndex] = useState(0);
  const player = lineup[playerIndex];
  const playerId = useInitialPlayerId(player?.id);
  if (playerId === undefined) return <PlayerRequired title={t('pastGame.title')} />;

  function showNextStep(gameId: string, values: PastGameValues): void {
    if (!player || playerIndex === lineup.length - 1) {
      openInTabs('GameSummary', { gameId });
      return;
    }
    showToast(t('pastGame.saved', { name: player.firstName }));
    setSharedFields(sharedFieldsSchema.parse(values));
    setPlayerIndex(playerIndex + 1);
  }

  return (
    <PastGameForm
      key={playerIndex}
      defaultValues={{ ...sharedFields, playerId, rating: null, totals: createTotals() }}
      match={lineup.length > 1 ? { id: matchId, playerIds: lineup.map(({ id }) => id) } : null}
      onSaved={showNextStep}
    />
  );
}
