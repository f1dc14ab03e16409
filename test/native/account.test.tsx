import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { createLocalBilling } from '../../dev/billing/localBilling';
import { buildPlayer } from '../../dev/client/changeBuilders';
import { createMemoryStorage } from '../../dev/client/memoryStorage';
import { buildReceipt } from '../../dev/client/receipts';
import { ACTION_TYPES } from '../../domain/games/actionTypes';
import { readLegalLinks } from '../../src/config/legalLinks';
import { deviceFiles } from '../../src/services/media/deviceFiles';
import { addAccountHandlers } from '../support/memory/accountHandlers';
import { pressButton, typeText } from '../support/native/controls';
import { renderApp } from '../support/native/renderApp';

jest.mock('../../src/services/removeCachedFiles');

const createBilling = () => createLocalBilling({ storage: createMemoryStorage(), createId: randomUUID });
const listAccountKeys = async (uid) => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(uid));

test('buying Silver returns to Account, which shows the plan', async () => {
  addAccountHandlers(await renderApp({ plan: 'bronze', path: 'account', services: { billing: createBilling() } }));
  await pressButton('Upgrade');
  await pressButton('Buy Silver');
  expect(await screen.findByRole('button', { name: 'Storage: 0 B of 5 GB' })).toBeOnTheScreen();
});

test('a downgrade that the store defers says when it starts', async () => {
  const entitlement = { plan: 'gold', receipt: buildReceipt('gold') } as const;
  const billing = { ...createBilling(), purchase: async () => ({ status: 'purchased', entitlement }) as const };
  addAccountHandlers(await renderApp({ plan: 'gold', path: 'account/upgrade', services: { billing } }));
  await fireEventAsync.press(await screen.findByRole('radio', { name: /^Silver/ }));
  await pressButton('Switch to Silver');
  expect(await screen.findByText('You’ll move to Silver when the period you paid for ends.')).toBeOnTheScreen();
});

test('a build with no billing service says so, and offers no purchase', async () => {
  await renderApp({ plan: 'bronze', path: 'account/upgrade' });
  expect(await screen.findByText('Purchases are not available in this build.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Buy|Restore)/ })).toBeNull();
});

test('prices that fail to load can be retried', async () => {
  const billing = createBilling();
  const getPlans = jest.spyOn(billing, 'getPlans').mockRejectedValue(new Error('Store unreachable'));
  await renderApp({ plan: 'bronze', path: 'account/upgrade', services: { billing } });
  await screen.findByText(/^The store didn’t give a price/);
  getPlans.mockRestore();
  await pressButton('Retry');
  expect(await screen.findByText('£2.99 a month. Renews until you cancel.')).toBeOnTheScreen();
});

test('Upgrade links only to the legal pages that have an address', async () => {
  const legalLinks = { termsUrl: 'https://example.test/terms' };
  await renderApp({ path: 'account/upgrade', services: { billing: createBilling(), legalLinks } });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await fireEventAsync.press(await screen.findByRole('link'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(legalLinks.termsUrl);
});

test('Delete account leads to the platform’s subscriptions page', async () => {
  await renderApp({ path: 'account/delete-account' });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await pressButton('Manage subscription');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apple.com' : 'google.com'),
  );
});

test('a wipe that fails can be retried, and then removes the phone’s copy', async () => {
  jest.spyOn(deviceFiles, 'removePath').mockResolvedValue().mockRejectedValueOnce(new Error('Device busy'));
  const server = addAccountHandlers(await renderApp({ changes: [buildPlayer()], path: 'account/delete-account' }));
  await typeText('Type your e-mail address to confirm', server.caller.email);
  await pressButton('Delete my account');
  await screen.findByText(/^Its copy on this phone couldn’t be removed/);
  expect(await listAccountKeys(server.uid)).not.toEqual([]);

  await pressButton('Retry');
  await waitFor(async () => expect(await listAccountKeys(server.uid)).toEqual([]));
});

test('How Points work lists every action, and the minutes', async () => {
  await renderApp({ path: 'account/how-points-work' });
  expect(await screen.findByRole('group', { name: 'Error leading to goal: −5' })).toBeOnTheScreen();
  expect(screen.getAllByRole('group')).toHaveLength(ACTION_TYPES.length + 1);
});

test('What is stored opens from Account', async () => {
  await renderApp({ path: 'account' });
  await pressButton('What is stored');
  expect(await screen.findByRole('heading', { name: 'About your players' })).toBeOnTheScreen();
});

test.each([
  [' https://example.test/terms ', 'https://example.test/terms'],
  ['', undefined],
  ['example.test/terms', undefined],
])('EXPO_PUBLIC_TERMS_URL=%j gives termsUrl=%j', (value, expectedUrl) => {
  process.env.EXPO_PUBLIC_TERMS_URL = value;
  expect(readLegalLinks().termsUrl).toBe(expectedUrl);
});
