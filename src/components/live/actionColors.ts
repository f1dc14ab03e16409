import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { ColorName } from '../../config/theme';

/** The category's colour, or the error colour for an action that costs Points. */
export function getActionColor(type: ActionType): ColorName {
  const { category, weight } = ACTION_DEFINITIONS[type];
  return weight < 0 ? 'error' : (category ?? 'text');
}
