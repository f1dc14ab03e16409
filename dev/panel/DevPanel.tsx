import type { ReactElement } from 'react';
import { create } from 'zustand';
import { BottomSheet, SectionLabel } from '../../src/components/ui';
import { BillingPanel } from '../billing/BillingPanel';
import type { LocalBilling } from '../billing/localBilling';
import { MediaStorePanel } from '../media/MediaStorePanel';

const usePanelStore = create(() => ({ isOpen: false }));

export function openDevPanel(): void {
  usePanelStore.setState({ isOpen: true });
}

function closeDevPanel(): void {
  usePanelStore.setState({ isOpen: false });
}

interface DevPanelProps {
  billing: LocalBilling;
}

/** Controls the stand-ins. It renders nothing until it is opened. */
export function DevPanel({ billing }: DevPanelProps): ReactElement {
  const { isOpen } = usePanelStore();
  return (
    <BottomSheet visible={isOpen} title="Development" onClose={closeDevPanel}>
      <SectionLabel label="Billing" />
      <BillingPanel billing={billing} />
      <SectionLabel label="Media" />
      <MediaStorePanel />
    </BottomSheet>
  );
}
