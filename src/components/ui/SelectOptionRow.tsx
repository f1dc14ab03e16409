import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { RowLabel } from './RowLabel';
import type { SelectOption } from './types';

interface SelectOptionRowProps {
  option: SelectOption<unknown>;
  selected: boolean;
  onPress: () => void;
}

export function SelectOptionRow({ option, selected, onPress }: SelectOptionRowProps): ReactElement {
  const color = selected ? 'primary' : 'text';
  return (
    <MenuRow role="radio" aria-checked={selected} onPress={onPress}>
      {option.icon && <Icon name={option.icon} color={color} />}
      <RowLabel label={option.label} hint={option.description} color={color} strong={selected} />
      {selected && <Icon name="checkmark" color="primary" />}
    </MenuRow>
  );
}
