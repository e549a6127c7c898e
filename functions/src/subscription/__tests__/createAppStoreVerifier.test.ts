import { jwtVerify } from 'jose';
import {
  APP_STORE_KEYS,
  buildAppStoreResponse,
  connectToAppStore,
  EXPIRES_AT,
  UID,
} from './storeFixtures';
import { startStoreServer } from './storeServer';

const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };

async function fetchPurchase(response) {
  return connectToAppStore(await startStoreServer(await response)).fetchPurchase('1001');
}

it('reads an active subscription', async () => {
  expect(await fetchPurchase(buildAppStoreResponse())).toEqual({
    purchaseId: '1000',
    accountId: UID,
    plan: 'sixMonth',
    active: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
  });
});

it('authenticates with an ES256 token for the app', async () => {
  const server = await startStoreServer(NOT_FOUND_RESPONSE);

  await connectToAppStore(server).fetchPurchase('1001');

  const token = server.requests[0].headers.authorization.replace('Bearer ', '');
  expect(
    await jwtVerify(token, APP_STORE_KEYS.publicKey, { requiredClaims: ['iat', 'exp'] }),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id', typ: 'JWT' },
    payload: { iss: 'issuer-id', aud: 'appstoreconnect-v1', bid: 'test.midpath' },
  });
});

it('keeps the transaction id within one path segment', async () => {
  const server = await startStoreServer(NOT_FOUND_RESPONSE);

  await connectToAppStore(server).fetchPurchase('1/2?3');

  expect(server.requests[0].url).toBe('/inApps/v1/subscriptions/1%2F2%3F3');
});

it.each([
  ['expired', { status: 2 }, { active: false }],
  ['in billing retry', { status: 3 }, { active: false }],
  [
    'in its grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: EXPIRES_AT + 1 } },
    { active: true, expiresAt: EXPIRES_AT + 1 },
  ],
  [
    'refunded',
    { status: 5, transaction: { revocationDate: EXPIRES_AT - 1 } },
    { active: false, expiresAt: EXPIRES_AT - 1 },
  ],
  ['cancelled', { renewal: { autoRenewStatus: 0 } }, { active: true, willRenew: false }],
])('reads a subscription that is %s', async (_name, overrides, expected) => {
  expect(await fetchPurchase(buildAppStoreResponse(overrides))).toMatchObject(expected);
});

it.each([
  ['does not have the transaction', NOT_FOUND_RESPONSE],
  ['answers 401 before the first release', { status: 401 }],
])('asks the sandbox when production %s', async (_description, response) => {
  const production = await startStoreServer(response);
  const sandbox = await startStoreServer(await buildAppStoreResponse());

  const purchase = await connectToAppStore(production, sandbox).fetchPurchase('1001');

  expect(purchase).toMatchObject({ active: true });
});

it.each([
  { status: 401 },
  { status: 404, body: { errorCode: 4040002 } },
  { status: 404, body: { errorCode: 4040004 } },
  { status: 404, body: { errorCode: 4040006 } },
])(
  'rejects when production answers %j and the sandbox has no such transaction',
  async (response) => {
    const verifier = connectToAppStore(
      await startStoreServer(response),
      await startStoreServer(NOT_FOUND_RESPONSE),
    );

    await expect(verifier.fetchPurchase('1001')).rejects.toThrow(`status=${response.status}`);
  },
);

it('finds no purchase for an unknown transaction', async () => {
  expect(await fetchPurchase(NOT_FOUND_RESPONSE)).toBeNull();
});

it('finds no purchase for another product', async () => {
  const response = buildAppStoreResponse({ transaction: { productId: 'other' } });

  expect(await fetchPurchase(response)).toBeNull();
});

it.each([401, 429, 500])('rejects on status %i', async (status) => {
  await expect(fetchPurchase({ status })).rejects.toThrow(`status=${status}`);
});

it('rejects a response of another shape', async () => {
  await expect(fetchPurchase({ body: {} })).rejects.toThrow('data is a required field');
});

it('rejects when the store never responds', async () => {
  await expect(fetchPurchase(undefined)).rejects.toMatchObject({ name: 'TimeoutError' });
});
