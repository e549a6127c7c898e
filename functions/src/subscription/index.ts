import type { ServerContext } from '../shared/ServerContext';

export type SubscriptionDependencies = Record<never, never>;

export const createSubscriptionFunctions: (
  context: ServerContext,
  dependencies: SubscriptionDependencies,
) => object = () => ({});
