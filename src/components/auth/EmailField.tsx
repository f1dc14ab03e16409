import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SignInRequests } from '../../hooks/auth/useSignIn';
import { TextField } from '../ui';

interface EmailFieldProps {
  control: Control<{ email: string }>;
  requests: SignInRequests;
  hint?: string;
  onSubmit: () => void;
}

export function EmailField({ control, requests, hint, onSubmit }: EmailFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'email' });
  const validationMessage =
    error && t(error.message === 'emailRequired' ? 'errors.emailRequired' : 'errors.invalidEmail');
  return (
    <TextField
      ref={ref}
      label={t('emailLabel')}
      placeholder={t('emailPlaceholder')}
      hint={hint}
      error={validationMessage ?? requests.failure?.message}
      value={value}
      onChangeText={(text) => {
        requests.clearFailure();
        onChange(text);
      }}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
