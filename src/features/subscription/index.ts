import type { PaidFeature } from '@midpath/core';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type SubscriptionRoutes = {
  Paywall: { feature: PaidFeature } | undefined;
  Subscription: undefined;
};

export const subscriptionScreens: ScreenDefinitions<SubscriptionRoutes> = {
  Paywall: { component: PaywallScreen, options: SLIDE_UP_OPTIONS },
  Subscription: { component: SubscriptionScreen },
};

export { SubscriptionRow } from './SubscriptionRow';
export { usePaidFeature } from './usePaidFeature';
