import { GIGABYTE } from '../limits';

export const PLANS = ['bronze', 'silver', 'gold'] as const;
export type Plan = (typeof PLANS)[number];

interface PlanLimits {
  /** `Infinity` means no limit. */
  readonly playerCount: number;
  readonly storageBytes: number;
}

export const PLAN_LIMITS: Readonly<Record<Plan, PlanLimits>> = {
  bronze: { playerCount: 1, storageBytes: 2 * GIGABYTE },
  silver: { playerCount: 5, storageBytes: 5 * GIGABYTE },
  gold: { playerCount: Infinity, storageBytes: Infinity },
};

export function canAddPlayer(plan: Plan, playerCount: number): boolean {
  return playerCount < PLAN_LIMITS[plan].playerCount;
}

export function canStoreBytes(plan: Plan, usedBytes: number, additionalBytes: number): boolean {
  return usedBytes + additionalBytes <= PLAN_LIMITS[plan].storageBytes;
}
