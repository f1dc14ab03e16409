import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaidPlan } from '../../../domain/account/billing';
import { PurchaseContext } from '../../context/PurchaseContext';
import { useServices } from '../../context/ServicesContext';
import type { PlanOffer } from '../../services/billing/billingService';
import { runWithCallTimeout } from '../../services/callTimeout';
import type { OpenPurchase, PurchaseFailure, PurchaseFlow, PurchaseOutcome } from '../../stores/purchaseFlow';
import { useToast } from '../useToast';

export type { OpenPurchase, PlanOffer, PurchaseFailure, PurchaseOutcome };

type PurchaseAction = 'purchase' | 'restore';

interface Purchases {
  /** False in a build that has no billing service. */
  readonly isAvailable: boolean;
  readonly activeAction: PurchaseAction | null;
  /** Null during an action, whose outcome is not known yet. */
  readonly openPurchase: OpenPurchase | null;
  readonly purchasePlan: (plan: PaidPlan) => Promise<PurchaseOutcome>;
  readonly restorePurchase: () => Promise<PurchaseOutcome>;
}

const subscribeToNothing = () => (): void => undefined;

export function usePurchases(): Purchases {
  const flow = use(PurchaseContext);
  const [activeAction, setActiveAction] = useState<PurchaseAction | null>(null);
  const openPurchase = useSyncExternalStore(
    flow?.store.subscribe ?? subscribeToNothing,
    () => flow?.store.getState().openPurchase ?? null,
  );

  async function runAction(
    action: PurchaseAction,
    start: (availableFlow: PurchaseFlow) => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    if (!flow) return { status: 'failed', reason: 'unavailable' };
    setActiveAction(action);
    const outcome = await start(flow);
    setActiveAction(null);
    return outcome;
  }

  return {
    isAvailable: flow !== null,
    activeAction,
    openPurchase: activeAction ? null : openPurchase,
    purchasePlan: (plan) => runAction('purchase', (availableFlow) => availableFlow.purchasePlan(plan)),
    restorePurchase: () => runAction('restore', (availableFlow) => availableFlow.restorePurchase()),
  };
}

/** The store's prices. They are fetched afresh for each visit, since the store may change them. */
export function usePlanOffers(): UseQueryResult<readonly PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: billing ? () => runWithCallTimeout(() => billing.getPlans()) : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    gcTime: 0,
  });
}

export function usePurchaseToast(): (outcome: PurchaseOutcome) => void {
  const { t } = useTranslation('account');
  const showToast = useToast();

  return (outcome) => {
    switch (outcome.status) {
      case 'redeemed':
        return showToast(t('purchase.redeemed', { plan: t(`plan.${outcome.plan}`) }), { tone: 'success' });
      case 'open':
        return showToast(t('purchase.open'), { tone: 'info' });
      case 'failed':
        return showToast(t(`purchase.failure.${outcome.reason}`), { tone: getFailureTone(outcome.reason) });
    }
  };
}

export function getFailureTone(reason: PurchaseFailure): 'info' | 'error' {
  return reason === 'cancelled' || reason === 'nothingToRestore' || reason === 'unavailable' ? 'info' : 'error';
}
