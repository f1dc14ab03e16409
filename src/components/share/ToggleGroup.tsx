import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { SettingsGroup, Toggle } from '../ui';
import type { ToggleProps } from '../ui/Toggle';

interface ToggleGroupProps {
  label: string;
  toggles: readonly ToggleProps[];
}

export function ToggleGroup({ label, toggles }: ToggleGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <SettingsGroup label={label}>
      {toggles.map((toggle) => (
        <View key={toggle.label} style={styles.row}>
          <Toggle {...toggle} />
        </View>
      ))}
    </SettingsGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
