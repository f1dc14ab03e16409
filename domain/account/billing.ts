import * as z from 'zod';
import { canAddPlayer, PLAN_LIMITS, PLANS, type Plan } from './plans';

export const PAID_PLANS = ['silver', 'gold'] as const satisfies readonly Plan[];
export type PaidPlan = (typeof PAID_PLANS)[number];

export const MAX_RECEIPT_LENGTH = 200_000;

export const redeemRequestSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });

export interface Usage {
  readonly playerCount: number;
  readonly storageUsedBytes: number;
}

export function isHigherPlan(plan: Plan, otherPlan: Plan): boolean {
  return PLANS.indexOf(plan) > PLANS.indexOf(otherPlan);
}

/** Which of the plan's limits `usage` is over, as it can be after a downgrade. */
export function getExceededLimit(plan: Plan, usage: Usage): 'players' | 'storage' | 'both' | null {
  const isOverStorage = usage.storageUsedBytes > PLAN_LIMITS[plan].storageBytes;
  if (usage.playerCount > PLAN_LIMITS[plan].playerCount) return isOverStorage ? 'both' : 'players';
  return isOverStorage ? 'storage' : null;
}

/** The lowest plan above `currentPlan` with room for another player and more media; otherwise the highest plan. */
export function suggestPlan(currentPlan: Plan, usage: Usage): PaidPlan {
  const hasRoom = (plan: Plan): boolean =>
    canAddPlayer(plan, usage.playerCount) && usage.storageUsedBytes < PLAN_LIMITS[plan].storageBytes;
  return PAID_PLANS.find((plan) => isHigherPlan(plan, currentPlan) && hasRoom(plan)) ?? 'gold';
}
