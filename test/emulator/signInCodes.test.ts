import * as logger from 'firebase-functions/logger';
import { getCallErrorReason } from '../../domain/errorReasons';
import { HOUR_MS, MINUTE_MS } from '../../domain/utils/time';
import { DEFAULT_SIGN_IN_LIMITS, deleteSignInData } from '../../functions/src/signIn';
import { requestSignInCode, verifySignInCode } from '../../functions/src/signIn/codeSignIn';
import { hashEmail } from '../../functions/src/signIn/hashEmail';
import { createUniqueEmail } from '../support/emulator/accounts';
import { adminAuth, adminFirestore } from '../support/emulator/admin';

jest.mock('firebase-functions/logger');

// These tests run the handlers in this process, with the production limits and a controlled clock.
const LIMITS = { ...DEFAULT_SIGN_IN_LIMITS, totalRequestsPerHour: Infinity };

const mailer = { sendMail: jest.fn() };
let email, now;

beforeEach(() => {
  jest.resetAllMocks();
  email = createUniqueEmail();
  now = Date.now();
});

async function requestCode(address = email, limits = LIMITS) {
  await requestSignInCode({ email: address }, mailer, limits, now);
  return getLastMailedCode();
}

function getLastMailedCode() {
  return mailer.sendMail.mock.lastCall[0].text.match(/\d{6}/)[0];
}

function getOutcome(call) {
  return call.then(() => 'accepted', getCallErrorReason);
}

function submitCode(code, address = email) {
  return getOutcome(verifySignInCode({ email: address, code }, LIMITS, now));
}

function getWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

async function submitWrongCodes(code, count) {
  for (let index = 0; index < count; index++) expect(await submitCode(getWrongCode(code))).toBe('invalidCode');
}

function getCodeReference() {
  return adminFirestore.doc(`signInCodes/${hashEmail(email)}`);
}

describe('a code', () => {
  test('creates a verified user, whatever the case and spacing typed', async () => {
    const code = await requestCode(` ${email.toUpperCase()} `);
    expect(await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe('accepted');
    expect(await adminAuth.getUserByEmail(email)).toMatchObject({ email, emailVerified: true });
  });

  test('is stored with neither its digits nor its address', async () => {
    const code = await requestCode();
    const storedJson = JSON.stringify((await getCodeReference().get()).data());
    expect(storedJson).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(storedJson).not.toContain(email);
  });

  test('works once, even when submitted twice at the same time', async () => {
    const code = await requestCode();
    const outcomes = await Promise.all([submitCode(code), submitCode(code)]);
    expect(outcomes.sort()).toEqual(['accepted', 'invalidCode']);
  });

  test.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'invalidCode'],
  ])('submitted after %i ms is %s', async (ageMs, expected) => {
    const code = await requestCode();
    now += ageMs;
    expect(await submitCode(code)).toBe(expected);
  });

  test('is replaced by a newer one', async () => {
    const oldCode = await requestCode();
    now += MINUTE_MS;
    const newCode = await requestCode();
    expect([await submitCode(oldCode), await submitCode(newCode)]).toEqual(['invalidCode', 'accepted']);
  });

  test('does not work for another address', async () => {
    const otherEmail = createUniqueEmail();
    await requestCode(otherEmail);
    expect(await submitCode(await requestCode(), otherEmail)).toBe('invalidCode');
  });

  test('stored in format version 1 is still accepted', async () => {
    now = 1_790_000_000_000;
    await getCodeReference().set({
      formatVersion: 1,
      code: {
        salt: '00112233445566778899aabbccddeeff',
        hash: 'dd277bf947f41cd888f5cc57d1a05357303c0c7188aee5289002f3c95d799851',
        expiresAt: 1_790_000_600_000,
        failedAttemptCount: 0,
      },
      lastRequestedAt: 1_790_000_000_000,
      windowStartedAt: 1_790_000_000_000,
      requestCount: 1,
      failedAttemptCount: 0,
    });
    expect(await submitCode('042042')).toBe('accepted');
  });
});

