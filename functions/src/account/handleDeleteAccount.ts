import * as z from 'zod';
import { CallError } from '../../../domain/errorReasons';
import type { Caller } from '../callable';
import { resumePurge } from '../settle/settleAccount';
import type { AccountDependencies } from './accountDependencies';
import { createDeletionMarker } from './accountDocument';

const requestSchema = z.strictObject({});

/** The deletion is final once the marker is written, so a failure of the purge does not fail the call. */
export async function handleDeleteAccount(
  dependencies: AccountDependencies,
  { uid }: Caller,
  data: unknown,
): Promise<object> {
  if (!requestSchema.safeParse(data).success) throw new CallError('invalidRequest', 'Expected an empty object');
  await dependencies.store.runTransaction(uid, async (transaction) => {
    const { account } = await transaction.readSnapshot([]);
    if (!account || account.deletedAt === null) transaction.setAccount(createDeletionMarker(dependencies.getTime()));
  });
  await resumePurge(dependencies, uid);
  return {};
}
