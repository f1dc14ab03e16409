import type * as z from 'zod';

import { CallError } from '../../../domain/errorReasons';

/** The error names the first invalid field and never repeats its value. */
export function parseSignInRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const field = result.error.issues[0]?.path[0];
  if (field === 'email') throw new CallError('invalidEmail', 'email must be a well-formed address');
  if (field === 'code') throw new CallError('invalidCode', 'code must be a string of six digits');
  throw new CallError('invalidRequest', `${String(field ?? 'data')} has the wrong type or length`);
}
