import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pastGameSchema, type PastGameValues } from '../../../domain/gameForms';
import { useOpenInTabs } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCreatePastGame } from '../../hooks/useGameEdits';
import { usePlayerOptions } from '../../hooks/usePlayerOptions';
import { FixtureInputs, MinutesInput, RatingInput, ScoreInputs } from '../live/GameFormParts';
import { FormHeader, Screen } from '../ui';
import { FormSelectField } from '../ui/FormFields';
import { RunningTotal } from './RunningTotal';
import { TotalsInputs } from './TotalsInputs';

interface PastGameFormProps {
  /** The minutes start empty, so that they cannot be saved as 0 by oversight. */
  defaultValues: Omit<PastGameValues, 'minutesPlayed'>;
}

export function PastGameForm({ defaultValues }: PastGameFormProps): ReactElement {
  const { t } = useTranslation('games');
  const openInTabs = useOpenInTabs();
  const playerOptions = usePlayerOptions();
  const createPastGame = useCreatePastGame();
  const form = useForm<PastGameValues>({ resolver: zodResolver(pastGameSchema), defaultValues });
  const { control, handleSubmit } = form;
  const playerId = useWatch({ control, name: 'playerId' });
  const { isDirty } = useFormState({ control });
  // An opponent typed on New game is unsaved work too.
  const { allowLeave } = useDiscardGuard(isDirty || defaultValues.opponent !== '');

  const submitForm = handleSubmit((values) => {
    const gameId = createPastGame(values);
    if (gameId === null) return;
    allowLeave();
    openInTabs('GameSummary', { gameId });
  });

  return (
    <FormProvider {...form}>
      <Screen header={<FormHeader title={t('pastGame.title')} onSave={submitForm} />} footer={<RunningTotal />}>
        <FormSelectField control={control} name="playerId" label={t('player')} options={playerOptions} />
        <FixtureInputs />
        <ScoreInputs />
        <MinutesInput />
        <RatingInput />
        <TotalsInputs playerId={playerId} hint={t('totals.hint')} />
      </Screen>
    </FormProvider>
  );
}
