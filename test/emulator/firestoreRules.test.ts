import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

const DOCUMENT_PATHS = [
  'users/owner',
  'users/owner/records/game',
  'signInCodes/address',
  'signInQuotas/hour',
  'purchases/receipt',
  'undeclared/owner',
];

const OPERATIONS = {
  get: (reference) => getDoc(reference),
  list: (reference) => getDocs(reference.parent),
  'query the collection group of': (reference) => getDocs(collectionGroup(reference.firestore, reference.parent.id)),
  'create beside': (reference) => addDoc(reference.parent, { userId: 'owner' }),
  overwrite: (reference) => setDoc(reference, { userId: 'owner' }),
  update: (reference) => updateDoc(reference, { note: 'changed' }),
  delete: (reference) => deleteDoc(reference),
};

const DENIED = { code: 'permission-denied' };
let environment, databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // A project of its own, so that these documents stay out of other tests' queries.
    projectId: 'demo-bootnotes-rules',
    firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await Promise.all(DOCUMENT_PATHS.map((documentPath) => setDoc(doc(database, documentPath), { userId: 'owner' })));
  });
  const getDatabase = (uid) =>
    environment.authenticatedContext(uid, { email: `${uid}@example.test`, email_verified: true }).firestore();
  databases = {
    'the owner': getDatabase('owner'),
    'a stranger': getDatabase('stranger'),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(['the owner', 'a stranger', 'a signed-out client'])('%s', (actor) => {
  describe.each(Object.keys(OPERATIONS))('cannot %s', (operation) => {
    test.each(DOCUMENT_PATHS)('%s', async (documentPath) => {
      await expect(OPERATIONS[operation](doc(databases[actor], documentPath))).rejects.toMatchObject(DENIED);
    });
  });
});

test.each([{ plan: 'gold' }, { planExpiresAt: 4e12 }, { storageUsedBytes: 0 }, { playerCount: 0 }, { role: 'admin' }])(
  'the owner cannot set %j on their own account',
  async (fields) => {
    await expect(updateDoc(doc(databases['the owner'], 'users/owner'), fields)).rejects.toMatchObject(DENIED);
  },
);
