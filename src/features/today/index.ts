import type { ScreenDefinitions } from '@/hooks';
import { CardScreen } from './CardScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export { selectCard } from './selectors';
export { TodayScreen } from './TodayScreen';

export type TodayRoutes = { Card: { date: string }; RecentlyDeleted: undefined };

export const todayScreens: ScreenDefinitions<TodayRoutes> = {
  Card: { component: CardScreen },
  RecentlyDeleted: { component: RecentlyDeletedScreen },
};
