import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { createAppStoreVerifier } from '../createAppStoreVerifier';
import { startStoreServer } from './storeServer';

const UID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const EXPIRES_AT = Date.parse('2026-09-01T00:00:00Z');
const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function createVerifier(...servers) {
  return createAppStoreVerifier(() => ({
    baseUrls: servers.map(({ baseUrl }) => baseUrl),
    bundleId: 'test.midpath',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }));
}

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

async function buildStatusResponse({ status = 1, transaction, renewal } = {}) {
  const lastTransaction = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: await signPayload({
      productId: 'midpath.six_month',
      appAccountToken: UID.toUpperCase(),
      expiresDate: EXPIRES_AT,
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  return { body: { data: [{ lastTransactions: [lastTransaction] }] } };
}

async function fetchPurchase(response) {
  return createVerifier(await startStoreServer(await response)).fetchPurchase('1001');
}

it('reads an active subscription', async () => {
  expect(await fetchPurchase(buildStatusResponse())).toEqual({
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

  await createVerifier(server).fetchPurchase('1001');

  const token = server.requests[0].headers.authorization.replace('Bearer ', '');
  expect(await jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id', typ: 'JWT' },
    payload: { iss: 'issuer-id', aud: 'appstoreconnect-v1', bid: 'test.midpath' },
  });
});

it('keeps the transaction id within one path segment', async () => {
  const server = await startStoreServer(NOT_FOUND_RESPONSE);

  await createVerifier(server).fetchPurchase('1/2?3');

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
  expect(await fetchPurchase(buildStatusResponse(overrides))).toMatchObject(expected);
});

it('asks the sandbox when production does not have the transaction', async () => {
  const production = await startStoreServer(NOT_FOUND_RESPONSE);
  const sandbox = await startStoreServer(await buildStatusResponse());

  const purchase = await createVerifier(production, sandbox).fetchPurchase('1001');

  expect(purchase).toMatchObject({ active: true });
});

it('finds no purchase for an unknown transaction', async () => {
  expect(await fetchPurchase(NOT_FOUND_RESPONSE)).toBeNull();
});

it('finds no purchase for another product', async () => {
  const response = buildStatusResponse({ transaction: { productId: 'other' } });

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
