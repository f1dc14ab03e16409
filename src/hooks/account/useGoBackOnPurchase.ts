import { useEffect, useRef } from 'react';
import type { Plan } from '../../../domain/account/plans';
import { useAppNavigation } from '../useAppNavigation';

/** Returns to the previous screen when `plan` changes to a paid one: by a purchase, a restore or a late approval. */
export function useGoBackOnPurchase(plan: Plan | undefined): void {
  const navigation = useAppNavigation();
  const previousPlan = useRef(plan);

  useEffect(() => {
    const isPurchased = previousPlan.current && plan && plan !== previousPlan.current && plan !== 'bronze';
    previousPlan.current = plan;
    if (isPurchased && navigation.isFocused()) navigation.goBack();
  }, [navigation, plan]);
}
