import type { ScreenDefinitions } from '@/hooks';

export type LegalRoutes = { PrivacyNotice: undefined; Terms: undefined };

export const legalScreens = {} as ScreenDefinitions<LegalRoutes>;
