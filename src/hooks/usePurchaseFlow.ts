import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '../../domain/time';
import { useReplicaSession } from '../context/ReplicaContext';
import { useServices } from '../context/ServicesContext';
import { deviceStorage } from '../services/sync/deviceStorage';
import { PurchaseFlow } from '../stores/purchaseFlow';
import { usePurchaseToast } from './usePurchases';

const RESUME_INTERVAL_MS = 30 * SECOND_MS;

/** Creates the account's purchase flow, and resumes an open purchase at start, on reconnect, on foreground and periodically. */
export function usePurchaseFlow(): PurchaseFlow | null {
  const session = useReplicaSession();
  const { billing, callFunction } = useServices();
  const showOutcome = usePurchaseToast();
  const [flow] = useState(() =>
    billing
      ? new PurchaseFlow({ ...session, billing, callFunction, storage: deviceStorage.queue, getTime: Date.now })
      : null,
  );

  const resumePurchase = useEffectEvent(async () => {
    const outcome = await flow?.resumePurchase();
    if (outcome && outcome.status !== 'open') showOutcome(outcome);
  });

  useEffect(() => {
    if (!flow) return undefined;
    function resumeIfActive(isActive: boolean): void {
      if (isActive) void resumePurchase();
    }
    const subscriptions = [focusManager.subscribe(resumeIfActive), onlineManager.subscribe(resumeIfActive)];
    const timer = setInterval(() => resumeIfActive(focusManager.isFocused()), RESUME_INTERVAL_MS);
    void resumePurchase();
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [flow]);

  return flow;
}
