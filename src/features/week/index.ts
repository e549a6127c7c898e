import type { ScreenDefinitions } from '@/hooks';
import { WeekScreen } from './WeekScreen';

export { buildGridSections, type GridCell, type GridSection } from './gridSections';
export { AgendaLink } from './AgendaLink';
export { GroupDayRow, TherapyDayRow } from './WeekdayRows';
export { useWeekRange } from './useWeekRange';

export type WeekRoutes = { WeekGrid: { date: string } | undefined };

export const weekScreens: ScreenDefinitions<WeekRoutes> = {
  WeekGrid: { getComponent: () => WeekScreen },
};
