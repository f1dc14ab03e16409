import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailRequestSchema } from '../../../domain/account/signIn';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { EmailField } from '../../components/auth/EmailField';
import { SignInButton } from '../../components/auth/SignInButton';
import { BackHeader, Button, LoadingState, Screen } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSignIn } from '../../hooks/auth/useSignIn';
import type { AuthScreenProps } from '../../types/navigation/auth';

/** Signs in at once on the device that requested the link, and asks for the address on any other. */
export function CompleteLinkScreen({ navigation, route }: AuthScreenProps<'CompleteLink'>): ReactElement {
  const { link } = route.params;
  const { t } = useTranslation('auth');
  const session = useSession();
  const requests = useSignIn();
  const knownEmail = session.status === 'signedOut' ? session.linkEmail : undefined;
  const [isAutomatic, setIsAutomatic] = useState(knownEmail !== undefined);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: knownEmail ?? '' },
  });

  const signInAutomatically = useEffectEvent(() => {
    if (knownEmail) void requests.signInWithLink(knownEmail, link).then(setIsAutomatic);
  });
  useEffect(() => signInAutomatically(), []);

  const submitEmail = handleSubmit(({ email }) => requests.signInWithLink(email, link));

  if (isAutomatic) {
    return (
      <Screen>
        <LoadingState message={t('link.signingIn')} />
      </Screen>
    );
  }

  if (requests.failure?.reason === 'invalidLink') {
    return (
      <Screen header={<BackHeader borderless />}>
        <AuthHeading icon="unlink-outline" title={t('link.invalidTitle')} message={requests.failure.message} />
        <Button label={t('link.startAgain')} onPress={() => navigation.popToTop()} />
      </Screen>
    );
  }

  return (
    <Screen header={<BackHeader borderless />}>
      <AuthHeading icon="link-outline" title={t('link.confirmTitle')} message={t('link.confirmMessage')} />
      <EmailField control={control} requests={requests} onSubmit={submitEmail} />
      <SignInButton action="signIn" requests={requests} label={t('signIn')} onPress={submitEmail} />
    </Screen>
  );
}
