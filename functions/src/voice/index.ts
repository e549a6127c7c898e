import type { ServerContext } from '../shared/ServerContext';

export type VoiceDependencies = Record<never, never>;

export const createVoiceFunctions: (
  context: ServerContext,
  dependencies: VoiceDependencies,
) => object = () => ({});
