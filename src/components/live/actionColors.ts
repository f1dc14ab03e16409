import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { ColorName } from '../../config/theme';
import { getCategoryColor } from '../../utils/scoreColors';

/** The category's colour, or the error colour for an action that costs Points. */
export function getActionColor(type: ActionType): ColorName {
  return ACTION_DEFINITIONS[type].weight < 0 ? 'error' : getCategoryColor(type);
}
