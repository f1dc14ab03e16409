import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { emailRequestSchema } from '../../../domain/account/signIn';
import { EmailField } from '../../components/auth/EmailField';
import { PitchBackdrop } from '../../components/auth/PitchBackdrop';
import { SignInButton } from '../../components/auth/SignInButton';
import { Logo } from '../../components/brand/Logo';
import { Wordmark } from '../../components/brand/Wordmark';
import { AppText, Notice, Screen } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { createStyles } from '../../hooks/createStyles';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useSignInLinkListener } from '../../hooks/auth/useSignInLinkListener';
import type { AuthScreenProps } from '../../types/navigation/auth';

/** How far the fading pitch reaches behind the logo. */
const PITCH_OVERLAP = 64;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const session = useSession();
  const requests = useSignIn();
  const scrollRef = useRef<ScrollView>(null);
  const [pitchHeight, setPitchHeight] = useState(0);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: session.email ?? '' },
  });

  useSignInLinkListener((link) => navigation.navigate('CompleteLink', { link }));

  // On a small phone the logo scrolls away, so that the field and both buttons stay above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  const sendCode = handleSubmit(async ({ email }) => {
    // After an accidental Back, a second request would be rate-limited and leave nowhere to enter the first code.
    if (requests.hasRecentCode(email) || (await requests.requestCode(email))) navigation.navigate('Code', { email });
  });

  const sendLink = handleSubmit(async ({ email }) => {
    if (await requests.requestLink(email)) navigation.navigate('LinkSent', { email });
  });

  return (
    <Screen backdrop={<PitchBackdrop height={pitchHeight + PITCH_OVERLAP} />} scrollRef={scrollRef}>
      <View style={styles.pitch} onLayout={(event) => setPitchHeight(event.nativeEvent.layout.height)} />
      <View style={styles.brand}>
        <Logo />
        <View role="heading" accessible>
          <Wordmark />
        </View>
        <AppText color="muted" align="center">
          {t('welcome.promise')}
        </AppText>
      </View>
      {session.status === 'signedOut' && session.cause && <Notice message={t(`welcome.${session.cause}`)} />}
      <EmailField control={control} requests={requests} hint={t('welcome.hint')} onSubmit={sendCode} />
      <View style={styles.actions}>
        <SignInButton action="requestCode" requests={requests} label={t('welcome.sendCode')} onPress={sendCode} />
        <SignInButton
          action="requestLink"
          requests={requests}
          label={t('sendLink')}
          variant="text"
          onPress={sendLink}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pitch: { flexGrow: 1 },
  brand: { alignItems: 'center', marginBottom: spacing.lg },
  actions: { gap: spacing.sm, marginBottom: spacing.md },
}));
