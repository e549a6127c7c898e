import { HOUR_MS, MINUTE_MS } from '@midpath/core';
import { readAllDocuments } from '@tests/support/readAllDocuments';
import { createIsolatedContext } from '@tests/support/serverContext';
import { requestSignInCode } from '../requestSignInCode';
import { verifySignInCode } from '../verifySignInCode';

const EMAIL = 'person@example.test';

let context;
let now;

beforeEach(() => {
  now = Date.now();
  context = {
    ...createIsolatedContext(),
    getNow: () => now,
    getHmacKey: () => 'test-key',
    mailer: { sendMail: jest.fn() },
  };
});

async function requestCode(email = EMAIL) {
  await requestSignInCode(context, { email, ipAddress: '192.0.2.1' });
  return context.mailer.sendMail.mock.lastCall[0].text.match(/\d{8}/)[0];
}

function verifyCode(code, email = EMAIL) {
  return verifySignInCode(context, { email, code });
}

function getFailureReason(request) {
  return request.then(
    () => 'none',
    (error) => error.details.reason,
  );
}

async function submitWrongCodes(count) {
  for (let attempt = 0; attempt < count; attempt += 1) await getFailureReason(verifyCode('wrong'));
}

async function signInAndGetUid() {
  const { customToken } = await verifyCode(await requestCode());
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

it('gives an address the same account at each sign-in', async () => {
  const uid = await signInAndGetUid();
  now += MINUTE_MS;

  expect(await signInAndGetUid()).toBe(uid);
});

it('creates the user row at the first sign-in', async () => {
  const uid = await signInAndGetUid();

  expect((await context.database.doc(`users/${uid}`).get()).data()).toMatchObject({
    id: uid,
    authId: uid,
    onboardingDone: false,
  });
});

it('stores neither the address, the code nor the IP address', async () => {
  await signInAndGetUid();
  now += MINUTE_MS;
  const code = await requestCode();

  expect(JSON.stringify(await readAllDocuments(context.database))).not.toMatch(
    new RegExp(`${EMAIL}|"${code}"|192\\.0\\.2`),
  );
});

it('refuses a wrong code', async () => {
  await requestCode();

  expect(await getFailureReason(verifyCode('wrong'))).toBe('wrongCode');
});

it('refuses a code that was sent to another address', async () => {
  await requestCode();

  expect(await getFailureReason(verifyCode(await requestCode('other@example.test')))).toBe(
    'wrongCode',
  );
});

it('accepts a code once', async () => {
  const code = await requestCode();
  await verifyCode(code);

  expect(await getFailureReason(verifyCode(code))).toBe('expiredCode');
});

it('refuses a code after 10 minutes', async () => {
  const code = await requestCode();
  now += 10 * MINUTE_MS;

  expect(await getFailureReason(verifyCode(code))).toBe('expiredCode');
});

it('refuses the right code after 5 wrong ones', async () => {
  const code = await requestCode();
  await submitWrongCodes(5);

  expect(await getFailureReason(verifyCode(code))).toBe('tooManyAttempts');
});

it('refuses a new code after 20 attempts in a day', async () => {
  await submitWrongCodes(20);

  expect(await getFailureReason(verifyCode(await requestCode()))).toBe('rateLimited');
});

it.each([
  { maxCount: 1, period: 'minute', intervalMs: 1000 },
  { maxCount: 5, period: 'hour', intervalMs: MINUTE_MS },
  { maxCount: 10, period: 'day', intervalMs: HOUR_MS },
])('sends an address at most $maxCount codes per $period', async ({ maxCount, intervalMs }) => {
  for (let sendCount = 0; sendCount < maxCount; sendCount += 1) {
    await requestCode();
    now += intervalMs;
  }

  expect(await getFailureReason(requestCode())).toBe('rateLimited');
});

it('sends at most 60 codes an hour for one IP address', async () => {
  for (let sendCount = 0; sendCount < 60; sendCount += 1)
    await requestCode(`person${sendCount}@example.test`);

  expect(await getFailureReason(requestCode())).toBe('rateLimited');
});

it('reports how long a rate limit lasts', async () => {
  await requestCode();
  now += 15_000;

  await expect(requestCode()).rejects.toMatchObject({ details: { retryAfterMs: 45_000 } });
});

it('reports an SMTP failure', async () => {
  context.mailer.sendMail.mockRejectedValue(new Error('connection refused'));

  expect(await getFailureReason(requestCode())).toBe('mailFailed');
});
