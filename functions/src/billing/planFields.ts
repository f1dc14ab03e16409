import type { Plan } from '../../../domain/account/plans';
import type { VerifiedPurchase } from './receiptVerifier';

/** The fields of the user document that change together with the plan. */
export interface PlanFields {
  readonly plan: Plan;
  readonly planExpiresAt: number | null;
  /** The purchase that pays for `plan`. */
  readonly purchase: Pick<VerifiedPurchase, 'reference' | 'purchasedAt'> | null;
  /** When to query the verifier again, after it was unavailable at `planExpiresAt`. */
  readonly planRetryAt: number | null;
}

export const FREE_PLAN_FIELDS: PlanFields = { plan: 'bronze', planExpiresAt: null, purchase: null, planRetryAt: null };

export function createPlanFields({ plan, expiresAt, reference, purchasedAt }: VerifiedPurchase): PlanFields {
  return { plan, planExpiresAt: expiresAt, purchase: { reference, purchasedAt }, planRetryAt: null };
}
