import type { Mailer } from './mailer';

/** Shorter than the app's 15 s call timeout, so that a stalled server is reported as `mailFailed`. */
const SMTP_TIMEOUT_MS = 8_000;

interface SmtpSettings {
  readonly host: string;
  readonly port: number;
  readonly from: string;
  readonly requireTLS: boolean;
  readonly auth?: { readonly user: string; readonly pass: string };
}

/** `getSettings` runs at each send, because params and secrets have no value at import time. */
export function createSmtpMailer(getSettings: () => SmtpSettings, secrets: Mailer['secrets'] = []): Mailer {
  return {
    secrets,
    async sendMail(message) {
      // Loaded on demand: every function shares one bundle, and only one of them sends mail.
      const { createTransport } = await import('nodemailer');
      const { from, ...connection } = getSettings();
      const transport = createTransport({
        ...connection,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from });
    },
  };
}
