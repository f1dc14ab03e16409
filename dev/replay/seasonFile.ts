import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { actionFieldsSchema } from '../../domain/schemas';
import { CREATE_SCHEMAS } from '../../domain/sync/payloadSchemas';
import { RunnerError } from '../runner/RunnerError';

const seasonSchema = z.object({
  player: CREATE_SCHEMAS.player,
  games: z.array(
    CREATE_SCHEMAS.game
      .pick({
        date: true,
        opponent: true,
        competition: true,
        homeAway: true,
        scoreFor: true,
        scoreAgainst: true,
        minutesPlayed: true,
        rating: true,
      })
      .extend({ actions: z.array(actionFieldsSchema) }),
  ),
});

export type Season = z.infer<typeof seasonSchema>;

export async function readSeasonFile(filePath: string): Promise<Season> {
  try {
    return seasonSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new RunnerError(`Cannot read a season from ${filePath}:\n${cause}`);
  }
}
