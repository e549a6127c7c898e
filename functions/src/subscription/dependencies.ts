import type { SubscriptionDependencies } from '.';

export const createSubscriptionDependencies: () => SubscriptionDependencies = () => ({});
