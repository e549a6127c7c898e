import { HOUR_MS, MINUTE_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createSignInContext, getLastMailedCode } from '@tests/support/signInContext';
import { createSignInClient, EMAIL, getFailureReason } from './signInClient';

let context;
let owner;

beforeEach(() => {
  jest.spyOn(logger, 'error').mockImplementation();
  context = createSignInContext();
  owner = createSignInClient(context, '192.0.2.1');
});

/** `buildRequest` returns the IP address and the email of each request. */
async function countSentMail(requestCount, buildRequest, intervalMs = 0) {
  for (let index = 1; index <= requestCount; index += 1) {
    const [ipAddress, email] = buildRequest(index);
    await getFailureReason(createSignInClient(context, ipAddress).requestCode(email));
    context.now += intervalMs;
  }
  return context.mailer.sendMail.mock.calls.length;
}

function buildTaggedRequest(index) {
  return [`2001:db8::${index}`, `person+${index}@example.test`];
}

it.each([
  { maxCount: 1, period: 'minute', intervalMs: 1000 },
  { maxCount: 5, period: 'hour', intervalMs: MINUTE_MS },
  { maxCount: 10, period: 'day', intervalMs: HOUR_MS },
])(
  'sends a mailbox $maxCount codes per $period from one /64, whatever the +tag',
  async ({ maxCount, intervalMs }) => {
    expect(await countSentMail(maxCount + 2, buildTaggedRequest, intervalMs)).toBe(maxCount);
  },
);

it.each([
  ['one mailbox from one /48', 10, (index) => [`2001:db8:0:${index}::1`, EMAIL]],
  ['one mailbox from anywhere', 30, (index) => [`198.51.100.${index}`, EMAIL]],
  ['any mailboxes from one /64', 60, (index) => [`2001:db8::${index}`, `${index}@example.test`]],
])('limits the mail to %s to %i an hour', async (_scope, maxCount, buildRequest) => {
  expect(await countSentMail(maxCount + 2, buildRequest)).toBe(maxCount);
});

it('limits the whole service to 3,000 codes an hour', async () => {
  const eventTimes = Array(2999).fill(context.now);
  await context.database.doc('rateLimits/codeMail_service').set({ eventTimes });

  expect(await countSentMail(2, (index) => [`198.51.100.${index}`, `${index}@example.test`])).toBe(
    1,
  );
});

it('counts Gmail addresses that differ by dots as one mailbox', async () => {
  await owner.requestCode('midpath.test.only@gmail.com');

  expect(await getFailureReason(owner.requestCode('midpathtestonly@gmail.com'))).toBe(
    'rateLimited',
  );
});

it('counts an IPv4-mapped address as its IPv4 address', async () => {
  await createSignInClient(context, '::ffff:192.0.2.1').requestCode();

  expect(await getFailureReason(owner.requestCode())).toBe('rateLimited');
});

it('sends the owner a code after 40 requests from a stranger’s network', async () => {
  await countSentMail(40, (index) => [`2001:db8:0:${index}::1`, EMAIL]);

  expect(await getFailureReason(owner.requestCode())).toBe('none');
});

it('reports how long a rate limit lasts', async () => {
  await owner.requestCode();
  context.now += 15_000;

  await expect(owner.requestCode()).rejects.toMatchObject({ details: { retryAfterMs: 45_000 } });
});

describe('when SMTP fails', () => {
  beforeEach(() => context.mailer.sendMail.mockRejectedValue(new Error('connection refused')));

  it('reports the failure', async () => {
    expect(await getFailureReason(owner.requestCode())).toBe('mailFailed');
  });

  it('sends a code straight after 10 failures', async () => {
    await countSentMail(10, () => ['192.0.2.1', EMAIL]);
    context.mailer.sendMail.mockResolvedValue();

    expect(await getFailureReason(owner.requestCode())).toBe('none');
  });

  it('leaves no code to guess', async () => {
    await getFailureReason(owner.requestCode());
    const request = { email: EMAIL, code: getLastMailedCode(context) };

    expect(await getFailureReason(owner.verifyCode(request))).toBe('expiredCode');
  });
});
