import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findParticipant, type LiveFixture } from '../../../domain/live/liveFixture';
import { newGameSchema } from '../../../domain/live/newGame';
import { PlayerRequired } from '../../components/games/PlayerRequired';
import { FixtureInputs, ScoreInputs } from '../../components/live/GameFormParts';
import { getLiveRoute } from '../../components/live/getLiveRoute';
import { LineupInputs } from '../../components/live/LineupInputs';
import { LiveConflictNotice } from '../../components/live/LiveConflictNotice';
import { Button, FormHeader, Row, Screen } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useResumableFixtures } from '../../hooks/live/useLiveFixture';
import { useNewGame } from '../../hooks/live/useNewGame';
import { usePlayers } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

/** A larger line-up is chosen first, and the keyboard would cover it. */
const MAX_AUTOFOCUS_PLAYER_COUNT = 2;

function NewGameForm({ navigation, route }: ScreenProps<'NewGame'>): ReactElement {
  const { t } = useTranslation('live');
  const { defaultValues, createFixture } = useNewGame(route.params ?? {});
  const form = useForm({ resolver: zodResolver(newGameSchema), defaultValues });
  const { control, getValues, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const { allowLeave } = useDiscardGuard(isDirty);
  const playerIds = useWatch({ control, name: 'playerIds' });
  const conflicts = useResumableFixtures().filter((fixture) => playerIds.some((id) => findParticipant(fixture, id)));

  function openLiveLog(record: Pick<LiveFixture['record'], 'entity' | 'id'>): void {
    allowLeave();
    navigation.replace(...getLiveRoute(record));
  }

  function openPastGame(): void {
    const { benchPlayerIds, ...values } = getValues();
    const fields = { ...values, playerIds: playerIds.join() };
    const filledFields = Object.entries(fields).filter(([, value]) => Boolean(value) || value === 0);
    allowLeave();
    navigation.replace('PastGame', Object.fromEntries(filledFields));
  }

  const submitForm = handleSubmit((values) => {
    const record = createFixture(values);
    if (record) openLiveLog(record);
  });

  const footer = (
    <Row align="stretch">
      <Button variant="secondary" label={t('newGame.alreadyPlayed')} onPress={openPastGame} style={styles.button} />
      <Button label={t('newGame.start')} disabled={conflicts.length > 0} onPress={submitForm} style={styles.button} />
    </Row>
  );

  return (
    <Screen header={<FormHeader title={t('newGame.title')} />} footer={footer}>
      <FormProvider {...form}>
        <LineupInputs />
        {conflicts.map((fixture) => (
          <LiveConflictNotice
            key={fixture.record.id}
            fixture={fixture}
            onResume={() => openLiveLog(fixture.record)}
            onFinish={() => navigation.navigate('FinishGame', { fixtureId: fixture.record.id, returnTo: 'NewGame' })}
          />
        ))}
        <FixtureInputs
          autoFocus={conflicts.length === 0 && defaultValues.playerIds.length <= MAX_AUTOFOCUS_PLAYER_COUNT}
        />
        <ScoreInputs />
      </FormProvider>
    </Screen>
  );
}

export function NewGameScreen(props: ScreenProps<'NewGame'>): ReactElement {
  const { t } = useTranslation('live');
  return usePlayers().length > 0 ? <NewGameForm {...props} /> : <PlayerRequired title={t('newGame.title')} />;
}

const styles = StyleSheet.create({ button: { flex: 1 } });
