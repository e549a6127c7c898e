import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';
import type { PaidFeature } from '@midpath/core';

export type SubscriptionRoutes = {
  Paywall: { feature: PaidFeature } | undefined;
  Subscription: undefined;
};

export const subscriptionScreens = {} as ScreenDefinitions<SubscriptionRoutes>;

export { usePaidFeature } from './usePaidFeature';
export const SubscriptionRow: FC = () => null;
