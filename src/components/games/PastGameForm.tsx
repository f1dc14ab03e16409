import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pastGameSchema, type PastGameValues, type PastMatch } from '../../../domain/games/gameForms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCreatePastGame } from '../../hooks/games/useGameEdits';
import { usePlayerOptions } from '../../hooks/players/usePlayerOptions';
import { useRecord } from '../../hooks/data/useRecords';
import { FixtureInputs, MinutesInput, RatingInput, ScoreInputs } from '../live/GameFormParts';
import { AppText, FormHeader, Screen } from '../ui';
import { FormSelectField } from '../ui/FormFields';
import { RunningTotal } from './RunningTotal';
import { TotalsInputs } from './TotalsInputs';

interface PastGameFormProps {
  /** The minutes start empty, so that they cannot be saved as 0 by oversight. */
  defaultValues: Omit<PastGameValues, 'minutesPlayed'>;
  /** Null for one player. In a match the player is fixed, and only the first player's form asks for the fixture. */
  match: PastMatch | null;
  onSaved: (gameId: string, values: PastGameValues) => void;
}

export function PastGameForm({ defaultValues, match, onSaved }: PastGameFormProps): ReactElement {
  const { t } = useTranslation('games');
  const playerOptions = usePlayerOptions();
  const createPastGame = useCreatePastGame(match);
  const form = useForm<PastGameValues>({ resolver: zodResolver(pastGameSchema), defaultValues });
  const { control, handleSubmit } = form;
  const playerId = useWatch({ control, name: 'playerId' });
  const playerName = useRecord('player', playerId)?.firstName ?? '';
  const playerIndex = match?.playerIds.indexOf(playerId) ?? 0;
  const playerCount = match?.playerIds.length ?? 1;
  const { isDirty } = useFormState({ control });
  // An opponent typed on New game is unsaved work too.
  const { allowLeave } = useDiscardGuard(isDirty || (playerIndex === 0 && defaultValues.opponent !== ''));

  const submitForm = handleSubmit((values) => {
    const gameId = createPastGame(values);
    if (gameId === null) return;
    allowLeave();
    onSaved(gameId, values);
  });

  const saveLabel = playerIndex < playerCount - 1 ? t('pastGame.next') : undefined;
  return (
    <FormProvider {...form}>
      <Screen
        header={<FormHeader title={t('pastGame.title')} saveLabel={saveLabel} onSave={submitForm} />}
        footer={<RunningTotal />}
      >
        {!match && <FormSelectField control={control} name="playerId" label={t('player')} options={playerOptions} />}
        {playerIndex === 0 && (
          <>
            <FixtureInputs />
            <ScoreInputs />
          </>
        )}
        {match && (
          <AppText role="heading" aria-level={2} variant="title">
            {t('pastGame.step', { name: playerName, position: playerIndex + 1, total: playerCount })}
          </AppText>
        )}
        <MinutesInput />
        <RatingInput />
        <TotalsInputs playerId={playerId} hint={t('totals.hint')} />
      </Screen>
    </FormProvider>
  );
}
