import type { ServerContext } from '../shared/ServerContext';
import { createClientCallables } from './clientCallables';
import { createPortalCallables } from './portalCallables';
import type { SharingDependencies } from './SharingContext';
import { createSharingTriggers } from './triggers';

export type { SharingDependencies };

export function createSharingFunctions(
  server: ServerContext,
  dependencies: SharingDependencies,
): Record<string, unknown> {
  return {
    ...createClientCallables({ ...server, ...dependencies }),
    ...createPortalCallables(server),
    ...createSharingTriggers(server),
  };
}
