import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

const DECIMAL_PATTERN = /^-?\d+([.,]\d{0,2})?$/;

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives null for empty text, and NaN for text that is no number, which the form's schema then refuses. */
  onChange: (value: number | null) => void;
}

function parseNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : Number.NaN;
}

export function NumberField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // The typed text ("07", "abc") stays for as long as it stands for `value`. A value set by the form replaces it.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');
  return (
    <TextField
      inputMode="numeric"
      autoCorrect={false}
      value={text}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(parseNumber(nextText));
      }}
      {...fieldProps}
    />
  );
}
