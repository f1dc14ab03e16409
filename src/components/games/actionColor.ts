import { ACTION_DEFINITIONS, type ActionType } from '../../../domain/games/actionTypes';
import type { ColorName } from '../../config/theme';

export function getActionColor(type: ActionType): ColorName {
  return ACTION_DEFINITIONS[type].category ?? 'text';
}
