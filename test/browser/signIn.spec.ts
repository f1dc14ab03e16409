import { readSignInCode } from '../../dev/client/inbox';
import { readSignInLink } from '../../dev/client/signInLinks';
import { CALL_TIMEOUT_MS } from '../../src/services/callTimeout';
import { getButton } from '../support/browser/controls';
import { createUniqueEmail } from '../support/emulator/accounts';
import { ports } from '../support/environment';
import { expect, REFUSED_CALL_ERROR, test } from '../support/browser/fixtures';
import { expectSignedIn, getCodeField, getEmailField, requestCode, signIn } from '../support/browser/signIn';

async function requestLink(page, email) {
  await page.goto('/');
  await getEmailField(page).fill(email);
  await getButton(page, 'Send me a link instead').click();
  await expect(page.getByText('We sent a sign-in link')).toBeVisible();
  return readSignInLink(ports, email);
}

test('a mailed code signs in after a mistyped address, a wrong code and a resend', async ({
  page,
  email,
  consoleGuard,
}) => {
  consoleGuard.allow(REFUSED_CALL_ERROR);
  await page.goto('/');
  await getEmailField(page).fill('sam@example');
  await getEmailField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('doesn’t look like an e-mail address');

  const mistypedEmail = createUniqueEmail();
  const otherCode = await requestCode(page, mistypedEmail);
  await getButton(page, 'Change address').click();
  await expect(getEmailField(page)).toHaveValue(mistypedEmail);

  await requestCode(page, ` ${email.toUpperCase()} `);
  await expect(getCodeField(page)).toBeFocused();
  expect(page.url()).not.toContain('example');
  await getCodeField(page).fill(otherCode);
  await getCodeField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await expect(getCodeField(page)).toBeEmpty();
  const code = await readSignInCode(ports, email);
  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await getButton(page, 'Sign in').click();
  await expectSignedIn(page);
});

test('the session survives a reload while Auth and the server are stalled', async ({ page, email }) => {
  await signIn(page, email);
  await page.route(
    ({ port }) => [ports.auth, ports.functions].includes(Number(port)),
    () => {},
  );
  await page.reload();
  await expectSignedIn(page);
});

test('a stalled request shows a spinner, times out and succeeds on Retry', async ({ page, email }) => {
  await page.clock.install();
  await page.goto('/');
  let isStalled = true;
  await page.route('**/requestSignInCode', (route) => (isStalled ? undefined : route.continue()));
  await getEmailField(page).fill(email);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send code')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(CALL_TIMEOUT_MS);
  await expect(page.getByRole('alert')).toContainText('taking too long');
  isStalled = false;
  await getButton(page, 'Retry').click();
  await expect(getCodeField(page)).toBeVisible();
});

test('a link signs in at once on the device that requested it, and only once', async ({
  page,
  secondPage,
  email,
  consoleGuard,
}) => {
  consoleGuard.allow(/status of 400 .*signInWithEmailLink/);
  const link = await requestLink(page, email);
  await page.goto(link);
  await expectSignedIn(page);
  expect(page.url()).not.toContain('oobCode');

  await secondPage.goto(link);
  await expect(secondPage.getByRole('heading', { name: 'Confirm your address' })).toBeVisible();
  await getEmailField(secondPage).fill(email);
  await getButton(secondPage, 'Sign in').click();
  await expect(secondPage.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await getButton(secondPage, 'Start again').click();
  await expect(getButton(secondPage, 'Send code')).toBeVisible();
});

test('a link opened on another device asks for the address', async ({ page, secondPage, email, consoleGuard }) => {
  consoleGuard.allow(/status of 400 .*signInWithEmailLink/);
  await secondPage.goto(await requestLink(page, email));
  await expect(secondPage.getByRole('heading', { name: 'Confirm your address' })).toBeVisible();
  await getEmailField(secondPage).fill(createUniqueEmail());
  await getButton(secondPage, 'Sign in').click();
  await expect(secondPage.getByRole('alert')).toContainText('sent to a different address');

  await getEmailField(secondPage).fill(email);
  await getButton(secondPage, 'Sign in').click();
  await expectSignedIn(secondPage);
});
