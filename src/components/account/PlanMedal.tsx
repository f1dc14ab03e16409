import type { ReactElement } from 'react';
import type { Plan } from '../../../domain/account/plans';
import type { ColorName, IconSize } from '../../config/theme';
import { Icon } from '../ui';

const MEDAL_COLORS: Record<Plan, ColorName> = { bronze: 'bronze', silver: 'muted', gold: 'rating' };

interface PlanMedalProps {
  plan: Plan;
  size?: IconSize;
}

export function PlanMedal({ plan, size = 'xl' }: PlanMedalProps): ReactElement {
  return <Icon name="medal-outline" size={size} color={MEDAL_COLORS[plan]} />;
}
