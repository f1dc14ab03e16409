import { readFileSync } from 'node:fs';
import path from 'node:path';

export const HAS_SAMPLES = Boolean(process.env.SAMPLES_DIR);
export const SEASON_FILE_NAMES = ['fwd-salah.json', 'mid-modric.json', 'def-maguire.json', 'gk-de-gea.json'];

export interface RawSeasonGame {
  date: string;
  competition: string;
  minutesPlayed: number;
  actions: { type: string }[];
  expected: { points: number; attacking: number; passing: number; dribbling: number; defending: number };
}

interface RawSeason {
  player: { firstName: string };
  games: RawSeasonGame[];
  expected: {
    games: number;
    points: number;
    averagePoints: number;
    minutesPlayed: number;
    byType: Record<string, number>;
  };
}

export function getSeasonPath(fileName: string) {
  return path.join(process.env.SAMPLES_DIR!, 'seasons', fileName);
}

/** Returns the file unvalidated, with the `expected` figures that were computed independently of the app. */
export function readRawSeason(fileName: string) {
  return JSON.parse(readFileSync(getSeasonPath(fileName), 'utf8')) as RawSeason;
}
