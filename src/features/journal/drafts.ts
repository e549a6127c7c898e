import {
  CHAIN_WORKSHEET_ID,
  convertHtmlToText,
  listTypedTexts,
  WRITING_DRAFT_SCOPES,
  type EntryCategory,
  type JournalFormValues,
} from '@midpath/core';
import {
  readWorksheetDraft,
  useOpenWorksheetDraft,
  type StoredWorksheetDraft,
} from '@/features/worksheets';
import { useDraft, useDrafts, type Draft, type Load } from '@/store';
import { useOpenJournalEntry } from './useOpenJournalEntry';

export interface EntryDraft {
  kind: 'freeText';
  entryId: string;
  /** The editor's route parameter. An edited date is in `changes`. */
  date: string;
  name: string;
  changes: Partial<JournalFormValues>;
  /** The values that `changes` replace, which are the base for a merge. Release 1.0 stored none. */
  shownFields?: Partial<JournalFormValues>;
}

export interface DraftSummary {
  key: string;
  category: EntryCategory;
  title: string;
  date: string;
  /** Everything that was typed, as plain text. */
  text: string;
  openDraft: () => void;
}

export function useEntryDraft(entryId: string): Draft<EntryDraft> {
  return useDraft(`${WRITING_DRAFT_SCOPES.journal}/entries/${entryId}`);
}

/** Lists every unfinished entry, worksheet and chain. */
export function useDraftSummaries(): Load & { drafts: DraftSummary[] } {
  const { values, ...load } = useDrafts<EntryDraft | StoredWorksheetDraft>(
    WRITING_DRAFT_SCOPES.journal,
  );
  const openEntry = useOpenJournalEntry();
  const openWorksheetDraft = useOpenWorksheetDraft();

  const drafts = Array.from(values, ([key, value]): DraftSummary => {
    const { entryId, date } = value;
    if (value.kind === 'freeText') {
      const text = convertHtmlToText(value.changes.body ?? '');
      return {
        key,
        category: 'entry',
        title: value.name,
        date,
        text,
        openDraft: () => openEntry({ id: entryId, date }),
      };
    }
    const draft = readWorksheetDraft(value);
    return {
      key,
      category: draft.worksheetId === CHAIN_WORKSHEET_ID ? 'chain' : 'worksheet',
      title: draft.title,
      date,
      text: Object.values(draft.answers).flatMap(listTypedTexts).join('\n'),
      openDraft: () => openWorksheetDraft(draft),
    };
  });
  return { ...load, drafts };
}
