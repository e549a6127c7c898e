import { createSignInContext } from '@tests/support/signInContext';
import { serveHandler } from '@tests/support/serveHandler';
import { createFunctions } from '../../functions/src/createFunctions';
import { MAX_BODY_BYTE_COUNT, MAX_BODY_DEPTH } from '../../functions/src/shared/limitRequestBody';

const context = createSignInContext();
const functions = createFunctions(context, {
  signIn: context,
  subscription: context,
  sharing: context,
  voice: context,
  reminders: context,
});
const ENDPOINT_NAMES = Object.keys(functions).filter((name) => {
  const { httpsTrigger, callableTrigger } = functions[name].__endpoint;
  return httpsTrigger ?? callableTrigger;
});
const getUrl = serveHandler((request, response) =>
  functions[request.path.slice(1)](request, response),
);

// The SDK logs each callable request that reaches it.
beforeAll(() => {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'debug').mockImplementation();
});

async function postData(name, dataJson) {
  const response = await fetch(`${getUrl()}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"data":${dataJson}}`,
  });
  return { status: response.status, text: await response.text() };
}

function buildNestedJson(depth) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

describe.each([
  [
    'past the size limit',
    `"${'a'.repeat(MAX_BODY_BYTE_COUNT)}"`,
    /larger than 65536 bytes|too long/,
  ],
  ['nested 30,000 deep', buildNestedJson(30_000), /nested more than 20 levels|too long/],
  ['with a constructor key', '{"constructor":1}', /reserved key constructor|too long/],
])('a body %s', (_description, dataJson, expectedMessage) => {
  it.each(ENDPOINT_NAMES)('gets 400 from %s', async (name) => {
    expect(await postData(name, dataJson)).toEqual({
      status: 400,
      text: expect.stringMatching(expectedMessage),
    });
  });
});

it.each([
  '{"__proto__":1}',
  '{"uid":{"toString":1}}',
  '{"@type":"a"}',
  '{"uid":"__a__"}',
  '{"uid":[]}',
  'null',
])('answers the request %s with 400', async (dataJson) => {
  expect((await postData('isAccountDeleted', dataJson)).status).toBe(400);
});

it('accepts a body at the depth limit', async () => {
  expect((await postData('getServerTime', buildNestedJson(MAX_BODY_DEPTH - 1))).status).toBe(200);
});
