import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { ResendActions } from '../../components/auth/ResendActions';
import { SignInButton } from '../../components/auth/SignInButton';
import { BackHeader, Notice, Screen } from '../../components/ui';
import { useSignIn } from '../../hooks/auth/useSignIn';
import type { AuthScreenProps } from '../../types/navigation/auth';

export function LinkSentScreen({ navigation, route }: AuthScreenProps<'LinkSent'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const requests = useSignIn();
  const [wasResent, setWasResent] = useState(false);

  async function resendLink(): Promise<void> {
    setWasResent(false);
    setWasResent(await requests.requestLink(email));
  }

  return (
    <Screen header={<BackHeader borderless />}>
      <AuthHeading icon="mail-unread-outline" title={t('checkInbox')} message={t('link.sentTo')} detail={email} />
      {requests.failure ? (
        <Notice tone="error" message={requests.failure.message} />
      ) : (
        <Notice message={t('link.hint')} />
      )}
      <ResendActions
        confirmation={wasResent ? t('link.resent') : undefined}
        onChangeAddress={() => navigation.popToTop()}
      >
        <SignInButton
          action="requestLink"
          requests={requests}
          label={t('link.resend')}
          variant="text"
          onPress={resendLink}
        />
      </ResendActions>
    </Screen>
  );
}
