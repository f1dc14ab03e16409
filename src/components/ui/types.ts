import type { IconName } from './Icon';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A second line, shown in sheets. */
  description?: string;
  icon?: IconName;
}

export interface SelectionProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text, shown in place of `hint`. */
  error?: string;
}

/** Dates are `YYYY-MM-DD`. `value` is an empty string while there is no complete date. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
}

export interface SliderTrackProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  color: string;
  onChange: (value: number) => void;
}
