import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editGameSchema, getEditGameValues, type EditGameValues } from '../../../domain/games/gameForms';
import { getTimedTally, isEnteredAsTotals } from '../../../domain/games/gameTotals';
import type { Game } from '../../../domain/records';
import { countActions } from '../../../domain/games/tally';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGameEdits } from '../../hooks/games/useGameEdits';
import { FixtureInputs, MinutesInput, RatingInput, ScoreInputs } from '../live/GameFormParts';
import { useLateActionsQuestion } from '../live/useLateActionsQuestion';
import { AppText, Button, Divider, FormHeader, Screen } from '../ui';
import { RunningTotal } from './RunningTotal';
import { TotalsInputs } from './TotalsInputs';

interface EditGameFormProps {
  game: Game;
}

export function EditGameForm({ game }: EditGameFormProps): ReactElement {
  const { t } = useTranslation('games');
  const { saveGame, confirmDeleteGame } = useGameEdits(game);
  const { resolveMinutes, lateActionsSheet } = useLateActionsQuestion();
  const [openedGame] = useState(game);
  const defaultValues = getEditGameValues(openedGame);
  const form = useForm<EditGameValues>({ resolver: zodResolver(editGameSchema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const { saveAndCloseForm } = useDiscardGuard(isDirty);
  const hasTotals = isEnteredAsTotals(openedGame) || countActions(defaultValues.totals) > 0;

  async function confirmMinutes(minutesPlayed: number): Promise<number | undefined> {
    if (minutesPlayed === openedGame.minutesPlayed && !openedGame.autoFinished) return minutesPlayed;
    return (await resolveMinutes([{ game, minutesPlayed }]))?.[0];
  }

  const submitForm = form.handleSubmit(async (values) => {
    const minutesPlayed = await confirmMinutes(values.minutesPlayed);
    if (minutesPlayed !== undefined) saveAndCloseForm(() => saveGame(openedGame, { ...values, minutesPlayed }));
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<FormHeader title={t('editGame')} onSave={submitForm} />}
        footer={<RunningTotal timedTally={getTimedTally(game)} />}
      >
        {openedGame.status === 'finished' && (
          <>
            <MinutesInput hint={openedGame.autoFinished ? t('autoFinished.minutesHint') : undefined} />
            <RatingInput />
            <Divider />
          </>
        )}
        {game.matchId !== null && <AppText color="muted">{t('sharedFieldsHint')}</AppText>}
        <ScoreInputs />
        <FixtureInputs />
        {hasTotals && <TotalsInputs playerId={game.playerId} hint={t('totals.editHint')} />}
        <Button
          variant="outline"
          color="error"
          icon="trash-outline"
          label={t('delete.action')}
          onPress={confirmDeleteGame}
        />
        {lateActionsSheet}
      </Screen>
    </FormProvider>
  );
}
