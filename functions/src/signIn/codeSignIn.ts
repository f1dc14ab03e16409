import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import { CallError } from '../../../domain/errorReasons';
import { requestSignInCodeSchema, verifySignInCodeSchema, type SignInReply } from '../../../domain/account/signIn';
import type { Mailer } from '../mail/mailer';
import { createSignInCodeMail } from '../mail/signInCodeMail';
import { createSignInToken } from './authUsers';
import { consumeCode, issueCode, revokeCode } from './codeStore';
import type { SignInLimits } from './limits';
import { parseSignInRequest } from './parseSignInRequest';

/** The fields of an SMTP error that are safe to log. Its message can quote the address or the mail itself. */
const loggableMailErrorSchema = z
  .object({ code: z.string().optional(), responseCode: z.number().optional() })
  .catch({});

/** Never reads Auth or an account, so neither the reply nor its timing shows whether one exists. */
export async function requestSignInCode(
  data: unknown,
  mailer: Mailer,
  limits: SignInLimits,
  now: number,
): Promise<object> {
  const { email, language } = parseSignInRequest(requestSignInCodeSchema, data);
  const code = await issueCode(email, limits, now);
  try {
    await mailer.sendMail(createSignInCodeMail(email, code, language));
  } catch (error) {
    logger.error('Sending a sign-in code failed', loggableMailErrorSchema.parse(error));
    await revokeCode(email, code, now);
    throw new CallError('mailFailed', 'The SMTP server did not accept the message');
  }
  return {};
}

export async function verifySignInCode(data: unknown, limits: SignInLimits, now: number): Promise<SignInReply> {
  const { email, code } = parseSignInRequest(verifySignInCodeSchema, data);
  await consumeCode(email, code, limits, now);
  return { token: await createSignInToken(email) };
}
