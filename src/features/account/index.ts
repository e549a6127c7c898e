import type { ScreenDefinitions } from '@/hooks';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export { DisplayNameRow } from './DisplayNameRow';
export { TimeZoneSync } from './TimeZoneSync';
export { YouScreen } from './YouScreen';

export type AccountRoutes = { Settings: undefined; DeleteAccount: undefined };

export const accountScreens: ScreenDefinitions<AccountRoutes> = {
  Settings: { getComponent: () => SettingsScreen },
  DeleteAccount: { getComponent: () => DeleteAccountScreen },
};
