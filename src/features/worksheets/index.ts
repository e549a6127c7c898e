import type { WorksheetSubject } from '@midpath/core';

export type WorksheetRoutes = {
  Worksheets: undefined;
  /** Resumes the worksheet's draft, or starts one. */
  Worksheet: { worksheetId: string; subject?: WorksheetSubject };
};
