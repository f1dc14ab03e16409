import { randomUUID } from 'node:crypto';
import { createFirestoreAccountStore } from '../../functions/src/account/firestoreAccountStore';
import { checkSeeds } from '../simulation/checkSeeds';
import { createIsolatedFirestore } from '../support/emulator/isolatedFirestore';

const TEST_TIMEOUT_MS = 120_000;
const store = createFirestoreAccountStore(createIsolatedFirestore('simulation'));

test.each([1001, 1002, 1003, 1004])(
  'every invariant holds on Firestore for seed %i',
  async (seed) => {
    const check = checkSeeds(seed, 1, { createOptions: () => ({ store, uid: randomUUID() }), shouldShrink: false });
    await expect(check).resolves.toBeUndefined();
  },
  TEST_TIMEOUT_MS,
);
