import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenPurchase } from '../../hooks/account/usePurchases';
import { Notice } from '../ui';

interface OpenPurchaseNoticeProps {
  purchase: OpenPurchase | null;
}

export function OpenPurchaseNotice({ purchase }: OpenPurchaseNoticeProps): ReactElement | null {
  const { t } = useTranslation('account');
  if (!purchase || purchase.status === 'started') return null;

  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t(`purchase.${purchase.status}.title`, { plan: t(`plan.${purchase.plan}`) })}
      message={t(`purchase.${purchase.status}.message`)}
    />
  );
}
