import type { ScreenDefinitions } from '@/hooks';
import { CardScreen } from './CardScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export { TodayScreen, type TodayTabParams } from './TodayScreen';

export type TodayRoutes = { Card: { date: string }; RecentlyDeleted: undefined };

export const todayScreens: ScreenDefinitions<TodayRoutes> = {
  Card: { getComponent: () => CardScreen },
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen },
};
