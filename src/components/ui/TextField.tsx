import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import type { FieldProps } from './types';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {
  value: string;
  /** Shows a counter. Unlike `maxLength` it never truncates pasted text: the schema refuses the excess. */
  characterLimit?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  value,
  characterLimit,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const counter = characterLimit !== undefined && (
    <AppText variant="small" color={value.length > characterLimit ? 'error' : 'muted'}>
      {t('fields.counter', { length: value.length, limit: characterLimit })}
    </AppText>
  );
  return (
    <FieldFrame label={label} hint={hint} error={error} accessory={counter} style={containerStyle}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        value={value}
        {...inputProps}
      />
    </FieldFrame>
  );
}
