import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { getSignInErrorReason, isRetryableReason, type SignInErrorReason } from '../../services/auth/signInErrors';

export type SignInAction = 'requestCode' | 'requestLink' | 'signIn';

interface SignInFailure {
  readonly action: SignInAction;
  readonly reason: SignInErrorReason;
  readonly message: string;
  readonly isRetryable: boolean;
}

/** One screen's sign-in requests, which run one at a time. Each resolves with whether it succeeded. */
export interface SignInRequests {
  readonly pendingAction: SignInAction | null;
  readonly failure: SignInFailure | null;
  readonly clearFailure: () => void;
  readonly requestCode: (email: string) => Promise<boolean>;
  readonly requestLink: (email: string) => Promise<boolean>;
  readonly signInWithCode: (email: string, code: string) => Promise<boolean>;
  readonly signInWithLink: (email: string, link: string) => Promise<boolean>;
  readonly hasRecentCode: (email: string) => boolean;
}

export function useSignIn(): SignInRequests {
  const { auth } = useServices();
  const { t, i18n } = useTranslation('auth');
  const [pendingAction, setPendingAction] = useState<SignInAction | null>(null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // A ref as well as state, because a double tap can arrive before the next render.
  const isPendingRef = useRef(false);

  async function runAction(action: SignInAction, sendRequest: () => Promise<void>): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setPendingAction(action);
    setFailure(null);

    const reason = await sendRequest().then(() => null, getSignInErrorReason);
    isPendingRef.current = false;
    setPendingAction(null);
    if (reason === null) return true;

    const messageKey = action === 'signIn' && reason === 'tooManyAttempts' ? 'tooManyGuesses' : reason;
    setFailure({ action, reason, message: t(`errors.${messageKey}`), isRetryable: isRetryableReason(reason) });
    return false;
  }

  return {
    pendingAction,
    failure,
    clearFailure: () => setFailure(null),
    requestCode: (email) => runAction('requestCode', () => auth.requestCode(email, i18n.language)),
    requestLink: (email) => runAction('requestLink', () => auth.requestLink(email, i18n.language)),
    signInWithCode: (email, code) => runAction('signIn', () => auth.signInWithCode(email, code)),
    signInWithLink: (email, link) => runAction('signIn', () => auth.signInWithLink(email, link)),
    hasRecentCode: auth.hasRecentCode,
  };
}
