export {
  purchaseReceiptSchema,
  type PurchaseReceipt,
  type SubscriptionCallables,
} from './callables';
export {
  deriveEntitlement,
  getSubscriptionStatus,
  isEntitled,
  isSubscribedStatus,
  NO_ENTITLEMENT,
  PURCHASE_STORES,
  type Entitlement,
  type PurchaseStore,
  type SubscriptionStatus,
} from './entitlement';
export {
  getReminderFeature,
  PAID_FEATURES,
  requiresSubscription,
  type Feature,
  type PaidFeature,
} from './features';
export {
  computeMonthlyPrice,
  computeSavingPercent,
  findPlanByProductId,
  MONTH_COUNT_BY_PLAN,
  PLANS,
  PRODUCT_ID_BY_PLAN,
  type Plan,
  type PlanOffer,
} from './plans';
