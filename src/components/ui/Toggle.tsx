import type { ReactElement } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { Row } from './Row';
import { RowLabel } from './RowLabel';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="md">
      {/* The label widens the touch target. The switch alone takes focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <RowLabel label={label} hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.lineStrong, true: colors.primary }}
        thumbColor={colors.onMedia}
        {...Platform.select({ web: { activeThumbColor: colors.onMedia } })}
      />
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
}));
