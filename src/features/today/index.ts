import type { ScreenDefinitions } from '@/hooks';
import { CardScreen } from './CardScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export { TodayScreen } from './TodayScreen';

/** A diary reminder's tap passes the current time, which replaces any date that was being browsed. */
export type TodayTabParams = { reminderTappedAt: number } | undefined;

export type TodayRoutes = { Card: { date: string }; RecentlyDeleted: undefined };

export const todayScreens: ScreenDefinitions<TodayRoutes> = {
  Card: { getComponent: () => CardScreen },
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen },
};
