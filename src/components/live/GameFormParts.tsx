import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_RATING, MIN_RATING, RATING_STEP } from '../../../domain/limits';
import { COMPETITIONS, VENUES, type FixtureFields } from '../../../domain/schemas';
import type { ScoreFields } from '../../../domain/live/sharedFields';
import { Row } from '../ui';
import { FormDateField, FormNumberField, FormSegmentedControl, FormStepSlider } from '../ui/FormFields';
import { OpponentField } from './OpponentField';

// Each part reads the form from the nearest `FormProvider`, under the field names of `gameFieldsSchema`.

interface FixtureInputsProps {
  autoFocus?: boolean;
}

export function FixtureInputs({ autoFocus }: FixtureInputsProps): ReactElement {
  const { t } = useTranslation(['live', 'games']);
  const { control } = useFormContext<FixtureFields>();
  return (
    <>
      <OpponentField autoFocus={autoFocus} />
      <FormSegmentedControl
        control={control}
        name="competition"
        label={t('fields.competition')}
        options={COMPETITIONS.map((value) => ({ value, label: t(`games:competition.${value}`) }))}
      />
      <FormSegmentedControl
        control={control}
        name="homeAway"
        label={t('fields.venue')}
        options={VENUES.map((value) => ({ value, label: t(`games:venue.${value}`) }))}
      />
      <FormDateField control={control} name="date" label={t('fields.date')} />
    </>
  );
}

export function ScoreInputs(): ReactElement {
  const { t } = useTranslation('live');
  const { control } = useFormContext<ScoreFields>();
  return (
    <Row gap="md" align="flex-start">
      {(['scoreFor', 'scoreAgainst'] as const).map((name) => (
        <FormNumberField
          key={name}
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          placeholder={t('fields.optional')}
          selectTextOnFocus
          containerStyle={styles.score}
        />
      ))}
    </Row>
  );
}

interface ResultInputProps {
  /** The field's path, for a form that holds several players. */
  name?: string;
  hint?: string;
}

export function MinutesInput({ name = 'minutesPlayed', hint }: ResultInputProps): ReactElement {
  const { t } = useTranslation('live');
  const { control } = useFormContext();
  return (
    <FormNumberField control={control} name={name} label={t('fields.minutesPlayed')} hint={hint} selectTextOnFocus />
  );
}

export function RatingInput({ name = 'rating', hint }: ResultInputProps): ReactElement {
  const { t } = useTranslation('live');
  const { control } = useFormContext();
  return (
    <FormStepSlider
      control={control}
      name={name}
      label={t('fields.rating')}
      hint={hint}
      emptyLabel={t('fields.notRated')}
      min={MIN_RATING}
      max={MAX_RATING}
      step={RATING_STEP}
      color="rating"
    />
  );
}

const styles = StyleSheet.create({ score: { flex: 1 } });
