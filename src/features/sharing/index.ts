import type { ProviderProfile } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { AddProviderScreen } from './add/AddProviderScreen';
import { ConfirmProviderScreen } from './add/ConfirmProviderScreen';
import { FindProviderScreen } from './add/FindProviderScreen';
import { SharedDataScreen } from './preview/SharedDataScreen';
import { ProviderScreen } from './provider/ProviderScreen';
import { SharingScreen } from './SharingScreen';

export { AssessmentSharingNotice } from './AssessmentSharingNotice';
export { GrantConfirmation } from './changes/GrantConfirmation';
export { SharedWithNotice } from './SharedWithNotice';
export { SharingRow } from './SharingRow';

export type SharingRoutes = {
  Sharing: undefined;
  AddProvider: undefined;
  FindProvider: undefined;
  /** `code` is null for a provider from the registry. */
  ConfirmProvider: { provider: ProviderProfile; code: string | null };
  Provider: { providerId: string };
  SharedData: { providerId: string };
};

export const sharingScreens: ScreenDefinitions<SharingRoutes> = {
  Sharing: { getComponent: () => SharingScreen },
  AddProvider: { getComponent: () => AddProviderScreen },
  FindProvider: { getComponent: () => FindProviderScreen },
  ConfirmProvider: { getComponent: () => ConfirmProviderScreen },
  Provider: { getComponent: () => ProviderScreen },
  SharedData: { getComponent: () => SharedDataScreen },
};
