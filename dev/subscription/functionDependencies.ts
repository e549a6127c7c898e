import type { SubscriptionDependencies } from '../../functions/src/subscription';

export const createDevSubscriptionDependencies: () => SubscriptionDependencies = () => ({});
