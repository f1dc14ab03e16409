import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { DateField } from './DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { SelectField, type SelectFieldProps } from './SelectField';
import { StepSlider, type StepSliderProps } from './StepSlider';
import { TextField, type TextFieldProps } from './TextField';
import type { DateFieldProps } from './types';

/** The props of a field whose value and error come from react-hook-form. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function useBoundField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): ControllerRenderProps & { error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  const translateMessage = useValidationMessage();
  return { ...field, error: translateMessage(fieldState.error?.message) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useBoundField(control, name);
  return <TextField {...props} ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useBoundField(control, name);
  return <NumberField {...props} ref={ref} value={value ?? null} onChange={onChange} onBlur={onBlur} error={error} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  return <DateField {...props} value={value ?? ''} onChange={onChange} error={error} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<unknown>, Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  return <SelectField {...props} value={value} onChange={onChange} error={error} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SegmentedControlProps<unknown>, Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  return <SegmentedControl {...props} value={value} onChange={onChange} error={error} />;
}

export function FormStepSlider<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepSliderProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  return <StepSlider {...props} value={value ?? null} onChange={onChange} error={error} />;
}
