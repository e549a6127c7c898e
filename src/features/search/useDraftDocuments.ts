import { WRITING_DRAFT_SCOPES, type NoteDraft, type SearchDocument } from '@midpath/core';
import { useDraftSummaries } from '@/features/journal';
import { useAppNavigation } from '@/hooks';
import { combineLoads, useDrafts, type Load } from '@/store';

export interface DraftDocument extends SearchDocument {
  type: 'draft';
  key: string;
  date: string;
  openDraft: () => void;
}

/** Returns this phone's unfinished entries, worksheets, chains and card notes. */
export function useDraftDocuments(): Load & { documents: DraftDocument[] } {
  const navigation = useAppNavigation();
  const journalDrafts = useDraftSummaries();
  const noteDrafts = useDrafts<NoteDraft>(WRITING_DRAFT_SCOPES.note);
  const noteSummaries = Array.from(noteDrafts.values, ([date, { text }]) => ({
    key: date,
    date,
    title: '',
    text,
    openDraft: () => navigation.navigate('Card', { date }),
  }));

  const documents = [...journalDrafts.drafts, ...noteSummaries].map((source): DraftDocument => {
    const { key, date, title, text: body, openDraft } = source;
    return {
      type: 'draft',
      source,
      key: `draft/${key}`,
      date,
      title,
      body,
      isHtml: false,
      openDraft,
    };
  });
  return { ...combineLoads(journalDrafts, noteDrafts), documents };
}
