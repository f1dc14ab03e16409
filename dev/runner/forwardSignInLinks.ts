import { listSignInLinks } from '../client/signInLinks';
import { createLocalInboxMailer } from '../functions/localSignIn';
import type { Ports } from '../ports';
import type { Supervisor } from './Supervisor';

const POLL_INTERVAL_MS = 1000;

/** Hosted Firebase mails sign-in links itself, but the Auth emulator only lists them. This delivers them to the inbox. */
export function forwardSignInLinks(supervisor: Supervisor, ports: Ports): void {
  const mailer = createLocalInboxMailer(ports);
  const forwardedLinks = new Set<string>();

  async function forwardNewLinks(): Promise<void> {
    for (const { email, oobLink } of await listSignInLinks(ports)) {
      if (forwardedLinks.has(oobLink)) continue;
      forwardedLinks.add(oobLink);
      const subject = 'Sign in to Bootnotes';
      await mailer.sendMail({
        to: email,
        subject,
        text: oobLink,
        html: `<a href="${oobLink}" target="_blank">${subject}</a>`,
      });
    }
  }

  // The supervisor reports an emulator or inbox that has exited, so a failed poll needs no message of its own.
  const timer = setInterval(() => forwardNewLinks().catch(() => undefined), POLL_INTERVAL_MS);
  supervisor.addCleanup(() => clearInterval(timer));
}
