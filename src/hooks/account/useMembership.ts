import type { Usage } from '../../../domain/account/billing';
import type { Plan } from '../../../domain/account/plans';
import { useAccount, useSyncedAt } from '../data/useConfirmed';
import { usePlayers } from '../data/useRecords';

export interface Membership extends Usage {
  readonly plan: Plan;
  readonly planExpiresAt: number | null;
  /** The paid period is over, and the server is waiting for the store to say whether it was renewed. */
  readonly isRenewalUnconfirmed: boolean;
}

/** Null until the first pull is complete. `playerCount` includes unsent players. */
export function useMembership(): Membership | null {
  const account = useAccount();
  const syncedAt = useSyncedAt();
  const playerCount = usePlayers().length;
  if (!account || syncedAt === null) return null;

  const { plan, planExpiresAt, storageUsedBytes } = account;
  const isRenewalUnconfirmed = planExpiresAt !== null && planExpiresAt <= syncedAt;
  return { plan, planExpiresAt, isRenewalUnconfirmed, storageUsedBytes, playerCount };
}
