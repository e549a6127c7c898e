import type { ScreenDefinitions } from '@/hooks';
import { JournalEditorScreen } from './editor/JournalEditorScreen';

export type JournalRoutes = {
  /**
   * `date` locates a saved entry's month. An unknown `entryId` starts a new entry on `date`, and a
   * worksheet or chain opens as its result.
   */
  JournalEditor: { entryId: string; date: string };
};

export const journalScreens: ScreenDefinitions<JournalRoutes> = {
  JournalEditor: { getComponent: () => JournalEditorScreen },
};

export { CATEGORY_APPEARANCES } from './categoryAppearances';
export { useDraftSummaries, type DraftSummary } from './drafts';
export { isJournalDraft } from './isJournalDraft';
export { JournalScreen } from './list/JournalScreen';
export { useOpenJournalEntry } from './useOpenJournalEntry';
