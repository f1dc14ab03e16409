import { DAY_MS, HOUR_MS } from '../../../domain/utils/time';
import type { AccountDependencies } from '../account/accountDependencies';
import type { AccountDocument } from '../account/accountDocument';
import { getPlanDueTime } from '../account/dueTimes';
import { createPlanFields, FREE_PLAN_FIELDS, type PlanFields } from '../billing/planFields';
import { queryVerifier } from '../billing/queryVerifier';

/** How long past its expiry a plan stays while the verifier is unavailable. */
export const PLAN_GRACE_PERIOD_MS = 7 * DAY_MS;

/** Queries the verifier about an expired plan. Returns the fields to write, or null when no check is due. */
export async function checkExpiredPlan(
  dependencies: AccountDependencies,
  account: AccountDocument,
): Promise<Partial<PlanFields> | null> {
  const { purchase, planExpiresAt } = account;
  const dueAt = getPlanDueTime(account);
  if (dueAt === null || dueAt > dependencies.getTime()) return null;
  if (!purchase || planExpiresAt === null) return FREE_PLAN_FIELDS;

  const verification = await queryVerifier(dependencies, (verifier) => verifier.checkPurchase(purchase.reference));
  if (verification.status === 'active') return createPlanFields(verification.purchase);

  const overdueMs = dependencies.getTime() - planExpiresAt;
  if (verification.status === 'inactive' || overdueMs >= PLAN_GRACE_PERIOD_MS) return FREE_PLAN_FIELDS;
  // Whole hours from the expiry: an hour from now would fall just after the next hourly schedule, and skip it.
  return { planRetryAt: planExpiresAt + (Math.floor(overdueMs / HOUR_MS) + 1) * HOUR_MS };
}

/** False when a receipt or another check changed the plan while the verifier was being queried. */
export function isSamePlanPeriod(left: PlanFields, right: PlanFields): boolean {
  return (
    left.plan === right.plan &&
    left.planExpiresAt === right.planExpiresAt &&
    left.purchase?.reference === right.purchase?.reference
  );
}
