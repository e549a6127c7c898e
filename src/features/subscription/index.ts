import type { PaidFeature } from '@midpath/core';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type SubscriptionRoutes = {
  Paywall: { feature: PaidFeature } | undefined;
  Subscription: undefined;
};

export const subscriptionScreens: ScreenDefinitions<SubscriptionRoutes> = {
  Paywall: { getComponent: () => PaywallScreen, options: SLIDE_UP_OPTIONS },
  Subscription: { getComponent: () => SubscriptionScreen },
};

export { SubscriptionRow } from './SubscriptionRow';
