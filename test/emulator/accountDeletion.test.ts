import { buildEntry, buildFinishedGame, buildMediaItem, buildPlayer } from '../../dev/client/changeBuilders';
import { commitOrThrow, restoreReplica, sendChanges } from '../../dev/client/nodeReplica';
import { buildReceipt } from '../../dev/client/receipts';
import { createDeletionMarker } from '../../functions/src/account/accountDocument';
import { findUserByUid } from '../../functions/src/signIn/authUsers';
import { hashEmail } from '../../functions/src/signIn/hashEmail';
import { createSignedInClient } from '../support/emulator/accounts';
import { adminFirestore } from '../support/emulator/admin';
import { readServerAccount } from '../support/emulator/serverData';

const NO_DATA = { recordCount: 0, purchaseCount: 0, hasSignInCode: false, hasAuthUser: false };
const LARGE_ACCOUNT_TIMEOUT_MS = 120_000;

async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

async function summarizeServerData({ uid, email }) {
  return {
    recordCount: await countDocuments(adminFirestore.collection(`users/${uid}/records`)),
    purchaseCount: await countDocuments(adminFirestore.collection('purchases').where('userId', '==', uid)),
    hasSignInCode: (await adminFirestore.doc(`signInCodes/${hashEmail(email)}`).get()).exists,
    hasAuthUser: (await findUserByUid(uid)) !== null,
  };
}

let client;
let receipt;
let playerId;

beforeEach(async () => {
  client = await createSignedInClient();
  receipt = buildReceipt('silver');
  await client.callFunction('redeemReceipt', { receipt });
  const player = buildPlayer();
  playerId = player.payload.id;
  await sendChanges(client, [player, buildEntry(playerId), buildMediaItem({ playerId })]);
});

test(
  'deleting an account of 2,000 games removes its records, purchase, sign-in code and Auth user',
  async () => {
    const totals = { goal: 1, passCompleted: 20, tackleWon: 4 };
    await sendChanges(
      client,
      Array.from({ length: 2000 }, () => buildFinishedGame(playerId, { totals })),
    );
    expect(await summarizeServerData(client)).toEqual({
      recordCount: 2003,
      purchaseCount: 1,
      hasSignInCode: true,
      hasAuthUser: true,
    });

    await client.callFunction('deleteAccount', {});
    expect(await summarizeServerData(client)).toEqual(NO_DATA);
  },
  LARGE_ACCOUNT_TIMEOUT_MS,
);

test('the marker keeps nothing of the account', async () => {
  await client.callFunction('deleteAccount', {});
  const marker = await readServerAccount(client.uid);
  expect(marker).toEqual({
    ...createDeletionMarker(marker.deletedAt!),
    email: '',
    isPurged: true,
    dueAt: marker.dueAt,
  });
});

test('another account is untouched', async () => {
  const otherClient = await createSignedInClient();
  await otherClient.callFunction('deleteAccount', {});
  expect(await summarizeServerData(client)).toEqual({
    recordCount: 3,
    purchaseCount: 1,
    hasSignInCode: true,
    hasAuthUser: true,
  });
});

test('a second phone with a valid token recreates no data', async () => {
  const secondReplica = await restoreReplica(client);
  await commitOrThrow(secondReplica, [buildPlayer(), buildFinishedGame(playerId)]);
  const mediaId = secondReplica.view.mediaItems.getAll()[0]!.id;
  await client.callFunction('deleteAccount', {});

  const refusal = { reason: 'accountDeleted' };
  await expect(secondReplica.sync()).rejects.toMatchObject(refusal);
  await expect(client.callFunction('redeemReceipt', { receipt })).rejects.toMatchObject(refusal);
  await expect(client.callFunction('startUpload', { mediaId })).rejects.toMatchObject(refusal);
  expect(await summarizeServerData(client)).toEqual(NO_DATA);
});

test('the next call resumes a deletion that stopped after writing its marker', async () => {
  await adminFirestore.doc(`users/${client.uid}`).set(createDeletionMarker(Date.now()));
  await expect(restoreReplica(client)).rejects.toMatchObject({ reason: 'accountDeleted' });
  expect(await summarizeServerData(client)).toEqual(NO_DATA);
});

describe('a new account at the same address', () => {
  let newClient;

  beforeEach(async () => {
    await client.callFunction('deleteAccount', {});
    newClient = await createSignedInClient(client.email);
  });

  test('starts empty on Bronze', async () => {
    const { account, records } = (await restoreReplica(newClient)).getConfirmed();
    expect([account!.plan, records.size]).toEqual(['bronze', 0]);
  });

  test('can restore the purchase', async () => {
    expect(await newClient.callFunction('redeemReceipt', { receipt })).toMatchObject({ account: { plan: 'silver' } });
  });

  test('is untouched when the old token repeats the deletion', async () => {
    await newClient.callFunction('redeemReceipt', { receipt });
    await client.callFunction('deleteAccount', {});
    expect(await summarizeServerData(newClient)).toEqual({
      recordCount: 0,
      purchaseCount: 1,
      hasSignInCode: true,
      hasAuthUser: true,
    });
  });
});
