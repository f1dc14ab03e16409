import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportDefaults } from '../../../domain/import/types';
import { COMPETITIONS, gameFieldsSchema, VENUES } from '../../../domain/schemas';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { NumberField, SegmentedControl } from '../ui';
import { TransferSection } from './TransferSection';

interface DefaultInputsProps {
  /** The fields for which some row has no value. */
  fields: readonly (keyof ImportDefaults)[];
  defaults: ImportDefaults;
  onChange: (defaults: ImportDefaults) => void;
}

/** Returns the schema's message key, or undefined for valid minutes. */
export function validateDefaultMinutes({ minutesPlayed }: ImportDefaults): string | undefined {
  return gameFieldsSchema.shape.minutesPlayed.safeParse(minutesPlayed ?? 0).error?.issues[0]?.message;
}

export function DefaultInputs({ fields, defaults, onChange }: DefaultInputsProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'games']);
  const translateMessage = useValidationMessage();
  if (fields.length === 0) return null;

  return (
    <TransferSection title={t('defaults.title')}>
      {fields.includes('minutesPlayed') && (
        <NumberField
          label={t('defaults.minutes')}
          hint={t('defaults.minutesHint')}
          error={translateMessage(validateDefaultMinutes(defaults))}
          value={defaults.minutesPlayed}
          onChange={(minutesPlayed) => onChange({ ...defaults, minutesPlayed })}
        />
      )}
      {fields.includes('competition') && (
        <SegmentedControl
          label={t('field.competition')}
          options={COMPETITIONS.map((value) => ({ value, label: t(`games:competition.${value}`) }))}
          value={defaults.competition}
          onChange={(competition) => onChange({ ...defaults, competition })}
        />
      )}
      {fields.includes('homeAway') && (
        <SegmentedControl
          label={t('field.homeAway')}
          options={VENUES.map((value) => ({ value, label: t(`games:venue.${value}`) }))}
          value={defaults.homeAway}
          onChange={(homeAway) => onChange({ ...defaults, homeAway })}
        />
      )}
    </TransferSection>
  );
}
