import type { ScreenDefinitions } from '@/hooks';
import { SearchScreen } from './SearchScreen';

export type SearchRoutes = { Search: undefined };

export const searchScreens: ScreenDefinitions<SearchRoutes> = {
  Search: { getComponent: () => SearchScreen },
};
