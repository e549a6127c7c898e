import type { ScreenDefinitions } from '@/hooks';
import { LegalScreen } from './LegalScreen';

export type LegalRoutes = { PrivacyNotice: undefined; Terms: undefined; Credits: undefined };

export const legalScreens: ScreenDefinitions<LegalRoutes> = {
  PrivacyNotice: { getComponent: () => LegalScreen },
  Terms: { getComponent: () => LegalScreen },
  Credits: { getComponent: () => LegalScreen },
};
