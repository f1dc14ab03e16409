import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isHigherPlan, type PaidPlan } from '../../../domain/account/billing';
import type { Plan } from '../../../domain/account/plans';
import { useExternalLinks } from '../../hooks/account/useExternalLinks';
import { usePlanOffers } from '../../hooks/account/usePurchases';
import { AppText, Button, Notice } from '../ui';

interface PlanCheckoutProps {
  plan: Plan;
  currentPlan: Plan;
  loading: boolean;
  disabled: boolean;
  onPurchase: (plan: PaidPlan) => void;
}

/** What can be done about the selected plan: buy it, or manage the subscription in the store. */
export function PlanCheckout({ plan, currentPlan, loading, disabled, onPurchase }: PlanCheckoutProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { openSubscriptions } = useExternalLinks();
  const { data: offers, isFetching, refetch } = usePlanOffers();
  const planName = t(`plan.${plan}`);

  if (plan === currentPlan || plan === 'bronze') {
    return (
      <>
        {currentPlan !== 'bronze' && openSubscriptions && (
          <Button variant="secondary" label={t('links.subscriptions')} onPress={openSubscriptions} />
        )}
        <AppText variant="caption" color="muted" align="center">
          {plan === currentPlan ? t('upgrade.alreadyCurrent', { plan: planName }) : t('upgrade.backToFree')}
        </AppText>
      </>
    );
  }

  const offer = offers?.find((candidate) => candidate.plan === plan);
  if (!offer && isFetching) return <Button variant="secondary" label={t('upgrade.loadingPrices')} loading />;
  if (!offer) {
    const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Notice tone="error" message={t('upgrade.pricesFailed')} action={retryAction} />;
  }

  return (
    <>
      <Button
        label={t(isHigherPlan(plan, currentPlan) ? 'upgrade.buy' : 'upgrade.switch', { plan: planName })}
        loading={loading}
        disabled={disabled}
        onPress={() => onPurchase(plan)}
      />
      <AppText variant="caption" color="muted" align="center">
        {t(`upgrade.renewal.${offer.period}`, { price: offer.price })}
      </AppText>
    </>
  );
}
