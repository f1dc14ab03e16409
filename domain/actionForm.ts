import * as z from 'zod';
import { ACTION_TYPES } from './actionTypes';
import { createIntegerSchema, idSchema } from './fieldSchemas';
import type { ActionFields } from './schemas';

export interface ActionFormValues extends ActionFields {
  /** The player who is credited with the action. Another than the game's own moves it. */
  playerId: string;
}

/** `minuteLimit` is that of the credited player's game. */
export function createActionFormSchema(
  minuteLimit: number,
  isMinuteOptional: boolean,
): z.ZodType<ActionFormValues, ActionFormValues> {
  const minuteSchema = createIntegerSchema(0, minuteLimit);
  return z.object({
    playerId: idSchema,
    type: z.enum(ACTION_TYPES, 'required'),
    minute: isMinuteOptional ? minuteSchema.nullable() : minuteSchema,
  });
}
