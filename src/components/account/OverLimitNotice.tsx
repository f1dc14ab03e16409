import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getExceededLimit, type Usage } from '../../../domain/account/billing';
import type { Plan } from '../../../domain/account/plans';
import { Notice } from '../ui';

interface OverLimitNoticeProps {
  plan: Plan;
  usage: Usage;
}

/** Says what `plan` blocks at this usage. Renders nothing when the usage fits. */
export function OverLimitNotice({ plan, usage }: OverLimitNoticeProps): ReactElement | null {
  const { t } = useTranslation('account');
  const limit = getExceededLimit(plan, usage);
  if (!limit) return null;

  return (
    <Notice
      tone="warning"
      title={t('overLimit.title', { plan: t(`plan.${plan}`) })}
      message={t(`overLimit.${limit}`)}
    />
  );
}
