import type { navigationRef } from '@/navigation/RootNavigator';
import type { DevServices } from './createDevServices';

/** What browser tests and screenshots reach through `globalThis.midpathDev`. */
export interface DevControls {
  services: DevServices;
  navigation: typeof navigationRef;
  setTextScale(textScale: number): void;
}

declare global {
  var midpathDev: DevControls;
}
