import {
  isSupportedRow,
  type BaseRow,
  type CollectionName,
  type DiaryCard,
  type SharedDataPage,
  type UntypedRow,
} from '@midpath/core';
import { formatDateWithContext, i18n } from '@/i18n';
import { describeAssessment } from './describeAssessment';
import { describeCard } from './describeCard';
import { describeJournalEntry } from './describeJournalEntry';
import type { EntryPreview, PreviewContext } from './EntryPreview';

export type EntryPage = Exclude<SharedDataPage, { scope: 'analytics' }>;

function areRowsSupported(collection: CollectionName, rows: readonly BaseRow[]): boolean {
  return rows.every((row) => isSupportedRow(collection, row as UntypedRow));
}

function isCardSupported({ targets, skills, activities }: DiaryCard): boolean {
  return (
    areRowsSupported('entryTargets', targets) &&
    areRowsSupported('entrySkills', skills) &&
    areRowsSupported('entryActivities', activities)
  );
}

/** An entry from a later release is listed too, because the provider can read it. */
function describeUnsupportedEntry(date: string, { today }: PreviewContext): EntryPreview {
  return {
    title: formatDateWithContext(date, today),
    sections: [],
    texts: [{ text: i18n.t('sharingPreview:unsupported') }],
    footnote: '',
  };
}

export function describeEntries(page: EntryPage, context: PreviewContext): EntryPreview[] {
  switch (page.scope) {
    case 'card':
      return page.items.map((card) =>
        isCardSupported(card)
          ? describeCard(card, context)
          : describeUnsupportedEntry(card.date, context),
      );
    case 'journal':
      return page.items.map(({ entry }) => describeJournalEntry(entry, context));
    case 'assessments':
      return page.items.map(({ entry }) =>
        areRowsSupported('assessmentResponses', [entry])
          ? describeAssessment(entry, context)
          : describeUnsupportedEntry(entry.date, context),
      );
  }
}
