import { createSignedInClient } from '../support/emulator/accounts';
import { adminFirestore } from '../support/emulator/admin';
import {
  CHILD_NAME,
  createRawOperation,
  createValidOperations,
  pushRawOperations,
} from '../support/emulator/rawOperations';

async function readStoredAccount({ uid }) {
  const reference = adminFirestore.doc(`users/${uid}`);
  const [user, records] = await Promise.all([reference.get(), reference.collection('records').get()]);
  return { user: user.data(), records: Object.fromEntries(records.docs.map((record) => [record.id, record.data()])) };
}

describe('a second account', () => {
  let owner, stranger, storedBefore;

  beforeAll(async () => {
    owner = await createSignedInClient();
    await pushRawOperations(owner, createValidOperations());
    storedBefore = await readStoredAccount(owner);
    expect(Object.keys(storedBefore.records)).toHaveLength(4);
  });

  beforeEach(async () => {
    stranger = await createSignedInClient();
  });

  async function expectOwnerUnchanged() {
    expect(await readStoredAccount(owner)).toEqual(storedBefore);
  }

  test('reads nothing of the first, even when it names its uid', async () => {
    const reply = await pushRawOperations(stranger, [], { uid: owner.uid, userId: owner.uid, email: owner.email });
    expect(reply).toMatchObject({ records: [], account: { email: stranger.email, playerCount: 0 } });
  });

  test('cannot use the first’s records as parents', async () => {
    const reply = await pushRawOperations(
      stranger,
      createValidOperations().filter(({ entity }) => ['game', 'action', 'entry'].includes(entity)),
    );
    expect(reply.results.map(({ reason }) => reason)).toEqual(Array(3).fill('missingParent'));
    expect(JSON.stringify(reply)).not.toContain(CHILD_NAME);
  });

  test.each(['create', 'update', 'delete'])('changes nothing of the first with a %s of its ids', async (op) => {
    await pushRawOperations(stranger, createValidOperations(op, { userId: owner.uid, teamName: 'Changed', rating: 1 }));
    await expectOwnerUnchanged();
  });

  test.each([
    '../../UID/records/player-1',
    '/users/UID/records/player-1',
    '..%2F..%2FUID%2Frecords%2Fplayer-1',
    'player-1/nested/player-1',
    '..',
    '__name__',
    '__proto__',
    '',
  ])('cannot leave its own path with the id %j', async (idTemplate) => {
    const id = idTemplate.replace('UID', owner.uid);
    const reply = await pushRawOperations(stranger, [
      createRawOperation('player', 'create', { id, firstName: 'Changed' }),
      createRawOperation('player', 'delete', { id }),
      createRawOperation('action', 'create', { id: 'action-2', gameId: id, type: 'goal', minute: 1 }),
    ]);
    expect(reply).toMatchObject({ records: [], results: Array(3).fill({ outcome: 'refused', reason: 'invalid' }) });
    await expectOwnerUnchanged();
  });

  test.each([
    ['startUpload', { mediaId: 'media-1' }],
    ['finishUpload', { mediaId: 'media-1', stored: { remoteId: 'file', url: 'file:///a', thumbUrl: 'file:///b' } }],
  ])('cannot call %s on the first’s media', async (name, request) => {
    await expect(stranger.callFunction(name, { ...request, uid: owner.uid })).rejects.toMatchObject({ reason: 'gone' });
    await expectOwnerUnchanged();
  });

  test('cannot delete the first', async () => {
    const deletion = stranger.callFunction('deleteAccount', { uid: owner.uid, email: owner.email });
    await expect(deletion).rejects.toMatchObject({ reason: 'invalidRequest' });
    await expectOwnerUnchanged();
  });
});

describe('fields that the server owns', () => {
  const FORGED_FIELDS = {
    plan: 'gold',
    planExpiresAt: 4e12,
    storageUsedBytes: -1e9,
    playerCount: -5,
    points: 999,
    tally: { goal: 99 },
    status: 'ready',
    remoteId: 'forged',
    url: 'forged',
    userId: 'forged',
    role: 'forged',
  };

  test.each(['create', 'update'])('cannot be set by a %s or by the request itself', async (op) => {
    const client = await createSignedInClient();
    if (op === 'update') await pushRawOperations(client, createValidOperations());
    await pushRawOperations(client, createValidOperations(op, FORGED_FIELDS), {
      ...FORGED_FIELDS,
      account: FORGED_FIELDS,
    });

    const stored = await readStoredAccount(client);
    expect(stored).toMatchObject({
      user: { plan: 'bronze', planExpiresAt: null, storageUsedBytes: 0, playerCount: 1 },
      records: { 'game-1': { points: 14, tally: { goal: 1 } }, 'media-1': { status: 'pending' } },
    });
    expect(JSON.stringify(stored)).not.toContain('forged');
  });

  test('include a file’s size and kind once it is created', async () => {
    const client = await createSignedInClient();
    const operations = createValidOperations();
    const { payload } = operations.find(({ entity }) => entity === 'media')!;
    const resizedPayload = { ...payload, updatedAt: payload.updatedAt + 1, sizeBytes: 1, kind: 'video' };
    await pushRawOperations(client, [
      ...operations,
      ...['update', 'create'].map((op) => createRawOperation('media', op, resizedPayload)),
    ]);
    await client.callFunction('startUpload', { mediaId: 'media-1', sizeBytes: 1 });

    expect(await readStoredAccount(client)).toMatchObject({
      user: { storageUsedBytes: 1000 },
      records: { 'media-1': { sizeBytes: 1000, kind: 'photo' } },
    });
  });
});
