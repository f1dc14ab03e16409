import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isHigherPlan, suggestPlan, type PaidPlan } from '../../../domain/account/billing';
import { PLANS, type Plan } from '../../../domain/account/plans';
import { OpenPurchaseNotice } from '../../components/account/OpenPurchaseNotice';
import { OverLimitNotice } from '../../components/account/OverLimitNotice';
import { PlanCheckout } from '../../components/account/PlanCheckout';
import { PlanOption } from '../../components/account/PlanOption';
import { SubscriptionTerms } from '../../components/account/SubscriptionTerms';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { AppText, BackHeader, Button, Notice, Row, Screen } from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';
import { useGoBackOnPurchase } from '../../hooks/account/useGoBackOnPurchase';
import { useMembership } from '../../hooks/account/useMembership';
import {
  getFailureTone,
  usePlanOffers,
  usePurchases,
  usePurchaseToast,
  type PurchaseFailure,
  type PurchaseOutcome,
} from '../../hooks/account/usePurchases';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const membership = useMembership();
  const { data: offers } = usePlanOffers();
  const { isAvailable, activeAction, openPurchase, purchasePlan, restorePurchase } = usePurchases();
  const showOutcome = usePurchaseToast();
  const showToast = useToast();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);
  useGoBackOnPurchase(membership?.plan);

  const header = <BackHeader title={membership?.plan === 'gold' ? t('upgrade.plans') : t('common:actions.upgrade')} />;
  if (!membership) {
    return (
      <Screen header={header}>
        <RestoreGate>{null}</RestoreGate>
      </Screen>
    );
  }

  const currentPlan = membership.plan;
  const selectedPlan = chosenPlan ?? suggestPlan(currentPlan, membership);
  // A link can carry any string as the reason.
  const reason = route.params?.reason;
  const headline = reason === 'players' || reason === 'storage' ? reason : 'general';

  function selectPlan(plan: Plan): void {
    if (activeAction) return;
    setChosenPlan(plan);
    setFailure(null);
  }

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome.status === 'failed') setFailure(outcome.reason);
    if (outcome.status === 'redeemed') showOutcome(outcome);
  }

  async function buyPlan(plan: PaidPlan): Promise<void> {
    selectPlan(plan);
    const outcome = await purchasePlan(plan);
    const isDeferred = outcome.status === 'redeemed' && isHigherPlan(outcome.plan, plan);
    if (isDeferred) showToast(t('purchase.deferred', { plan: t(`plan.${plan}`) }), { tone: 'info' });
    else handleOutcome(outcome);
  }

  async function restorePlan(): Promise<void> {
    setFailure(null);
    handleOutcome(await restorePurchase());
  }

  const footer = isAvailable ? (
    <>
      {failure ? (
        <Notice
          tone={getFailureTone(failure) === 'error' ? 'error' : 'warning'}
          message={t(`purchase.failure.${failure}`)}
        />
      ) : (
        <OpenPurchaseNotice purchase={openPurchase} />
      )}
      <PlanCheckout
        plan={selectedPlan}
        currentPlan={currentPlan}
        loading={activeAction === 'purchase'}
        disabled={activeAction === 'restore' || (openPurchase?.status === 'paid' && openPurchase.plan === selectedPlan)}
        onPurchase={buyPlan}
      />
    </>
  ) : (
    <Notice message={t('purchase.failure.unavailable')} />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.intro}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {t(`upgrade.headline.${headline}`)}
        </AppText>
        <AppText color="muted" align="center">
          {t('upgrade.everyPlan')}
        </AppText>
      </View>
      <Row role="radiogroup" aria-label={t('upgrade.plans')} align="stretch">
        {PLANS.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            offer={offers?.find((offer) => offer.plan === plan)}
            current={plan === currentPlan}
            selected={plan === selectedPlan}
            onPress={() => selectPlan(plan)}
          />
        ))}
      </Row>
      <OverLimitNotice plan={selectedPlan} usage={membership} />
      {isAvailable && (
        <>
          <Button
            variant="outline"
            label={t('purchase.restore')}
            loading={activeAction === 'restore'}
            disabled={activeAction === 'purchase'}
            onPress={restorePlan}
          />
          <SubscriptionTerms />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  intro: { gap: spacing.xs },
}));
