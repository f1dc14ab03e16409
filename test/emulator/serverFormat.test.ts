import { buildAction } from '../../dev/client/changeBuilders';
import { restoreReplica, sendChanges } from '../../dev/client/nodeReplica';
import { createFirestoreAccountStore } from '../../functions/src/account/firestoreAccountStore';
import { handleSync } from '../../functions/src/sync/handleSync';
import fixture from '../fixtures/serverFormat1.json';
import { expectFixtureRecords, FIXTURE_TIME } from '../support/data/frozenFormats';
import { createIsolatedFirestore } from '../support/emulator/isolatedFirestore';

const firestore = createIsolatedFirestore('formats');
const caller = { uid: 'parent', email: fixture.user.email };
const getTime = () => FIXTURE_TIME;
const dependencies = { store: createFirestoreAccountStore(firestore), getTime };
const client = {
  uid: caller.uid,
  getTime,
  callFunction: (_name: string, request: object) => handleSync(dependencies, caller, request),
};

beforeEach(async () => {
  const user = firestore.doc(`users/${caller.uid}`);
  await user.set(fixture.user);
  await Promise.all(fixture.records.map((record) => user.collection('records').doc(record.id).set(record)));
});

test('format 1 documents are restored completely', async () => {
  const replica = await restoreReplica(client);
  expectFixtureRecords(replica.view);
  expect(replica.getConfirmed().account).toMatchObject({ plan: 'bronze', playerCount: 1, storageUsedBytes: 5000 });
});

test('a format 1 game accepts a new action', async () => {
  const replica = await sendChanges(client, [buildAction('finished-game', 'goal')]);
  expect(replica.view.getRecord('finished-game')).toMatchObject({ points: 23 });
});
