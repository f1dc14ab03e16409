import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLAN_LIMITS } from '../../../domain/account/plans';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Membership } from '../../hooks/account/useMembership';
import { AppText, Button, Card, Row } from '../ui';
import { PlanMedal } from './PlanMedal';
import { UsageMeter } from './UsageMeter';

const STORAGE_WARNING_RATIO = 0.9;

interface PlanCardProps {
  membership: Membership;
}

export function PlanCard({ membership }: PlanCardProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { formatBytes, formatInteger, formatTimestampDate } = useFormatters();
  const styles = useStyles();
  const { plan, planExpiresAt } = membership;
  const isHighestPlan = plan === 'gold';

  function getPlanStatus(): string {
    if (plan === 'bronze') return t('planStatus.free');
    if (planExpiresAt === null) return t('planStatus.active');
    if (membership.isRenewalUnconfirmed) return t('planStatus.checkingRenewal');
    return t('planStatus.paidUntil', { date: formatTimestampDate(planExpiresAt) });
  }

  return (
    <Card>
      <Row wrap style={styles.header}>
        <PlanMedal plan={plan} />
        <View style={styles.title}>
          <AppText role="heading" aria-level={2} variant="title">
            {t(`plan.${plan}`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {getPlanStatus()}
          </AppText>
        </View>
        <Button
          variant={isHighestPlan ? 'secondary' : 'primary'}
          label={isHighestPlan ? t('upgrade.plans') : t('common:actions.upgrade')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Row>
      <UsageMeter
        label={t('usage.storage')}
        used={membership.storageUsedBytes}
        limit={PLAN_LIMITS[plan].storageBytes}
        formatValue={formatBytes}
        warningRatio={STORAGE_WARNING_RATIO}
        onPress={() => navigation.navigate('MediaBySize')}
      />
      <UsageMeter
        label={t('usage.players')}
        used={membership.playerCount}
        limit={PLAN_LIMITS[plan].playerCount}
        formatValue={formatInteger}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { marginBottom: spacing.sm },
  title: { flex: 1, minWidth: '50%' },
}));
