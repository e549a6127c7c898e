import type { WorksheetSubject } from '@midpath/core';
import type { ScreenDefinitions } from '@/hooks';
import { ChainAnalysisScreen } from './chain/ChainAnalysisScreen';
import { WorksheetEditorScreen } from './form/WorksheetEditorScreen';
import { WorksheetScreen } from './form/WorksheetScreen';
import { WorksheetResultScreen } from './result/WorksheetResultScreen';
import { WorksheetsScreen } from './WorksheetsScreen';

export type WorksheetRoutes = {
  Worksheets: undefined;
  /** Resumes the worksheet's draft, or starts one. */
  Worksheet: { worksheetId: string; subject?: WorksheetSubject };
  /** Resumes or starts a chain. `useOpenChainAnalysis` also finds a finished one. */
  ChainAnalysis: { date: string; target?: WorksheetSubject };
  /** `date` locates the entry's month. */
  WorksheetResult: { entryId: string; date: string; isJustFinished?: boolean };
  WorksheetEditor: { entryId: string; date: string; stepId?: string };
};

export const worksheetScreens: ScreenDefinitions<WorksheetRoutes> = {
  Worksheets: { getComponent: () => WorksheetsScreen },
  Worksheet: { getComponent: () => WorksheetScreen },
  ChainAnalysis: { getComponent: () => ChainAnalysisScreen },
  WorksheetResult: { getComponent: () => WorksheetResultScreen },
  WorksheetEditor: { getComponent: () => WorksheetEditorScreen },
};

export { NewChainSheet } from './chain/NewChainSheet';
export { useOpenChainAnalysis } from './chain/useOpenChainAnalysis';
export { readWorksheetDraft, useOpenWorksheetDraft, type StoredWorksheetDraft } from './drafts';
export { EntryLoader } from './EntryLoader';
export { PinnedWorksheets } from './pinned/PinnedWorksheets';
export { usePinnedWorksheets } from './pinned/usePinnedWorksheets';
export { buildEntryPdfBlocks } from './result/buildEntryPdfBlocks';
export { WorksheetResult } from './result/WorksheetResultScreen';
export { SkillResults } from './SkillResults';
export { WorksheetList } from './WorksheetList';
export { WorksheetsRow } from './WorksheetsRow';
