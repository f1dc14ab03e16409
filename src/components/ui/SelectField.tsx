import { useState, type ReactElement } from 'react';
import { PickerField } from './PickerField';
import { SelectSheet } from './SelectSheet';
import type { FieldProps, SelectionProps } from './types';

export interface SelectFieldProps<Value> extends FieldProps, SelectionProps<Value> {}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
