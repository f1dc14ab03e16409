import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  findSummaryGameId,
  finishFormSchema,
  getFinishDefaults,
  type FinishFormValues,
} from '../../../domain/live/fixtureFinish';
import { findParticipant, getFixtureGames, type LiveFixture } from '../../../domain/live/liveFixture';
import { MINUTES_PER_POINT } from '../../../domain/games/points';
import { getChangedFields } from '../../../domain/sync/changes';
import { countActions, sumTallies } from '../../../domain/games/tally';
import { FixtureEnded } from '../../components/live/FixtureEnded';
import { ScoreInputs } from '../../components/live/GameFormParts';
import { PlayerResultCard } from '../../components/live/PlayerResultCard';
import { useLateActionsQuestion } from '../../components/live/useLateActionsQuestion';
import { AppText, Button, FormHeader, Screen } from '../../components/ui';
import { useOpenInTabs } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLiveCommands } from '../../hooks/live/useLiveCommands';
import { useFixtureTitle, useLiveFixture } from '../../hooks/live/useLiveFixture';
import type { ScreenProps } from '../../types/navigation';

interface FinishFormProps {
  fixture: LiveFixture;
  /** Receives the first finished game, or undefined when none was saved. */
  onDone: (gameId: string | undefined) => void;
}

function FinishForm({ fixture, onDone }: FinishFormProps): ReactElement {
  const { t } = useTranslation('live');
  const confirm = useConfirm();
  const { record, participants } = fixture;
  const title = useFixtureTitle(participants, record.opponent);
  const { finishFixture, discardFixture } = useLiveCommands(record.id);
  const { resolveMinutes, lateActionsSheet } = useLateActionsQuestion();
  const [defaultValues] = useState(() => getFinishDefaults(fixture, Date.now()));
  const form = useForm({ resolver: zodResolver(finishFormSchema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeave } = useDiscardGuard(isDirty);

  async function saveResults({ results: enteredResults, ...score }: FinishFormValues): Promise<void> {
    const minutes = await resolveMinutes(
      enteredResults.map((result) => ({ ...result, game: findParticipant(fixture, result.playerId)?.game })),
    );
    if (minutes === null) return;
    const results = enteredResults.map((result, index) => ({
      ...result,
      minutesPlayed: minutes[index] ?? result.minutesPlayed,
    }));
    if (!finishFixture({ results, editedScore: getChangedFields(defaultValues, score) })) return;
    allowLeave();
    onDone(findSummaryGameId(fixture, results));
  }

  async function confirmDiscard(): Promise<void> {
    const actionCount = countActions(sumTallies(getFixtureGames(fixture).map((game) => game.tally)));
    const isConfirmed = await confirm({
      title: t('finish.discardTitle', { title }),
      message: t('finish.discardMessage', { count: actionCount }),
      confirmLabel: t('finish.discardConfirm'),
      destructive: true,
    });
    if (!isConfirmed || !discardFixture()) return;
    allowLeave();
    onDone(undefined);
  }

  return (
    <Screen
      header={<FormHeader title={t('finish.title')} />}
      footer={<Button label={t('finish.submit')} onPress={form.handleSubmit(saveResults)} />}
    >
      <FormProvider {...form}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <ScoreInputs />
        {defaultValues.results.map(({ playerId }, index) => {
          const participant = findParticipant(fixture, playerId);
          return (
            participant && (
              <PlayerResultCard
                key={playerId}
                participant={participant}
                index={index}
                isMatch={record.entity === 'match'}
              />
            )
          );
        })}
        <AppText variant="caption" color="muted">
          {t('finish.minutesHint', { minutes: MINUTES_PER_POINT })}
        </AppText>
        <Button variant="text" color="error" label={t('finish.discard')} onPress={() => void confirmDiscard()} />
      </FormProvider>
      {lateActionsSheet}
    </Screen>
  );
}

export function FinishGameScreen({ navigation, route }: ScreenProps<'FinishGame'>): ReactElement {
  const { fixtureId, returnTo } = route.params;
  const openInTabs = useOpenInTabs();
  const fixture = useLiveFixture(fixtureId);

  function leaveScreen(gameId: string | undefined): void {
    if (returnTo === 'NewGame') navigation.goBack();
    else if (gameId === undefined) navigation.popToTop();
    else openInTabs('GameSummary', { gameId });
  }

  return fixture ? <FinishForm fixture={fixture} onDone={leaveScreen} /> : <FixtureEnded fixtureId={fixtureId} />;
}
