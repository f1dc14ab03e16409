import { ACTION_DEFINITIONS, ACTION_TYPES, type ActionType } from './actionTypes';
import type { Tally } from './tally';

export const MINUTES_PER_POINT = 15;

export function calculateActionPoints(tally: Tally, types: readonly ActionType[] = ACTION_TYPES): number {
  return types.reduce((points, type) => points + (tally[type] ?? 0) * ACTION_DEFINITIONS[type].weight, 0);
}

export function calculateMinutePoints(minutesPlayed: number): number {
  return Math.floor(minutesPlayed / MINUTES_PER_POINT);
}

export function calculatePoints(tally: Tally, minutesPlayed: number): number {
  return calculateActionPoints(tally) + calculateMinutePoints(minutesPlayed);
}
