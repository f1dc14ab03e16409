import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { DEFAULT_SIGN_IN_LIMITS, type SignInLimits } from '../../functions/src/signIn';
import { getPorts } from '../ports';

export const localInboxMailer = createSmtpMailer(() => ({
  host: '127.0.0.1',
  port: getPorts(Number(process.env.BOOTNOTES_PORT_OFFSET ?? 0)).smtp,
  from: 'Bootnotes <hello@bootnotes.test>',
  requireTLS: false,
}));

/** Requests are effectively unlimited. The limits on guesses are the production ones. */
export const RELAXED_SIGN_IN_LIMITS: SignInLimits = {
  ...DEFAULT_SIGN_IN_LIMITS,
  requestIntervalMs: 0,
  requestsPerAddressPerDay: 10_000,
  totalRequestsPerHour: 1_000_000,
};
