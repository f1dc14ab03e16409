import { getFirestore } from 'firebase-admin/firestore';
import './admin';

/** A named database on the emulator, for tests whose simulated time must not meet another test's hourly settle. */
export function createIsolatedFirestore(databaseId: string) {
  const firestore = getFirestore(databaseId);
  afterAll(() => firestore.terminate());
  return firestore;
}
