import { z } from 'zod';
import type { Ports } from '../ports';
import { getLocalUrl } from '../runner/settings';
import { waitUntil } from './waitUntil';

const summarySchema = z.object({
  id: z.string(),
  subject: z.string(),
  read: z.boolean(),
  time: z.coerce.date(),
  to: z.array(z.object({ address: z.string() })),
});
const messageSchema = summarySchema.extend({ text: z.string(), html: z.string().optional() });

type MessageSummary = z.infer<typeof summarySchema>;
export type Message = z.infer<typeof messageSchema>;

async function requestInbox(ports: Ports, resource: string, method = 'GET'): Promise<unknown> {
  const response = await fetch(`${getLocalUrl(ports.inbox)}/api/email/${resource}`, { method });
  if (!response.ok) throw new Error(`maildev answered ${method} ${resource} with status=${response.status}.`);
  return response.json();
}

/** The latest page of messages sent to `email`, newest first. */
async function listMessages(ports: Ports, email: string): Promise<MessageSummary[]> {
  const recipient = email.trim().toLowerCase();
  const page = await requestInbox(ports, `summary?search=${encodeURIComponent(recipient)}`);
  const { items } = z.object({ items: z.array(summarySchema) }).parse(page);
  // maildev's search also matches substrings and bodies.
  const messages = items.filter(({ to }) => to.some(({ address }) => address.toLowerCase() === recipient));
  // `time` has whole seconds, and maildev lists ties oldest first. Reversing before a stable sort corrects that.
  return messages.reverse().sort((first, second) => second.time.getTime() - first.time.getTime());
}

/** Waits until the newest message to `email` is unread, then marks it read, so that no message is returned twice. */
export async function readNewMessage(ports: Ports, email: string): Promise<Message> {
  const id = await waitUntil(
    async () => {
      const [newest] = await listMessages(ports, email);
      return newest?.read === false && newest.id;
    },
    { description: `a new message to ${email}` },
  );
  return messageSchema.parse(await requestInbox(ports, id));
}

export async function readSignInCode(ports: Ports, email: string): Promise<string> {
  const { text } = await readNewMessage(ports, email);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error(`The newest message to ${email} holds no six-digit code: ${text}`);
  return code;
}

export async function clearInbox(ports: Ports): Promise<void> {
  await requestInbox(ports, 'all', 'DELETE');
}
