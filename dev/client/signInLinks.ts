import * as z from 'zod';
import { PROJECT_ID, type Ports } from '../ports';
import { getLocalUrl } from '../runner/settings';

const oobCodeSchema = z.object({ email: z.string(), requestType: z.string(), oobLink: z.string() });

type SignInLink = z.infer<typeof oobCodeSchema>;

/** The unused sign-in links, oldest first. The Auth emulator lists them instead of mailing them. */
export async function listSignInLinks(ports: Ports): Promise<SignInLink[]> {
  const response = await fetch(`${getLocalUrl(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = z.object({ oobCodes: z.array(oobCodeSchema) }).parse(await response.json());
  return oobCodes.filter(({ requestType }) => requestType === 'EMAIL_SIGNIN');
}

export async function readSignInLink(ports: Ports, email: string): Promise<string> {
  const link = (await listSignInLinks(ports)).findLast((candidate) => candidate.email === email);
  if (!link) throw new Error(`The Auth emulator holds no sign-in link for ${email}.`);
  return link.oobLink;
}
