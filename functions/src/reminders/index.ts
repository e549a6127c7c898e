import type { ServerContext } from '../shared/ServerContext';

export type ReminderDependencies = Record<never, never>;

export const createReminderFunctions: (
  context: ServerContext,
  dependencies: ReminderDependencies,
) => object = () => ({});
