import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clampNumber } from '../../../domain/utils/numbers';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SliderTrack } from './SliderTrack';
import type { FieldProps } from './types';

export interface StepSliderProps extends FieldProps {
  value: number | null;
  onChange: (value: number | null) => void;
  min: number;
  max: number;
  step: number;
  color?: ColorName;
  /** Shown while `value` is null. Passing it also adds a button that clears the value. */
  emptyLabel?: string;
}

/** A slider between minus and plus buttons, which reach an exact step more easily than a drag does. */
export function StepSlider({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step,
  color = 'primary',
  emptyLabel,
}: StepSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();
  const { formatDecimal, formatInteger } = useFormatters();
  const formatValue = Number.isInteger(step) ? formatInteger : formatDecimal;
  const middleValue = min + Math.round((max - min) / step / 2) * step;
  const isEmpty = value === null;
  const valueText = isEmpty && emptyLabel ? emptyLabel : formatValue(value);

  function shiftValue(delta: number): void {
    onChange(clampNumber((value ?? middleValue) + delta, min, max));
  }

  const readout = (
    <Row gap="xxs" style={{ minHeight: sizes.touchTarget }}>
      <AppText variant={isEmpty ? 'body' : 'figureLg'} color={isEmpty ? 'muted' : color}>
        {valueText}
      </AppText>
      {emptyLabel !== undefined && !isEmpty && (
        <IconButton
          icon="close-circle"
          size="md"
          color="muted"
          label={t('fields.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} accessory={readout}>
      <Row>
        <IconButton
          filled
          icon="remove"
          label={t('fields.decrease', { label })}
          disabled={value === min}
          onPress={() => shiftValue(-step)}
        />
        <SliderTrack
          label={label}
          value={value ?? middleValue}
          valueText={valueText}
          min={min}
          max={max}
          step={step}
          color={colors[isEmpty ? 'muted' : color]}
          onChange={onChange}
        />
        <IconButton
          filled
          icon="add"
          label={t('fields.increase', { label })}
          disabled={value === max}
          onPress={() => shiftValue(step)}
        />
      </Row>
    </FieldFrame>
  );
}
