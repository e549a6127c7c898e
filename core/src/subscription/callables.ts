export type SubscriptionCallables = Record<never, never>;
