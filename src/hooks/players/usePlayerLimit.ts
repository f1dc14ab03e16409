import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { canAddPlayer, PLAN_LIMITS, type Plan } from '../../../domain/account/plans';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../data/useConfirmed';
import { usePlayers } from '../data/useRecords';

interface PlayerLimit {
  plan: Plan;
  /** Includes players that the server has not received yet. */
  playerCount: number;
  /** `Infinity` means no limit. */
  limit: number;
  isAtLimit: boolean;
  /** Explains the limit, and resolves to whether the user went on to Upgrade. */
  promptUpgrade: () => Promise<boolean>;
}

export function usePlayerLimit(): PlayerLimit {
  const { t } = useTranslation(['players', 'account', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const plan = account?.plan ?? 'bronze';
  const playerCount = usePlayers().length;
  const limit = PLAN_LIMITS[plan].playerCount;

  async function promptUpgrade(): Promise<boolean> {
    const values = { plan: t(`account:plan.${plan}`), count: limit, playerCount };
    // The server refuses players past the limit, so only a downgrade leaves its count above it.
    const isDowngraded = Math.min(playerCount, account?.playerCount ?? 0) > limit;
    const isConfirmed = await confirm({
      title: t('limit.title'),
      message: t(isDowngraded ? 'limit.exceeded' : 'limit.reached', values),
      confirmLabel: t('common:actions.upgrade'),
      cancelLabel: t('limit.cancel'),
    });
    if (isConfirmed) navigation.navigate('Upgrade', { reason: 'players' });
    return isConfirmed;
  }

  return { plan, playerCount, limit, isAtLimit: !canAddPlayer(plan, playerCount), promptUpgrade };
}

/** Returns a function that opens the form. At the limit it prompts instead, and opens the form after a purchase. */
export function useAddPlayer(): () => Promise<void> {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { isAtLimit, promptUpgrade } = usePlayerLimit();
  const isAwaitingUpgradeRef = useRef(false);

  useEffect(() => {
    if (!isFocused || !isAwaitingUpgradeRef.current) return;
    isAwaitingUpgradeRef.current = false;
    if (!isAtLimit) navigation.navigate('PlayerForm');
  }, [isFocused, isAtLimit, navigation]);

  return async () => {
    if (isAtLimit) isAwaitingUpgradeRef.current = await promptUpgrade();
    else navigation.navigate('PlayerForm');
  };
}
