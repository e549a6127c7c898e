import { findPlanByProductId, PRODUCT_ID_BY_PLAN, type Plan } from '@midpath/core';
import { array, boolean, object, string } from 'yup';
import { STORE_TIMEOUT_MS, type PurchaseVerifier } from './PurchaseVerifier';

interface GooglePlaySettings {
  baseUrl: string;
  getPackageName: () => string;
  getAuthHeaders: () => Promise<Headers>;
}

/** A cancelled subscription keeps its access until `expiryTime`. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** Returned for a malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404, 410];

const accountIdentifiersSchema = object({ obfuscatedExternalAccountId: string() });

const subscriptionSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  /** Present for a resubscription made in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }),
  lineItems: array(
    object({
      productId: string().required(),
      /** Absent until the item is paid for. */
      expiryTime: string(),
      autoRenewingPlan: object({ autoRenewEnabled: boolean().default(false) }),
    }),
  ).required(),
});

/** Calls `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export function createGooglePlayVerifier(settings: GooglePlaySettings): PurchaseVerifier {
  /** Sends a POST if there is a `body`, and otherwise a GET. */
  async function sendRequest(path: string, body?: object): Promise<Response> {
    const applicationUrl = `${settings.baseUrl}/androidpublisher/v3/applications/${settings.getPackageName()}`;
    const headers = new Headers(await settings.getAuthHeaders());
    headers.set('content-type', 'application/json');
    return fetch(`${applicationUrl}/purchases/${path}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
  }

  /** Google takes an account id only for a resubscription, which names no buyer afterwards without it. */
  async function acknowledgePurchase(
    plan: Plan,
    token: string,
    resubscriberId?: string,
  ): Promise<void> {
    const { ok, status } = await sendRequest(
      `subscriptions/${PRODUCT_ID_BY_PLAN[plan]}/tokens/${encodeURIComponent(token)}:acknowledge`,
      resubscriberId ? { externalAccountIds: { obfuscatedAccountId: resubscriberId } } : {},
    );
    if (!ok) throw new Error(`subscriptions.acknowledge responded with status=${status}`);
  }

  return {
    async fetchPurchase(token) {
      const response = await sendRequest(`subscriptionsv2/tokens/${encodeURIComponent(token)}`);
      if (UNKNOWN_TOKEN_HTTP_STATUSES.includes(response.status)) return null;
      if (!response.ok) {
        throw new Error(`subscriptionsv2.get responded with status=${response.status}`);
      }

      const subscription = subscriptionSchema.validateSync(await response.json());
      const { subscriptionState, acknowledgementState, lineItems } = subscription;
      const buyerId = subscription.externalAccountIdentifiers.obfuscatedExternalAccountId;
      const resubscriberId =
        subscription.outOfAppPurchaseContext.expiredExternalAccountIdentifiers
          .obfuscatedExternalAccountId;
      // During a deferred plan change there are two items, and only the upcoming one renews.
      const [currentItem] = lineItems
        .map(({ productId, expiryTime }) => ({
          plan: findPlanByProductId(productId),
          expiresAt: expiryTime ? Date.parse(expiryTime) : 0,
        }))
        .sort((left, right) => right.expiresAt - left.expiresAt);
      if (!currentItem?.plan) return null;

      const { plan, expiresAt } = currentItem;
      const active = ACTIVE_STATES.includes(subscriptionState);
      const needsAcknowledgement =
        active && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: token,
        accountId: buyerId ?? resubscriberId,
        plan,
        active,
        expiresAt,
        willRenew: lineItems.some((item) => item.autoRenewingPlan.autoRenewEnabled),
        acknowledgePurchase: needsAcknowledgement
          ? () => acknowledgePurchase(plan, token, resubscriberId)
          : undefined,
      };
    },
  };
}
