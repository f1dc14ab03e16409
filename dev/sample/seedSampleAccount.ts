import { restoreReplica, sendChanges } from '../client/nodeReplica';
import { buildReceipt } from '../client/receipts';
import { signInByEmail } from '../client/signIn';
import type { Ports } from '../ports';
import { buildSampleEntries } from './sampleEntries';
import { buildSampleSeason } from './sampleSeason';
import { seedSampleMedia } from './seedSampleMedia';

const SAMPLE_EMAIL = 'parent@example.com';

/** Fills the sample account unless it has been used before. Resolves to its address. */
export async function seedSampleAccount(ports: Ports, email: string = SAMPLE_EMAIL): Promise<string> {
  const client = await signInByEmail(ports, email);
  const replica = await restoreReplica(client);
  if (replica.getConfirmed().cursor === 0) {
    await client.callFunction('redeemReceipt', { receipt: buildReceipt('silver') });
    await sendChanges(client, buildSampleSeason(new Date()));
    await seedSampleMedia(client);
    const { view } = await restoreReplica(client);
    await sendChanges(
      client,
      buildSampleEntries(view.finishedGames.getAll(), view.players.getAll(), view.mediaItems.getAll()),
    );
  }
  return email;
}
