import type { DiaryEntry } from '../card/schemas';
import { isLiveRow } from '../rows/row';
import type { JournalEntry } from './schemas';
import type { SearchDocument } from './search';

export type SavedDocument = SearchDocument & { key: string; date: string } & (
    { type: 'journalEntry'; source: JournalEntry } | { type: 'note'; source: DiaryEntry }
  );

/** Returns the journal entries and card notes that are not deleted, the latest date first. */
export function listSavedDocuments(rows: {
  journalEntries: readonly JournalEntry[];
  diaryEntries: readonly DiaryEntry[];
}): SavedDocument[] {
  const entries = rows.journalEntries.filter(isLiveRow).map((source): SavedDocument => {
    const { id, date, title, body } = source;
    return { type: 'journalEntry', source, key: `entry/${id}`, date, title, body, isHtml: true };
  });
  const notes = rows.diaryEntries
    .filter((source) => source.note !== null && isLiveRow(source))
    .map((source): SavedDocument => {
      const { date, note } = source;
      return { type: 'note', source, key: date, date, title: '', body: note ?? '', isHtml: false };
    });
  return [...entries, ...notes].sort((left, right) => {
    if (left.date === right.date) return right.source.createdAt - left.source.createdAt;
    return left.date < right.date ? 1 : -1;
  });
}
