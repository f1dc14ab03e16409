import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  createActionFormSchema,
  createGameTarget,
  type ActionFormValues,
  type MoveTarget,
} from '../../../domain/games/actionForm';
import { isEnteredAsTotals } from '../../../domain/games/gameTotals';
import type { Game, GameAction } from '../../../domain/records';
import { useActionEdits } from '../../hooks/games/useActionEdits';
import { useMoveTargets } from '../../hooks/games/useMoveTargets';
import { usePlayerOptions } from '../../hooks/players/usePlayerOptions';
import { useRecord } from '../../hooks/data/useRecords';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { AppText, BottomSheet, Button, Row } from '../ui';
import { FormNumberField, FormSelectField } from '../ui/FormFields';
import { ActionTypeField } from './ActionTypeField';

export interface ActionSelection {
  /** Undefined for a new action. */
  action?: GameAction;
  /** How many identical actions the selected row stands for. */
  actionCount?: number;
}

interface ActionSheetProps {
  game: Game;
  selection: ActionSelection;
  onClose: () => void;
}

export function ActionSheet({ game, selection: { action, actionCount = 1 }, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('games');
  const translateMessage = useValidationMessage();
  const { addAction, updateAction, moveAction, deleteAction } = useActionEdits(game);
  const ownTarget = createGameTarget(game);
  const targets = [ownTarget, ...useMoveTargets(game)];
  const playerOptions = usePlayerOptions().filter(({ value }) => targets.some(({ playerId }) => playerId === value));
  const isMinuteOptional = isEnteredAsTotals(game) || action?.minute === null;

  function getTarget(playerId: string): MoveTarget {
    return targets.find((target) => target.playerId === playerId) ?? ownTarget;
  }

  const { control, handleSubmit } = useForm<ActionFormValues>({
    defaultValues: { playerId: game.playerId, type: action?.type, minute: action?.minute ?? null },
    resolver: (values, context, options) => {
      const schema = createActionFormSchema(getTarget(values.playerId).minuteLimit, isMinuteOptional);
      return zodResolver(schema)(values, context, options);
    },
  });
  const playerId = useWatch({ control, name: 'playerId' });
  const player = useRecord('player', playerId);
  const target = getTarget(playerId);
  const minuteHintKey = isMinuteOptional ? 'actionForm.optionalMinuteHint' : 'actionForm.minuteHint';

  const submitForm = handleSubmit(({ type, minute }) => {
    const fields = { type, minute };
    let isSaved: boolean;
    if (!action) isSaved = addAction(fields);
    else if (playerId === game.playerId) isSaved = updateAction(action, fields);
    else isSaved = moveAction({ ...action, ...fields }, target, player?.firstName ?? '');
    if (isSaved) onClose();
  });

  const footer = (
    <Row wrap>
      {action && (
        <Button
          variant="outline"
          color="error"
          label={t('actionForm.delete')}
          onPress={() => deleteAction(action) && onClose()}
          style={styles.button}
        />
      )}
      <Button label={t('actionForm.save')} onPress={submitForm} style={styles.button} />
    </Row>
  );

  return (
    <BottomSheet visible title={t(action ? 'actionForm.edit' : 'actionForm.add')} onClose={onClose} footer={footer}>
      {actionCount > 1 && <AppText color="muted">{t('actionForm.groupHint', { total: actionCount })}</AppText>}
      <FormNumberField
        control={control}
        name="minute"
        label={t('actionForm.minute')}
        hint={t(minuteHintKey, { limit: target.minuteLimit })}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <ActionTypeField
            value={field.value}
            onChange={field.onChange}
            includesSave={player?.position === 'GK' || action?.type === 'save'}
            error={translateMessage(fieldState.error?.message)}
          />
        )}
      />
      {action && playerOptions.length > 1 && (
        <FormSelectField
          control={control}
          name="playerId"
          label={t('player')}
          hint={t('actionForm.playerHint')}
          options={playerOptions}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
