import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../domain/utils/time';
import { Button, SegmentedControl } from '../../src/components/ui';
import type { LocalBilling, LocalBillingState } from './localBilling';
import { DEFAULT_PERIOD_MS } from './localReceipt';

interface BillingPanelProps {
  billing: LocalBilling;
}

export function BillingPanel({ billing }: BillingPanelProps): ReactElement {
  const state = useStore(billing.store);

  async function approvePurchase(): Promise<void> {
    await billing.approvePendingPurchase();
    // A real approval happens outside the app, which learns of it on its return to the foreground.
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  }

  return (
    <>
      <SegmentedControl<LocalBillingState['mode']>
        label="Purchases"
        options={[
          { value: 'succeed', label: 'Succeed' },
          { value: 'fail', label: 'Fail' },
          { value: 'cancel', label: 'Cancel' },
          { value: 'pending', label: 'Pending' },
        ]}
        value={state.mode}
        onChange={(mode) => void billing.updateState({ mode })}
      />
      <SegmentedControl
        label="Period of the next purchase"
        options={[
          { value: DEFAULT_PERIOD_MS, label: '30 days' },
          { value: MINUTE_MS, label: '1 minute' },
        ]}
        value={state.periodMs}
        onChange={(periodMs) => void billing.updateState({ periodMs })}
      />
      <SegmentedControl<LocalBillingState['atExpiry']>
        label="When that period ends"
        options={[
          { value: 'renew', label: 'Renew' },
          { value: 'lapse', label: 'Lapse' },
          { value: 'unreachable', label: 'Store unreachable' },
        ]}
        value={state.atExpiry}
        onChange={(atExpiry) => void billing.updateState({ atExpiry })}
      />
      {state.pendingPlan !== null && <Button label="Approve the pending purchase" onPress={approvePurchase} />}
      {state.receipt !== null && (
        <Button
          variant="outline"
          label="Forget the last purchase"
          onPress={() => void billing.updateState({ receipt: null })}
        />
      )}
    </>
  );
}
