import * as z from 'zod';
import { ACTION_TYPES } from './games/actionTypes';
import { MAX_CLOCK_MS } from './live/clock';
import {
  calendarDateSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  ratingSchema,
  timestampSchema,
} from './fieldSchemas';
import * as limits from './limits';

// The editable fields of each entity. Forms and the server validate with these same schemas.

export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
export const COMPETITIONS = ['league', 'cup', 'friendly', 'tournament'] as const;
export const VENUES = ['home', 'away'] as const;
export const ENTRY_CATEGORIES = ['award', 'milestone', 'selection', 'other'] as const;
export const EVENT_TYPES = ['game', 'training', 'tournament', 'other'] as const;
export const MEDIA_KINDS = ['photo', 'video'] as const;

export type Competition = (typeof COMPETITIONS)[number];
export type Venue = (typeof VENUES)[number];
export type EntryCategory = (typeof ENTRY_CATEGORIES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MIN_BIRTH_YEAR = 1900;
const MAX_BIRTH_YEAR = 2099;

const clockSchema = z.object({ elapsedMs: z.int().min(0).max(MAX_CLOCK_MS), runningSince: timestampSchema.nullable() });
const scoreSchema = createIntegerSchema(0, limits.MAX_SCORE).nullable();
const minuteSchema = createIntegerSchema(0, limits.MAX_ACTION_MINUTE).nullable();
const lineupSchema = z.array(idSchema).max(limits.MAX_PLAYERS_PER_MATCH);

export const playerFieldsSchema = z.object({
  firstName: createRequiredTextSchema(limits.MAX_NAME_LENGTH),
  shirtNumber: createIntegerSchema(0, limits.MAX_SHIRT_NUMBER).nullable(),
  position: z.enum(POSITIONS),
  birthYear: createIntegerSchema(MIN_BIRTH_YEAR, MAX_BIRTH_YEAR).nullable(),
  teamName: createOptionalTextSchema(limits.MAX_NAME_LENGTH),
  photoMediaId: idSchema.nullable(),
});

/** Also refuses a future birth year. The server does not, so that no operation's validity depends on a clock. */
export function createPlayerFormSchema(currentYear: number): typeof playerFieldsSchema {
  return playerFieldsSchema.extend({ birthYear: createIntegerSchema(MIN_BIRTH_YEAR, currentYear).nullable() });
}

/** The fields that the games of one match have in common. */
export const fixtureFieldsSchema = z.object({
  date: calendarDateSchema,
  opponent: createRequiredTextSchema(limits.MAX_NAME_LENGTH),
  competition: z.enum(COMPETITIONS),
  homeAway: z.enum(VENUES),
});

export const gameFieldsSchema = fixtureFieldsSchema.extend({
  scoreFor: scoreSchema,
  scoreAgainst: scoreSchema,
  minutesPlayed: createIntegerSchema(0, limits.MAX_MINUTES_PLAYED),
  rating: ratingSchema.nullable(),
  status: z.enum(['live', 'finished']),
  autoFinished: z.boolean(),
  clock: clockSchema,
});

export const matchFieldsSchema = fixtureFieldsSchema.extend({
  scoreFor: scoreSchema,
  scoreAgainst: scoreSchema,
  playerIds: lineupSchema,
  benchPlayerIds: lineupSchema,
  clock: clockSchema,
  isFinished: z.boolean(),
});

export const actionFieldsSchema = z.object({
  type: z.enum(ACTION_TYPES),
  /** Null only in a game entered as totals. */
  minute: minuteSchema,
});

export const entryFieldsSchema = z.object({
  playerId: idSchema,
  date: calendarDateSchema,
  title: createRequiredTextSchema(limits.MAX_TITLE_LENGTH),
  note: createTextSchema(limits.MAX_NOTE_LENGTH),
  category: z.enum(ENTRY_CATEGORIES),
  mediaIds: z.array(idSchema).max(limits.MAX_ATTACHMENTS_PER_ENTRY),
});

export const mediaFieldsSchema = z.object({
  playerId: idSchema.nullable(),
  gameId: idSchema.nullable(),
  /** The minute of the game to which a clip is pinned. */
  minute: minuteSchema,
  eventType: z.enum(EVENT_TYPES),
  date: calendarDateSchema,
  caption: createOptionalTextSchema(limits.MAX_CAPTION_LENGTH),
});

export const settingsFieldsSchema = z.object({ seasonStartMonth: createIntegerSchema(1, 12) });

export type PlayerFields = z.infer<typeof playerFieldsSchema>;
export type FixtureFields = z.infer<typeof fixtureFieldsSchema>;
export type GameFields = z.infer<typeof gameFieldsSchema>;
export type MatchFields = z.infer<typeof matchFieldsSchema>;
export type ActionFields = z.infer<typeof actionFieldsSchema>;
export type EntryFields = z.infer<typeof entryFieldsSchema>;
export type MediaFields = z.infer<typeof mediaFieldsSchema>;
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;
