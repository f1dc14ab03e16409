import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Row } from './Row';
import { RowLabel } from './RowLabel';

const MAX_VALUE_SCALE = 1.3;

interface StepperProps {
  label: string;
  hint?: string;
  /** A non-negative integer. */
  value: number;
  onChange: (value: number) => void;
  max?: number;
}

/** A count from 0 to `max`. It can also be typed, since forty presses are too many. */
export function Stepper({ label, hint, value, onChange, max = 999 }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeText(text: string): void {
    if (/^\d*$/.test(text) && Number(text) <= max) onChange(Number(text));
  }

  return (
    <Row gap="xs">
      <RowLabel label={label} hint={hint} />
      <IconButton
        filled
        icon="remove"
        label={t('fields.decrease', { label })}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <InputBox
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_VALUE_SCALE}
        value={String(value)}
        onChangeText={changeText}
        style={styles.value}
      />
      <IconButton
        filled
        icon="add"
        label={t('fields.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ fonts, sizes, typography }) => ({
  value: {
    width: sizes.field,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    fontFamily: fonts.condensed,
    fontSize: typography.figureMd.fontSize,
    textAlign: 'center',
  },
}));
