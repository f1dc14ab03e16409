import { z } from 'zod';
import { CallError, SERVER_ERROR_REASONS } from '../../domain/errorReasons';
import type { CallableName, CallFunction } from '../../src/services/callFunction';
import { PROJECT_ID, type Ports } from '../ports';
import { getLocalUrl } from '../runner/settings';

const REGION = 'us-central1';

const resultSchema = z.object({ result: z.unknown() });
const refusalSchema = z.object({
  error: z.object({ message: z.string(), details: z.object({ reason: z.enum(SERVER_ERROR_REASONS) }) }),
});

export function getCallableUrl(ports: Ports, name: CallableName): string {
  return `${getLocalUrl(ports.functions)}/${PROJECT_ID}/${REGION}/${name}`;
}

/** A `CallFunction` for Node, over the callable HTTP protocol. Without `idToken`, its calls are unauthenticated. */
export function createCallFunction(ports: Ports, idToken?: string): CallFunction {
  return async (name, request) => {
    const response = await fetch(getCallableUrl(ports, name), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
      body: JSON.stringify({ data: request }),
    }).catch(() => {
      throw new CallError('unreachable', `${name} got no response from the emulator on port ${ports.functions}.`);
    });
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return resultSchema.parse(body).result;

    const refusal = refusalSchema.safeParse(body).data?.error;
    if (refusal) throw new CallError(refusal.details.reason, refusal.message);
    throw new CallError('unreachable', `${name} failed with status=${response.status}, body=${JSON.stringify(body)}.`);
  };
}
