import type { Mailer } from '../../functions/src/shared/Mailer';
import type { SharingDependencies } from '../../functions/src/sharing';
import { fakeProviderDirectory } from './fakeProviderDirectory';

export function createDevSharingDependencies(mailer: Mailer): SharingDependencies {
  return {
    mailer,
    providerDirectory: fakeProviderDirectory,
    getPortalUrl: () => 'https://portal.midpath.test',
  };
}
