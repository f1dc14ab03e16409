import type { Mailer } from '../../functions/src/mail/mailer';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { DEFAULT_SIGN_IN_LIMITS, type SignInLimits } from '../../functions/src/signIn';
import { getPorts, LOOPBACK_HOST, type Ports } from '../ports';

export function createLocalInboxMailer({ smtp }: Ports): Mailer {
  return createSmtpMailer(() => ({
    host: LOOPBACK_HOST,
    port: smtp,
    from: 'Bootnotes <hello@bootnotes.test>',
    requireTLS: false,
  }));
}

export const localInboxMailer = createLocalInboxMailer(getPorts(Number(process.env.BOOTNOTES_PORT_OFFSET ?? 0)));

/** Requests are effectively unlimited. The limits on guesses are the production ones. */
export const RELAXED_SIGN_IN_LIMITS: SignInLimits = {
  ...DEFAULT_SIGN_IN_LIMITS,
  requestIntervalMs: 0,
  requestsPerAddressPerDay: 10_000,
  totalRequestsPerHour: 1_000_000,
};