describe('guesses', () => {
  test.each([
    [4, 'accepted'],
    [5, 'tooManyAttempts'],
  ])('after %i wrong ones the right code is %s', async (wrongCount, expected) => {
    const code = await requestCode();
    await submitWrongCodes(code, wrongCount);
    expect(await submitCode(code)).toBe(expected);
  });

  test('twenty in parallel get five attempts in total', async () => {
    const code = await requestCode();
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, index) => submitCode(getWrongCode(code, index + 1))),
    );
    expect(outcomes.sort()).toEqual([...Array(5).fill('invalidCode'), ...Array(15).fill('tooManyAttempts')]);
    expect(await submitCode(code)).toBe('tooManyAttempts');
  });

  async function exhaustDailyBudget() {
    let code;
    for (const wrongCount of [4, 4, 4, 3]) {
      now += MINUTE_MS;
      code = await requestCode();
      await submitWrongCodes(code, wrongCount);
    }
    return code;
  }

  test('a new code does not reset the daily budget', async () => {
    const code = await exhaustDailyBudget();
    now += MINUTE_MS;
    expect([await submitCode(code), await getOutcome(requestCode())]).toEqual(['tooManyAttempts', 'tooManyAttempts']);
  });

  test('the daily budget is restored after 24 hours', async () => {
    await exhaustDailyBudget();
    now += 24 * HOUR_MS;
    expect(await submitCode(await requestCode())).toBe('accepted');
  });
});

describe('requests', () => {
  test('get the same reply whether or not the account exists', async () => {
    await submitCode(await requestCode());
    for (const address of [email, createUniqueEmail()]) {
      expect(await requestSignInCode({ email: address }, mailer, LIMITS, now + MINUTE_MS)).toEqual({});
    }
  });

  test('within the minimum interval are refused and leave the first code valid', async () => {
    const code = await requestCode();
    now += LIMITS.requestIntervalMs - 1;
    expect(await getOutcome(requestCode())).toBe('rateLimited');
    expect(await submitCode(code)).toBe('accepted');
  });

  test('in parallel for one address send one mail', async () => {
    const outcomes = await Promise.all(Array.from({ length: 5 }, () => getOutcome(requestCode())));
    expect(outcomes.sort()).toEqual(['accepted', ...Array(4).fill('rateLimited')]);
    expect(mailer.sendMail).toHaveBeenCalledTimes(1);
  });

  test('are limited per address per day', async () => {
    for (let index = 0; index < LIMITS.requestsPerAddressPerDay; index++, now += MINUTE_MS) await requestCode();
    expect(await getOutcome(requestCode())).toBe('tooManyAttempts');
  });

  test('are limited over all addresses per hour', async () => {
    now = 1000 * HOUR_MS;
    await Promise.all([1000, 1001].map((hour) => adminFirestore.doc(`signInQuotas/code-${hour}`).delete()));
    const requestForNewAddress = () =>
      getOutcome(requestCode(createUniqueEmail(), { ...LIMITS, totalRequestsPerHour: 1 }));
    expect([await requestForNewAddress(), await requestForNewAddress()]).toEqual(['accepted', 'rateLimited']);
    now += HOUR_MS;
    expect(await requestForNewAddress()).toBe('accepted');
  });
});

describe('a mail failure', () => {
  beforeEach(() => {
    mailer.sendMail.mockImplementationOnce(async ({ to, subject }) => {
      throw Object.assign(new Error(`554 Rejected "${subject}" for ${to}`), { code: 'EMESSAGE', responseCode: 554 });
    });
  });

  test('is reported and can be retried at once', async () => {
    expect(await getOutcome(requestCode())).toBe('mailFailed');
    expect(await submitCode(await requestCode())).toBe('accepted');
  });

  test('revokes the code that was not sent', async () => {
    await getOutcome(requestCode());
    expect(await submitCode(getLastMailedCode())).toBe('invalidCode');
  });

  test('is logged without the code or the address', async () => {
    await getOutcome(requestCode());
    expect(jest.mocked(logger.error).mock.calls).toEqual([
      ['Sending a sign-in code failed', { code: 'EMESSAGE', responseCode: 554 }],
    ]);
  });
});

test('deleteSignInData removes what is stored for the address', async () => {
  await requestCode();
  await deleteSignInData(email);
  expect((await getCodeReference().get()).exists).toBe(false);
});
