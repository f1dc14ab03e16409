import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurchaseContext } from '../../context/PurchaseContext';
import { useAccountWipe } from '../../hooks/account/useAccountWipe';
import { usePurchaseFlow } from '../../hooks/account/usePurchaseFlow';
import { ErrorState, LoadingState, Screen } from '../ui';

interface AccountGateProps {
  children: ReactNode;
}

function PurchaseProvider({ children }: AccountGateProps): ReactElement {
  return <PurchaseContext value={usePurchaseFlow()}>{children}</PurchaseContext>;
}

/** Renders `children` while the account exists. They are unmounted before a wipe, so nothing writes after it. */
export function AccountGate({ children }: AccountGateProps): ReactElement {
  const { t } = useTranslation('account');
  const { status, retryWipe } = useAccountWipe();
  if (status === 'idle') return <PurchaseProvider>{children}</PurchaseProvider>;

  return (
    <Screen>
      {status === 'wiping' ? (
        <LoadingState message={t('wipe.progress')} />
      ) : (
        <ErrorState title={t('wipe.failedTitle')} message={t('wipe.failedMessage')} onRetry={retryWipe} />
      )}
    </Screen>
  );
}
