import * as z from 'zod';
import { ACTION_TYPES } from '../games/actionTypes';
import { UNSTARTED_CLOCK } from '../live/clock';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { STORED_MIME_TYPES } from '../media/fileTypes';
import {
  actionFieldsSchema,
  entryFieldsSchema,
  gameFieldsSchema,
  matchFieldsSchema,
  MEDIA_KINDS,
  mediaFieldsSchema,
  playerFieldsSchema,
  settingsFieldsSchema,
} from '../schemas';

// Parsing strips every key that is not listed, so no payload can set a field that the server owns.

const player = playerFieldsSchema.shape;
const game = gameFieldsSchema.shape;
const match = matchFieldsSchema.shape;
const action = actionFieldsSchema.shape;
const entry = entryFieldsSchema.shape;
const media = mediaFieldsSchema.shape;

const deviceIdSchema = idSchema.nullable();
const newActionTupleSchema = z.tuple([
  idSchema,
  action.type,
  action.minute,
  timestampSchema,
  z.int().min(0),
  deviceIdSchema,
]);

/** The editable fields with their defaults, and the fields that are fixed at creation. */
export const CREATE_SCHEMAS = {
  player: playerFieldsSchema.extend({
    shirtNumber: player.shirtNumber.default(null),
    position: player.position.default('MID'),
    birthYear: player.birthYear.default(null),
    teamName: player.teamName.default(null),
    photoMediaId: player.photoMediaId.default(null),
  }),
  game: gameFieldsSchema.extend({
    scoreFor: game.scoreFor.default(null),
    scoreAgainst: game.scoreAgainst.default(null),
    minutesPlayed: game.minutesPlayed.default(0),
    rating: game.rating.default(null),
    status: game.status.default('live'),
    autoFinished: game.autoFinished.default(false),
    clock: game.clock.default(UNSTARTED_CLOCK),
    playerId: idSchema,
    matchId: idSchema.nullable().default(null),
    importId: idSchema.nullable().default(null),
    startedAt: timestampSchema.optional(),
    /** Counts by type for a game that was not logged live; expanded into actions with no minute. */
    totals: z.partialRecord(z.enum(ACTION_TYPES), z.int().min(0)).default({}),
  }),
  match: matchFieldsSchema.extend({
    scoreFor: match.scoreFor.default(null),
    scoreAgainst: match.scoreAgainst.default(null),
    benchPlayerIds: match.benchPlayerIds.default([]),
    clock: match.clock.default(UNSTARTED_CLOCK),
    isFinished: match.isFinished.default(false),
  }),
  // Compiled, because a backlog parses it thousands of times.
  action: z.compile(
    actionFieldsSchema.extend({
      gameId: idSchema,
      deviceId: deviceIdSchema.default(null),
      /** Further actions of the same game, which are accepted or refused with this one. See `pushGroups.ts`. */
      laterActions: z.array(newActionTupleSchema).optional(),
    }),
  ),
  entry: entryFieldsSchema.extend({ note: entry.note.default(''), mediaIds: entry.mediaIds.default([]) }),
  media: mediaFieldsSchema.extend({
    playerId: media.playerId.default(null),
    gameId: media.gameId.default(null),
    minute: media.minute.default(null),
    caption: media.caption.default(null),
    kind: z.enum(MEDIA_KINDS),
    sizeBytes: z.int().min(1),
    durationSec: z.int().min(0).nullable().default(null),
    mimeType: z.enum(STORED_MIME_TYPES).nullable().default(null),
  }),
  settings: settingsFieldsSchema,
};

export const UPDATE_SCHEMAS = {
  player: playerFieldsSchema.partial(),
  game: gameFieldsSchema.extend({ autoFinished: z.literal(false) }).partial(),
  match: matchFieldsSchema.partial(),
  action: actionFieldsSchema.partial(),
  entry: entryFieldsSchema.partial(),
  media: mediaFieldsSchema.partial(),
  settings: settingsFieldsSchema.partial(),
};
