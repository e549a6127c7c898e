import { generateKeyPairSync } from 'node:crypto';
import { SignJWT } from 'jose';
import { createAppStoreVerifier } from '../createAppStoreVerifier';
import { createGooglePlayVerifier } from '../createGooglePlayVerifier';

export const UID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
export const EXPIRES_AT = Date.parse('2026-09-01T00:00:00.123Z');
export const APP_STORE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const PLAY_LINE_ITEM = {
  productId: 'midpath.month',
  expiryTime: '2026-09-01T00:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

export function connectToAppStore(...servers) {
  return createAppStoreVerifier(() => ({
    baseUrls: servers.map(({ baseUrl }) => baseUrl),
    bundleId: 'test.midpath',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: APP_STORE_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }));
}

export function connectToGooglePlay({ baseUrl }) {
  return createGooglePlayVerifier({
    baseUrl,
    getPackageName: () => 'test.midpath',
    getAuthHeaders: async () => new Headers({ authorization: 'Bearer access-token' }),
  });
}

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(APP_STORE_KEYS.privateKey);
}

export async function buildAppStoreResponse({ status = 1, transaction, renewal } = {}) {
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

export function buildPlayResponse(overrides) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: UID },
    lineItems: [PLAY_LINE_ITEM],
    ...overrides,
  };
  return { body };
}
