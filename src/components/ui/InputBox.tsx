import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { MAX_FONT_SCALE } from './AppText';
import { useFieldStyles } from './useFieldStyles';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
}

/** A themed text input with no visible label. Forms use `TextField`. */
export function InputBox({
  invalid = false,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={invalid}
      multiline={multiline}
      // iOS scrolls a form to a multiline field only if the field does not scroll itself.
      scrollEnabled={!multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        fieldStyles.box,
        styles.input,
        multiline && styles.multiline,
        isFocused && fieldStyles.focused,
        invalid && fieldStyles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  input: { ...typography.input, color: colors.text },
  multiline: {
    minHeight: sizes.multilineField,
    paddingTop: spacing.smd,
    paddingBottom: spacing.smd,
    textAlignVertical: 'top',
  },
}));
