import { findPlanByProductId } from '@midpath/core';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { array, number, object, string, type InferType } from 'yup';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type StorePurchase } from './PurchaseVerifier';

interface AppStoreSettings {
  /** Tried in order until one has the transaction. */
  baseUrls: string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, in PKCS #8 PEM. */
  privateKey: string;
}

const STATUS_ACTIVE = 1;
const STATUS_BILLING_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
/**
 * InvalidTransactionId, AccountNotFound, OriginalTransactionIdNotFound and TransactionIdNotFound.
 * Other errors with the same HTTP statuses are retryable, or concern the app's settings.
 */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4040001, 4040005, 4040010];

const lastTransactionSchema = object({
  originalTransactionId: string().required(),
  status: number().required(),
  signedTransactionInfo: string().required(),
  signedRenewalInfo: string().required(),
});

const statusResponseSchema = object({
  data: array(object({ lastTransactions: array(lastTransactionSchema).required() })).required(),
});

const transactionInfoSchema = object({
  productId: string().required(),
  appAccountToken: string().lowercase(),
  expiresDate: number().required(),
  revocationDate: number(),
});

const renewalInfoSchema = object({ autoRenewStatus: number(), gracePeriodExpiresDate: number() });

async function signRequestToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey, 'ES256'));
}

// The payloads come from Apple over TLS, never from a client, so their signatures are not checked.
function parsePurchase(item: InferType<typeof lastTransactionSchema>): StorePurchase | null {
  const transaction = transactionInfoSchema.validateSync(decodeJwt(item.signedTransactionInfo));
  const renewal = renewalInfoSchema.validateSync(decodeJwt(item.signedRenewalInfo));
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) return null;

  const isInGracePeriod = item.status === STATUS_BILLING_GRACE_PERIOD;
  const gracePeriodEnd = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    purchaseId: item.originalTransactionId,
    accountId: transaction.appAccountToken,
    plan,
    active: item.status === STATUS_ACTIVE || isInGracePeriod,
    expiresAt: transaction.revocationDate ?? gracePeriodEnd ?? transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
  };
}

function findLatestPurchase(responseBody: unknown): StorePurchase | null {
  const purchases = statusResponseSchema
    .validateSync(responseBody)
    .data.flatMap((group) => group.lastTransactions)
    .flatMap((item) => parsePurchase(item) ?? []);
  return purchases.sort((left, right) => right.expiresAt - left.expiresAt)[0] ?? null;
}

async function isUnknownTransaction(response: Response): Promise<boolean> {
  if (response.status !== 400 && response.status !== 404) return false;
  const { errorCode } = (await response.json()) as { errorCode: number };
  return UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode);
}

/** Calls Get All Subscription Statuses. `getSettings` runs per call, when secrets are readable. */
export function createAppStoreVerifier(getSettings: () => AppStoreSettings): PurchaseVerifier {
  return {
    async fetchPurchase(transactionId) {
      const settings = getSettings();
      const headers = { authorization: `Bearer ${await signRequestToken(settings)}` };
      const failureStatuses: number[] = [];
      // Production answers 401 until the app's first release, so a failure there still tries the sandbox.
      for (const baseUrl of settings.baseUrls) {
        const response = await fetch(
          `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
          { headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) },
        );
        if (response.ok) return findLatestPurchase(await response.json());
        if (!(await isUnknownTransaction(response))) failureStatuses.push(response.status);
      }
      if (failureStatuses.length === 0) return null;
      throw new Error(`App Store Server API responded with status=${failureStatuses.join()}`);
    },
  };
}
