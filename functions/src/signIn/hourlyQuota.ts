import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { CallError } from '../../../domain/errorReasons';
import { HOUR_MS } from '../../../domain/utils/time';

const FORMAT_VERSION = 1;

/**
 * Counts one request against the current hour's total. A transaction here would serialise every sign-in on one
 * document, so the limit can be exceeded by the number of requests in flight.
 */
export async function consumeHourlyQuota(kind: 'code' | 'link', limit: number, now: number): Promise<void> {
  const hourIndex = Math.floor(now / HOUR_MS);
  const reference = getFirestore().doc(`signInQuotas/${kind}-${hourIndex}`);
  const requestCount: number = (await reference.get()).get('requestCount') ?? 0;
  if (requestCount >= limit) {
    throw new CallError('rateLimited', `Sign-in requests reached totalRequestsPerHour=${limit}`);
  }
  await reference.set(
    {
      formatVersion: FORMAT_VERSION,
      requestCount: FieldValue.increment(1),
      deleteAt: Timestamp.fromMillis((hourIndex + 1) * HOUR_MS),
    },
    { merge: true },
  );
}
