import { MINUTE_MS } from '@midpath/core';
import { readAllDocuments } from '@tests/support/readAllDocuments';
import { createSignInContext } from '@tests/support/signInContext';
import { createSignInClient, EMAIL, getFailureReason } from './signInClient';

const OWNER_IP_ADDRESS = '192.0.2.1';
const OTHER_IP_ADDRESS = '198.51.100.1';

let context;
let owner;
let stranger;

beforeEach(() => {
  context = createSignInContext();
  owner = createSignInClient(context, OWNER_IP_ADDRESS);
  stranger = createSignInClient(context, OTHER_IP_ADDRESS);
});

function changeCode(request) {
  return { ...request, code: request.code.replace(/\d/, (digit) => (Number(digit) + 1) % 10) };
}

function removeChallengeId({ email, code }) {
  return { email, code };
}

async function submitWrongCodes(client, request, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await getFailureReason(client.verifyCode(changeCode(request)));
}

async function signInAndGetUid() {
  const { customToken } = await owner.verifyCode(await owner.requestCode());
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

it('gives an address the same account at each sign-in', async () => {
  const uid = await signInAndGetUid();
  context.now += MINUTE_MS;

  expect(await signInAndGetUid()).toBe(uid);
});

it('finds an account by the stored format of its identity', async () => {
  await context.database
    .doc('signInIdentities/4f6537462c8694813913fa00dbae23dab53ccc945fd75f9e070baffe0f159196')
    .set({ uid: 'existing' });

  expect(await signInAndGetUid()).toBe('existing');
});

it('creates the user row at the first sign-in', async () => {
  const uid = await signInAndGetUid();

  expect((await context.database.doc(`users/${uid}`).get()).data()).toMatchObject({
    id: uid,
    authId: uid,
    onboardingDone: false,
  });
});

it('stores no address, code, challenge id or IP address', async () => {
  await signInAndGetUid();
  context.now += MINUTE_MS;
  const { code, challengeId } = await owner.requestCode();

  expect(JSON.stringify(await readAllDocuments(context.database))).not.toMatch(
    new RegExp(`${EMAIL}|"${code}"|${challengeId}|192\\.0\\.2`),
  );
});

describe.each([
  ['with its challenge id', (request) => request],
  ['without a challenge id', removeChallengeId],
])('%s', (_description, prepareRequest) => {
  let request;

  beforeEach(async () => {
    request = prepareRequest(await owner.requestCode());
  });

  it('refuses a wrong code', async () => {
    expect(await getFailureReason(owner.verifyCode(changeCode(request)))).toBe('wrongCode');
  });

  it('refuses a code for another address', async () => {
    const otherRequest = { ...request, email: 'other@example.test' };

    expect(await getFailureReason(owner.verifyCode(otherRequest))).toBe('expiredCode');
  });

  it('accepts a code once', async () => {
    await owner.verifyCode(request);

    expect(await getFailureReason(owner.verifyCode(request))).toBe('expiredCode');
  });

  it('refuses a code after 10 minutes', async () => {
    context.now += 10 * MINUTE_MS;

    expect(await getFailureReason(owner.verifyCode(request))).toBe('expiredCode');
  });

  it('refuses the right code after 5 wrong ones', async () => {
    await submitWrongCodes(owner, request, 5);

    expect(await getFailureReason(owner.verifyCode(request))).toBe('tooManyAttempts');
  });

  it('accepts the code after the phone changes network', async () => {
    const movedOwner = createSignInClient(context, '2001:db8::1');

    expect(await getFailureReason(movedOwner.verifyCode(request))).toBe('none');
  });

  it('accepts the code after a stranger’s 25 wrong ones', async () => {
    await submitWrongCodes(stranger, removeChallengeId(request), 25);

    expect(await getFailureReason(owner.verifyCode(request))).toBe('none');
  });

  it('accepts the code after a stranger requests another', async () => {
    await stranger.requestCode();

    expect(await getFailureReason(owner.verifyCode(request))).toBe('none');
  });
});

it('keeps the requester’s attempts from a stranger on the same network', async () => {
  const request = await owner.requestCode();
  const neighbor = createSignInClient(context, OWNER_IP_ADDRESS);

  await submitWrongCodes(neighbor, removeChallengeId(request), 25);

  expect(await getFailureReason(owner.verifyCode(request))).toBe('none');
});

it('allows all other networks 5 attempts in total', async () => {
  const request = removeChallengeId(await owner.requestCode());
  await submitWrongCodes(stranger, request, 5);

  const secondStranger = createSignInClient(context, '2001:db8::1');

  expect(await getFailureReason(secondStranger.verifyCode(request))).toBe('expiredCode');
});

it('gives a stranger the same refusal whether or not a code is waiting', async () => {
  const reasonBefore = await getFailureReason(
    stranger.verifyCode({ email: EMAIL, code: '00000000' }),
  );
  const request = removeChallengeId(await owner.requestCode());

  expect(await getFailureReason(stranger.verifyCode(changeCode(request)))).toBe(reasonBefore);
});
