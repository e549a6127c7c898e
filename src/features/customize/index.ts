import type { ScreenDefinitions } from '@/hooks';
import type { CardSection } from './cardSections';
import { CustomizeCardScreen } from './CustomizeCardScreen';

export type CustomizeRoutes = { CustomizeCard: { section: CardSection } | undefined };

export const customizeScreens: ScreenDefinitions<CustomizeRoutes> = {
  CustomizeCard: { getComponent: () => CustomizeCardScreen },
};
