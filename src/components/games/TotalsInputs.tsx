import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ACTION_CATEGORIES,
  ACTION_DEFINITIONS,
  getActionTypes,
  type ActionType,
} from '../../../domain/games/actionTypes';
import type { EditGameValues } from '../../../domain/games/gameForms';
import { MAX_ACTIONS_PER_GAME } from '../../../domain/limits';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/data/useRecords';
import { AppText, Divider, SectionLabel, Stepper } from '../ui';

interface TotalsInputsProps {
  playerId: string;
  hint: string;
}

/** A stepper for each action type, bound to `totals` in the nearest `FormProvider`. */
export function TotalsInputs({ playerId, hint }: TotalsInputsProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatSigned } = useFormatters();
  const styles = useStyles();
  const { field, formState } = useController<EditGameValues, 'totals'>({ name: 'totals' });
  const { value, onChange } = field;
  const isGoalkeeper = useRecord('player', playerId)?.position === 'GK';
  const includesSave = isGoalkeeper || value.save > 0 || Boolean(formState.defaultValues?.totals?.save);

  function renderStepper(type: ActionType): ReactElement {
    const { weight } = ACTION_DEFINITIONS[type];
    return (
      <Stepper
        key={type}
        label={t(`actionTotal.${type}`)}
        hint={weight === 0 ? undefined : t('totals.each', { weight: formatSigned(weight) })}
        value={value[type]}
        max={MAX_ACTIONS_PER_GAME}
        onChange={(total) => onChange({ ...value, [type]: total })}
      />
    );
  }

  return (
    <>
      <Divider />
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {t('totals.title')}
        </AppText>
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      </View>
      {ACTION_CATEGORIES.map((category) => (
        <View key={category} style={styles.category}>
          <SectionLabel label={t(`category.${category}`)} color={category} />
          {getActionTypes(category).map(renderStepper)}
        </View>
      ))}
      {includesSave && (
        <View style={styles.category}>
          <SectionLabel label={t('totals.goalkeeping')} />
          {renderStepper('save')}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  category: { gap: spacing.sm },
}));
