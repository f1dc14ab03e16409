import type { CallableOptions } from 'firebase-functions/https';

export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface Mailer {
  /** Secrets that a function must bind before it calls `sendMail`. */
  readonly secrets?: CallableOptions['secrets'];
  sendMail(message: MailMessage): Promise<void>;
}
