import type { ScreenDefinitions } from '@/hooks';
import { WeekScreen } from './WeekScreen';

export { AgendaLink } from './AgendaLink';
export { buildCardPdf } from './pdf/buildCardPdf';
export { getSourceRanges, HOMEWORK_COLLECTIONS } from './sourceRanges';
export { GroupDayRow, TherapyDayRow } from './WeekdayRows';

export type WeekRoutes = { WeekGrid: { date: string } | undefined };

export const weekScreens: ScreenDefinitions<WeekRoutes> = {
  WeekGrid: { getComponent: () => WeekScreen },
};
