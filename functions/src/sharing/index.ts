import type { ServerContext } from '../shared/ServerContext';

export type SharingDependencies = Record<never, never>;

export const createSharingFunctions: (
  context: ServerContext,
  dependencies: SharingDependencies,
) => object = () => ({});
