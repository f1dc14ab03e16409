import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import type { DateFieldProps } from './types';
import { useFieldStyles } from './useFieldStyles';

// Without a maximum, browsers accept six-digit years.
const LATEST_DATE = '9999-12-31';

/** The phone's date picker has no web implementation, so browsers use their own. */
export function DateField({ label, hint, error, value, onChange }: DateFieldProps): ReactElement {
  const { colors, isDark, typography } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          max={LATEST_DATE}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...typography.input,
            flex: 1,
            width: '100%',
            padding: 0,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </View>
    </FieldFrame>
  );
}
