import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { verifySignInCodeSchema } from '../../../domain/account/signIn';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeField } from '../../components/auth/CodeField';
import { ResendActions } from '../../components/auth/ResendActions';
import { SignInButton } from '../../components/auth/SignInButton';
import { BackHeader, Screen } from '../../components/ui';
import { useSignIn } from '../../hooks/auth/useSignIn';
import type { AuthScreenProps } from '../../types/navigation/auth';

const codeFormSchema = verifySignInCodeSchema.pick({ code: true });

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const requests = useSignIn();
  const [wasResent, setWasResent] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(({ code }) => requests.signInWithCode(email, code), requests.clearFailure);

  async function resendCode(): Promise<void> {
    setWasResent(false);
    if (!(await requests.requestCode(email))) return;
    setWasResent(true);
    reset();
  }

  return (
    <Screen header={<BackHeader borderless />}>
      <AuthHeading icon="mail-unread-outline" title={t('checkInbox')} message={t('code.sentTo')} detail={email} />
      <CodeField control={control} requests={requests} onSubmit={submitCode} />
      <SignInButton action="signIn" requests={requests} label={t('signIn')} onPress={submitCode} />
      <ResendActions
        confirmation={wasResent ? t('code.resent') : undefined}
        onChangeAddress={() => navigation.popToTop()}
      >
        <SignInButton
          action="requestCode"
          requests={requests}
          label={t('code.resend')}
          variant="text"
          onPress={resendCode}
        />
      </ResendActions>
    </Screen>
  );
}
