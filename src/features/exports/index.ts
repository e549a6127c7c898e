import type { DateRange } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { ExportDataScreen } from './ExportDataScreen';
import { ExportPdfScreen } from './pdf/ExportPdfScreen';

export { ExportCleanup } from './ExportCleanup';

export type ExportRoutes = { ExportData: undefined; ExportPdf: DateRange | undefined };

export const exportScreens: ScreenDefinitions<ExportRoutes> = {
  ExportData: { getComponent: () => ExportDataScreen },
  ExportPdf: { getComponent: () => ExportPdfScreen },
};
