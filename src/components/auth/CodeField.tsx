import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_LIFETIME_MINUTES, normalizeCode } from '../../../domain/account/signIn';
import { createStyles } from '../../hooks/createStyles';
import type { SignInRequests } from '../../hooks/auth/useSignIn';
import { TextField } from '../ui';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  requests: SignInRequests;
  onSubmit: () => void;
}

/** One input with no `maxLength`, so that autofill and a pasted "123 456" both arrive whole. */
export function CodeField({ control, requests, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  return (
    <TextField
      ref={ref}
      label={t('code.label')}
      hint={t('code.hint', { minutes: CODE_LIFETIME_MINUTES })}
      error={requests.failure?.message ?? (error && t('errors.codeFormat'))}
      value={value}
      onChangeText={(text) => {
        requests.clearFailure();
        onChange(normalizeCode(text));
      }}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="go"
      autoFocus
      style={styles.input}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  input: {
    minHeight: sizes.actionButton,
    fontFamily: typography.figureXl.fontFamily,
    fontSize: typography.figureXl.fontSize,
    letterSpacing: spacing.smd,
    textAlign: 'center',
  },
}));
