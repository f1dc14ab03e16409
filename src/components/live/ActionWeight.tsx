import type { ReactElement } from 'react';
import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { TextVariant } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui';
import { getActionColor } from './actionColors';
import { MAX_CHROME_FONT_SCALE } from './layoutLimits';

interface ActionWeightProps {
  type: ActionType;
  variant: TextVariant;
}

/** "+10". A save carries no Points and shows nothing. */
export function ActionWeight({ type, variant }: ActionWeightProps): ReactElement | null {
  const { formatSigned } = useFormatters();
  const { weight } = ACTION_DEFINITIONS[type];
  if (weight === 0) return null;
  return (
    <AppText variant={variant} color={getActionColor(type)} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
      {formatSigned(weight)}
    </AppText>
  );
}
