import * as z from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_EMAIL_LENGTH = 254;

/** Zero-width and direction marks, which mail and contacts apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CODE_SEPARATORS = /[\s\u2010-\u2015-]/g;

function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function normalizeCode(text: string): string {
  return normalizePastedText(text).replace(CODE_SEPARATORS, '');
}

// Each message is a key under `errors` in the app's `auth` locale file.
export const emailSchema = z
  .string()
  .overwrite(normalizePastedText)
  .toLowerCase()
  .min(1, 'emailRequired')
  .max(MAX_EMAIL_LENGTH, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'codeFormat');

export const emailRequestSchema = z.object({ email: emailSchema });

export const requestSignInCodeSchema = emailRequestSchema.extend({
  /** A BCP 47 tag. Callables encode `undefined` as `null`. */
  language: z.string().max(35).nullish(),
});

export const verifySignInCodeSchema = emailRequestSchema.extend({ code: codeSchema });

export const signInReplySchema = z.object({ token: z.string().min(1) });

export const userStatusRequestSchema = z.object({ uid: z.string().regex(/^[\w-]{1,128}$/) });

export const userStatusReplySchema = z.object({ isDeleted: z.boolean() });

export type SignInReply = z.infer<typeof signInReplySchema>;
export type UserStatusReply = z.infer<typeof userStatusReplySchema>;
