import type { ScreenDefinitions } from '@/hooks';
import { ImportScreen } from './ImportScreen';

export { ImportRow } from './ImportRow';
export { ImportResumer } from './job/ImportResumer';

export type ImportRoutes = { Import: undefined };

export const importScreens: ScreenDefinitions<ImportRoutes> = {
  Import: { getComponent: () => ImportScreen },
};
