import type { ReactElement } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Row } from './Row';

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
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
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

const useStyles = createStyles(({ sizes }) => ({
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
}));
