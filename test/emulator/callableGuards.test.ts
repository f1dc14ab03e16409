import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { getCallableUrl } from '../../dev/client/callables';
import { readSignInCode } from '../../dev/client/inbox';
import { callAuthApi } from '../../dev/client/signIn';
import { waitUntil } from '../../dev/client/waitUntil';
import { getRunDirectory } from '../../dev/runner/backend';
import { MAX_OPERATIONS_PER_PUSH } from '../../domain/limits';
import { CREATE_SCHEMAS } from '../../domain/sync/payloadSchemas';
import { MAX_AUTHENTICATED_REQUEST_BYTES } from '../../functions/src/callable';
import * as productionEntry from '../../functions/src/index';
import { createSignedInClient, createUniqueEmail } from '../support/emulator/accounts';
import { adminAuth } from '../support/emulator/admin';
import { ports } from '../support/environment';
import {
  CHILD_NAME,
  createRawOperation,
  createValidOperations,
  pushRawOperations,
  VALID_PAYLOADS,
} from '../support/emulator/rawOperations';

// Read from the entry, so that a new callable is covered unless it is declared public here.
const ALL_CALLABLES = Object.keys(productionEntry).filter((name) => productionEntry[name].__endpoint.callableTrigger);
const PUBLIC_CALLABLES = ['requestSignInCode', 'verifySignInCode', 'prepareSignInLink', 'getUserStatus'];
const PROTECTED_CALLABLES = ALL_CALLABLES.filter((name) => !PUBLIC_CALLABLES.includes(name));

const SEED = 20270109;
const REQUEST_FIELDS = [
  'email',
  'code',
  'language',
  'uid',
  'protocol',
  'cursor',
  'ops',
  'mediaId',
  'stored',
  'receipt',
];

const fieldValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom<unknown>(
    0,
    1,
    -1,
    0.5,
    1e308,
    '',
    '__proto__',
    'constructor',
    'a/b',
    '\ud800',
    '\0',
    'x'.repeat(2001),
    [[1]],
    { toString: 1 },
  ),
);

async function postBody(name, body, idToken?) {
  const response = await fetch(getCallableUrl(ports, name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body,
  });
  return { httpStatus: response.status, ...(await response.json()) };
}

let client;

beforeEach(async () => {
  client = await createSignedInClient();
});

test.each(PROTECTED_CALLABLES)('%s refuses a call with no sign-in', async (name) => {
  for (const idToken of [undefined, 'not-a-token']) {
    expect(await postBody(name, '{"data":{}}', idToken)).toMatchObject({ error: { status: 'UNAUTHENTICATED' } });
  }
});

test.each(PROTECTED_CALLABLES)('%s refuses a password session with a verified address', async (name) => {
  const credentials = { email: createUniqueEmail(), password: 'pre-registered-password' };
  await adminAuth.createUser({ ...credentials, emailVerified: true });
  const session = await callAuthApi(ports, 'signInWithPassword', credentials);
  const reply = await postBody(name, '{"data":{}}', session!['idToken']);
  expect(reply).toMatchObject({ error: { details: { reason: 'unauthenticated' } } });
});

describe.each(ALL_CALLABLES)('%s', (name) => {
  test('refuses an oversized request', async () => {
    const request = { padding: 'x'.repeat(MAX_AUTHENTICATED_REQUEST_BYTES) };
    await expect(client.callFunction(name, request)).rejects.toMatchObject({ reason: 'requestTooLarge' });
  });

  test('refuses a body that the callable protocol cannot decode', async () => {
    for (const data of ['{"ops":[{"@type":"unknown"}]}', '['.repeat(20_000) + ']'.repeat(20_000)]) {
      expect(await postBody(name, `{"data":${data}}`, client.idToken)).toMatchObject({
        error: { status: 'INVALID_ARGUMENT' },
      });
    }
  });

  test('answers any request with a result or a reason, never an internal error', async () => {
    const fields = Object.fromEntries(REQUEST_FIELDS.map((field) => [field, fieldValueArbitrary]));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fieldValueArbitrary, fc.record(fields, { requiredKeys: [] })), async (data) => {
        const { httpStatus, error } = await postBody(name, JSON.stringify({ data }), client.idToken);
        expect(httpStatus).toBeLessThan(500);
        if (error) expect(error).toHaveProperty('details.reason');
      }),
      { seed: SEED, numRuns: 30 },
    );
  });
});

test('sync refuses more operations than its limit', async () => {
  const operations = Array.from({ length: MAX_OPERATIONS_PER_PUSH + 1 }, () =>
    createRawOperation('player', 'create', VALID_PAYLOADS.player),
  );
  await expect(pushRawOperations(client, operations)).rejects.toMatchObject({ reason: 'requestTooLarge' });
});

test('sync gives every operation a result of its own, whichever payload field is corrupt', async () => {
  await pushRawOperations(client, createValidOperations());
  const operationArbitrary = fc.constantFrom(...Object.keys(VALID_PAYLOADS)).chain((entity) =>
    fc
      .record({
        op: fc.constantFrom('create', 'update'),
        newId: fc.uuid(),
        field: fc.constantFrom('id', 'updatedAt', ...Object.keys(CREATE_SCHEMAS[entity].shape)),
        value: fieldValueArbitrary,
      })
      .map(({ op, newId, field, value }) =>
        createRawOperation(entity, op, {
          ...VALID_PAYLOADS[entity],
          ...(op === 'create' && { id: newId }),
          [field]: value,
        }),
      ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 20, maxLength: 30 }), async (operations) => {
      const { results } = await pushRawOperations(client, operations);
      expect(results.map(({ id }) => id).sort()).toEqual(operations.map(({ id }) => id).sort());
    }),
    { seed: SEED, numRuns: 20 },
  );
});

test('the server’s log holds no code, token, address or child’s name', async () => {
  const readLog = () => readFileSync(path.join(getRunDirectory(ports), 'emulators.log'), 'utf8');
  const logOffset = readLog().length;
  await client.callFunction('requestSignInCode', { email: client.email });
  const code = await readSignInCode(ports, client.email);
  const { token } = await client.callFunction('verifySignInCode', { email: client.email, code });
  await pushRawOperations(client, [
    ...createValidOperations(),
    ...createValidOperations('update', { shirtNumber: CHILD_NAME }),
  ]);
  await postBody('sync', JSON.stringify({ data: { cursor: CHILD_NAME } }), client.idToken);
  await postBody('sync', JSON.stringify({ data: { '@type': CHILD_NAME } }), client.idToken);

  await waitUntil(async () => readLog().slice(logOffset).split('Finished "us-central1-sync"').length > 3, {
    description: 'three sync calls in the log',
  });
  const log = readLog().slice(logOffset);
  // A duration's decimals can equal the code by chance.
  expect(log).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b`));
  for (const privateValue of [token, client.idToken, client.email, CHILD_NAME]) expect(log).not.toContain(privateValue);
});
