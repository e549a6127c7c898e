import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { RightNowScreen } from './RightNowScreen';

export type RightNowRoutes = {
  RightNow: undefined;
};

export const rightNowScreens: ScreenDefinitions<RightNowRoutes> = {
  RightNow: { getComponent: () => RightNowScreen, options: SLIDE_UP_OPTIONS },
};

export { RightNowCard } from './RightNowCard';
