import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import type { Mailer } from './mailer';
import { createSmtpMailer } from './smtpMailer';

/** Declares the deployment's SMTP params, which `firebase deploy` prompts for, and sends mail through that server. */
export function createConfiguredMailer(): Mailer {
  const host = defineString('SMTP_HOST', { description: 'Host name of the SMTP server that sends sign-in codes' });
  const port = defineInt('SMTP_PORT', { default: 587, description: '587 for STARTTLS, 465 for implicit TLS' });
  const user = defineString('SMTP_USER', { description: 'User name on the SMTP server' });
  const password = defineSecret('SMTP_PASSWORD');
  const from = defineString('MAIL_FROM', { description: 'Sender, such as Bootnotes <hello@example.com>' });

  return createSmtpMailer(
    () => ({
      host: host.value(),
      port: port.value(),
      from: from.value(),
      requireTLS: true,
      auth: { user: user.value(), pass: password.value() },
    }),
    [password],
  );
}
