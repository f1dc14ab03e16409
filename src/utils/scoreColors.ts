import { ACTION_DEFINITIONS, type ActionType } from '../../domain/games/actionTypes';
import type { ColorName } from '../config/theme';

export function getPointsColor(points: number): ColorName {
  return points < 0 ? 'error' : 'primary';
}

/** A save has no category, and takes the text colour. */
export function getCategoryColor(type: ActionType): ColorName {
  return ACTION_DEFINITIONS[type].category ?? 'text';
}
