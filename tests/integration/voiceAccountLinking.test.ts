import { DAY_MS, formatVoiceLinkCode, VOICE_LINK_CODE_LIFETIME_MS } from '@midpath/core';
import {
  createDevVoiceDependencies,
  DEV_ALEXA_REDIRECT_URI,
} from '@dev/voice/functionDependencies';
import { createIsolatedContext } from '@tests/support/serverContext';
import { serveHandler } from '@tests/support/serveHandler';
import { createVoiceAccount } from '@tests/support/voiceAccount';
import {
  handleAccountLinking,
  MAX_LINK_ATTEMPTS_PER_HOUR,
} from '../../functions/src/voice/alexa/handleAccountLinking';
import { createLinkCode } from '../../functions/src/voice/linkCodes';
import { findLinkedUid, revokeLinkTokens } from '../../functions/src/voice/linkTokens';

const PARAMETERS = {
  client_id: 'alexa',
  response_type: 'token',
  redirect_uri: DEV_ALEXA_REDIRECT_URI,
  state: 'a&b=<c>',
};

let now = Date.parse('2026-03-04T12:00Z');
let account;
let code;
const context = { ...createIsolatedContext(), ...createDevVoiceDependencies(), getNow: () => now };
const getUrl = serveHandler((request, response) =>
  handleAccountLinking(context, request, response),
);

function submitCode(typedCode, parameters = {}) {
  return fetch(`${getUrl()}?${new URLSearchParams({ ...PARAMETERS, ...parameters })}`, {
    method: 'POST',
    body: new URLSearchParams({ code: typedCode }),
    redirect: 'manual',
  });
}

beforeEach(async () => {
  // Each test starts outside the previous test's rate-limit window.
  now += DAY_MS;
  account = await createVoiceAccount(context, 'shortcut');
  ({ code } = await createLinkCode(context, account.uid));
});

it('shows a form for the code', async () => {
  const response = await fetch(`${getUrl()}?${new URLSearchParams(PARAMETERS)}`);

  expect(await response.text()).toContain('name="code"');
});

it('redirects to Alexa with the state and a link token', async () => {
  const [redirectUri, fragment] = (await submitCode(code)).headers.get('location').split('#');
  const values = Object.fromEntries(new URLSearchParams(fragment));

  expect(redirectUri).toBe(DEV_ALEXA_REDIRECT_URI);
  expect(values).toMatchObject({ state: PARAMETERS.state, token_type: 'Bearer' });
  expect(await findLinkedUid(context, values.access_token)).toBe(account.uid);
});

it('links Alexa with a code typed in lower case with spaces', async () => {
  await submitCode(` ${formatVoiceLinkCode(code).toLowerCase()} `);

  expect(await account.listRows('voiceLinks')).toMatchObject([
    { status: 'linked', assistants: ['alexa', 'shortcut'] },
  ]);
});

it.each([
  ['it is used', () => submitCode(code)],
  ['it expires', () => (now += VOICE_LINK_CODE_LIFETIME_MS)],
  ['a newer one is created', () => createLinkCode(context, account.uid)],
  ['unlinking', () => revokeLinkTokens(context, account.uid)],
])('refuses a code after %s', async (_description, changeState) => {
  await changeState();

  expect(await (await submitCode(code)).text()).toContain('That code didn’t work');
});

it('does not redirect to a URI that is not configured', async () => {
  const response = await submitCode(code, { redirect_uri: `${DEV_ALEXA_REDIRECT_URI}/other` });

  expect(response.status).toBe(400);
  expect(response.headers.get('location')).toBeNull();
});

it('refuses even the right code after too many wrong ones', async () => {
  for (let count = 0; count < MAX_LINK_ATTEMPTS_PER_HOUR; count += 1) await submitCode('WRONG');

  expect((await submitCode(code)).status).toBe(429);
});
