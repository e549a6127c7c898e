import type { ScreenDefinitions } from '@/hooks';
import { ChainAnalysisScreen } from './chainAnalysis/ChainAnalysisScreen';
import { JournalEditorScreen } from './editor/JournalEditorScreen';

export type JournalRoutes = {
  /** `date` locates a saved entry's month. An unknown `entryId` starts a new entry on `date`. */
  JournalEditor: { entryId: string; date: string };
  ChainAnalysis: { date: string; behavior?: string } | undefined;
};

export const journalScreens: ScreenDefinitions<JournalRoutes> = {
  JournalEditor: { getComponent: () => JournalEditorScreen },
  ChainAnalysis: { getComponent: () => ChainAnalysisScreen },
};

export { JournalScreen } from './list/JournalScreen';
