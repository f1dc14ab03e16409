import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { AppShell } from '../../App';
import { CallError } from '../../domain/errorReasons';
import { readSettings } from '../../src/config/settings';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { SessionProvider } from '../../src/context/SessionContext';
import { AuthStack } from '../../src/navigation/AuthStack';
import { MissingSettingsScreen } from '../../src/screens/auth/MissingSettingsScreen';
import { SIGNED_OUT } from '../../src/services/auth/sessionStore';
import { pressButton } from '../support/native/controls';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));

const EMAIL = 'sam@example.test';
const LINK = 'https://demo-bootnotes.test/__/auth/links?link=signIn';
let auth, user;

beforeEach(() => {
  user = userEvent.setup();
  jest.mocked(useLinkingURL).mockReturnValue(null);
  auth = {
    getSession: jest.fn(() => SIGNED_OUT),
    subscribeToSession: () => () => {},
    hasRecentCode: jest.fn(() => false),
    claimLink: (url) => url === LINK,
    requestCode: jest.fn(async () => {}),
    signInWithCode: jest.fn(async () => {}),
    signInWithLink: jest.fn(async () => {}),
  };
});

function AuthScreens({ services }) {
  return (
    <AppShell>
      <ServicesProvider services={services}>
        <SessionProvider>
          <NavigationContainer>
            <AuthStack />
          </NavigationContainer>
        </SessionProvider>
      </ServicesProvider>
    </AppShell>
  );
}

async function submitEmail(email = EMAIL) {
  render(<AuthScreens services={{ auth }} />);
  await user.paste(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');
}

test('the normalised address and code reach the auth service', async () => {
  await submitEmail(' Sam@Example.test ');
  await user.paste(await screen.findByLabelText('Code'), '123 456');
  await pressButton('Sign in');
  expect(auth.signInWithCode.mock.calls).toEqual([[EMAIL, '123456']]);
});

test('the code field asks for the number pad and one-time-code autofill', async () => {
  await submitEmail();
  expect((await screen.findByLabelText('Code')).props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  });
});

test('an incomplete code is refused without using an attempt', async () => {
  await submitEmail();
  await user.paste(await screen.findByLabelText('Code'), '123');
  await pressButton('Sign in');
  expect(await screen.findByText('Enter the six digits from the e-mail.')).toBeOnTheScreen();
  expect(auth.signInWithCode).not.toHaveBeenCalled();
});

test('a second tap during a request sends nothing more', async () => {
  auth.requestCode.mockReturnValue(new Promise(() => {}));
  await submitEmail();
  await pressButton('Send code');
  expect(auth.requestCode).toHaveBeenCalledTimes(1);
});

test('a mail failure is shown and Retry repeats the request', async () => {
  auth.requestCode.mockRejectedValueOnce(new CallError('mailFailed'));
  await submitEmail();
  expect(await screen.findByText(/couldn’t send the e-mail/)).toBeOnTheScreen();
  await pressButton('Retry');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('an address with a recent code returns to the code screen without a new request', async () => {
  auth.hasRecentCode.mockReturnValue(true);
  await submitEmail();
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  expect(auth.requestCode).not.toHaveBeenCalled();
});

test('a link that opens the app signs in with the address that requested it', async () => {
  jest.mocked(useLinkingURL).mockReturnValue(LINK);
  auth.getSession.mockReturnValue({ ...SIGNED_OUT, linkEmail: EMAIL });
  render(<AuthScreens services={{ auth }} />);
  await screen.findByText('Signing you in…');
  expect(auth.signInWithLink.mock.calls).toEqual([[EMAIL, LINK]]);
});

test('a lost credential is explained, with the address filled in', async () => {
  auth.getSession.mockReturnValue({ ...SIGNED_OUT, email: EMAIL, cause: 'credentialLost' });
  render(<AuthScreens services={{ auth }} />);
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
});

test('a build with a blank setting names that setting alone', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_SIGN_IN_LINK_URL: 'https://bootnotes.test',
  });
  render(<MissingSettingsScreen names={readSettings().missingNames} />, { wrapper: AppShell });
  expect(await screen.findByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID')).toBeOnTheScreen();
});
