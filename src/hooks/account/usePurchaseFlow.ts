import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { CallError } from '../../../domain/errorReasons';
import { SECOND_MS } from '../../../domain/utils/time';
import { useReplicaSession } from '../../context/ReplicaContext';
import { useServices } from '../../context/ServicesContext';
import type { CallFunction } from '../../services/callFunction';
import { deviceStorage } from '../../services/sync/deviceStorage';
import { PurchaseFlow } from '../../stores/purchaseFlow';
import { usePurchaseToast } from './usePurchases';

const RESUME_INTERVAL_MS = 30 * SECOND_MS;

/** Creates the account's flow. An open purchase is resumed at start, on reconnect, on foreground and periodically. */
export function usePurchaseFlow(): PurchaseFlow | null {
  const session = useReplicaSession();
  const { auth, billing, callFunction } = useServices();
  const showOutcome = usePurchaseToast();

  // A store can return after a sign-out, and its receipt must not be sent as the next account.
  const callAsAccount: CallFunction = (name, request) =>
    auth.getSession().uid === session.replica.uid
      ? callFunction(name, request)
      : Promise.reject(new CallError('unauthenticated'));

  const [flow] = useState(() =>
    billing
      ? new PurchaseFlow({
          ...session,
          billing,
          callFunction: callAsAccount,
          storage: deviceStorage.queue,
          getTime: Date.now,
        })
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
