import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { Player } from '../../../domain/records';
import { createPlayerFormSchema, POSITIONS, type PlayerFields } from '../../../domain/schemas';
import { createStyles } from '../../hooks/createStyles';
import { useDeletePlayer } from '../../hooks/players/useDeletePlayer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMediaDrafts } from '../../hooks/media/useMediaDrafts';
import { useOpenPlayers } from '../../hooks/players/useOpenPlayers';
import { useSavePlayer } from '../../hooks/players/useSavePlayer';
import { PhotoField } from '../media/PhotoField';
import { Button, FormHeader, Row, Screen } from '../ui';
import { FormNumberField, FormSegmentedControl, FormTextField } from '../ui/FormFields';

const NEW_PLAYER_FIELDS: PlayerFields = {
  firstName: '',
  shirtNumber: null,
  position: 'MID',
  birthYear: null,
  teamName: null,
  photoMediaId: null,
};

interface PlayerFormProps {
  /** The player as they were when the form opened. Omitted for a new player. */
  player?: Player;
}

export function PlayerForm({ player }: PlayerFormProps): ReactElement {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const openPlayers = useOpenPlayers();
  const photoDrafts = useMediaDrafts();
  const savePlayer = useSavePlayer(photoDrafts);
  const deletePlayer = useDeletePlayer();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPlayerFormSchema(new Date().getFullYear())),
    defaultValues: player ?? NEW_PLAYER_FIELDS,
  });
  const { isDirty } = useFormState({ control });
  const { allowLeave, saveAndCloseForm } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit((fields) => saveAndCloseForm(() => savePlayer(fields, player)));

  async function deletePlayerAndClose(deletedPlayer: Player): Promise<void> {
    if (!(await deletePlayer(deletedPlayer))) return;
    allowLeave();
    openPlayers();
  }

  return (
    <Screen
      header={
        <FormHeader
          title={t(player ? 'form.editTitle' : 'form.addTitle')}
          onSave={submitForm}
          saveDisabled={photoDrafts.isPreparing}
        />
      }
    >
      <FormTextField
        control={control}
        name="firstName"
        label={t('form.firstName')}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={!player}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormSegmentedControl
        control={control}
        name="position"
        label={t('form.position')}
        options={POSITIONS.map((position) => ({ value: position, label: t(`position.${position}`) }))}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name="shirtNumber"
          label={t('form.shirtNumber')}
          placeholder={t('form.optional')}
          containerStyle={styles.column}
        />
        <FormNumberField
          control={control}
          name="birthYear"
          label={t('form.birthYear')}
          placeholder={t('form.optional')}
          containerStyle={styles.column}
        />
      </Row>
      <FormTextField
        control={control}
        name="teamName"
        label={t('form.teamName')}
        placeholder={t('form.optional')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="photoMediaId"
        render={({ field }) => <PhotoField drafts={photoDrafts} value={field.value} onChange={field.onChange} />}
      />
      {player && (
        <Button
          variant="outline"
          icon="trash-outline"
          color="error"
          label={t('delete.action')}
          onPress={() => deletePlayerAndClose(player)}
          style={styles.delete}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { flex: 1 },
  delete: { marginTop: spacing.md },
}));
