import { createHash } from 'node:crypto';

/** A fixed-length, path-safe key for a normalised address. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex').slice(0, 32);
}
