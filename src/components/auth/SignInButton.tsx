import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInAction, SignInRequests } from '../../hooks/auth/useSignIn';
import { Button } from '../ui';

interface SignInButtonProps {
  action: SignInAction;
  requests: SignInRequests;
  label: string;
  variant?: 'primary' | 'text';
  onPress: () => void;
}

/** The button of one sign-in request. It spins while that request runs, and becomes Retry if it fails in transit. */
export function SignInButton({ action, requests, label, variant, onPress }: SignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, failure } = requests;
  const offersRetry = failure?.action === action && failure.isRetryable;
  return (
    <Button
      label={offersRetry ? t('actions.retry') : label}
      icon={offersRetry ? 'refresh' : undefined}
      variant={variant}
      loading={pendingAction === action}
      disabled={pendingAction !== null && pendingAction !== action}
      onPress={onPress}
    />
  );
}
