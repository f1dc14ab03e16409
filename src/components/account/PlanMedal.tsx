import type { ReactElement } from 'react';
import type { Plan } from '../../../domain/account/plans';
import type { ColorName } from '../../config/theme';
import { Icon } from '../ui';

const MEDAL_COLORS: Record<Plan, ColorName> = { bronze: 'bronze', silver: 'muted', gold: 'rating' };

interface PlanMedalProps {
  plan: Plan;
}

export function PlanMedal({ plan }: PlanMedalProps): ReactElement {
  return <Icon name="medal-outline" size="xl" color={MEDAL_COLORS[plan]} />;
}
