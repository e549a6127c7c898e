import type { ScreenDefinitions } from '@/hooks';
import type { DateRange } from '@midpath/core';

export type ExportRoutes = { ExportData: undefined; ExportPdf: DateRange | undefined };

export const exportScreens = {} as ScreenDefinitions<ExportRoutes>;
