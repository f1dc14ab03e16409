import { useState, type ReactElement } from 'react';
import { SelectSheet, SettingsRow } from '../ui';
import type { IconName } from '../ui/Icon';
import type { SelectionProps } from '../ui/types';

interface SelectRowProps<Value> extends SelectionProps<Value> {
  label: string;
  icon: IconName;
  /** Replaces the selected option's label. */
  valueLabel?: string;
}

/** A settings row that opens its options in a sheet. */
export function SelectRow<Value>({ label, icon, valueLabel, ...selection }: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={valueLabel ?? selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
