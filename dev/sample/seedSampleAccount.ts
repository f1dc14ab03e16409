import { addYears } from 'date-fns';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { restoreReplica, sendChanges } from '../client/nodeReplica';
import { signInByEmail } from '../client/signIn';
import { PROJECT_ID, type Ports } from '../ports';
import { getEmulatorEnvironment } from '../runner/settings';
import { buildSampleSeason } from './sampleSeason';

export const SAMPLE_EMAIL = 'parent@example.com';

async function grantSilver(ports: Ports, uid: string): Promise<void> {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  const app = initializeApp({ projectId: PROJECT_ID }, 'sample');
  await getFirestore(app)
    .doc(`users/${uid}`)
    .update({ plan: 'silver', planExpiresAt: addYears(Date.now(), 1).getTime() });
  await deleteApp(app);
}

/** Fills the sample account unless it has been used before. Resolves to its address. */
export async function seedSampleAccount(ports: Ports, email: string = SAMPLE_EMAIL): Promise<string> {
  const client = await signInByEmail(ports, email);
  const replica = await restoreReplica(client);
  if (replica.getConfirmed().cursor === 0) {
    await grantSilver(ports, client.uid);
    await sendChanges(client, buildSampleSeason(new Date()));
  }
  return email;
}
