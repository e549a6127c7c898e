import { object, type InferType } from 'yup';
import { defineEnum, defineRequiredText } from '../rows/fields';
import { PURCHASE_STORES, type Entitlement } from './entitlement';

const MAX_PURCHASE_TOKEN_LENGTH = 4096;

export const purchaseReceiptSchema = object({
  store: defineEnum(PURCHASE_STORES),
  /** The App Store's transaction id, or Google Play's purchase token. */
  token: defineRequiredText(MAX_PURCHASE_TOKEN_LENGTH),
});

export type PurchaseReceipt = InferType<typeof purchaseReceiptSchema>;

export interface SubscriptionCallables {
  verifyPurchase: { request: PurchaseReceipt; response: Entitlement };
  /** Checks the account's recorded purchases with their stores again. */
  restorePurchases: { request: null; response: Entitlement };
  getEntitlement: { request: null; response: Entitlement };
}
