import type { DateRange } from '../../dates';
import { isCoveredByGrant } from '../../sharing/grants';
import type { ShareGrant, ShareScope } from '../../sharing/schemas';
import { getImportItemDate, type ImportItem } from '../content';

export const IMPORT_COUNT_KINDS = [
  'mood',
  'target',
  'skill',
  'activity',
  'note',
  'journalEntry',
  'assessment',
  'other',
] as const;

export type ImportCountKind = (typeof IMPORT_COUNT_KINDS)[number];

export interface ImportSummary {
  /** The cards that gain an answer. */
  cardCount: number;
  moods: { date: string; mood: number }[];
  /** Null if nothing has a date. */
  dateRange: DateRange | null;
  counts: Record<ImportCountKind, number>;
}

function getCountKind(item: ImportItem): ImportCountKind {
  if (item.type !== 'row') return 'other';
  if (item.collection === 'journalEntries') return 'journalEntry';
  return item.collection === 'assessmentResponses' ? 'assessment' : 'other';
}

export function summarizeImport(items: readonly ImportItem[]): ImportSummary {
  const entries = IMPORT_COUNT_KINDS.map((kind) => [kind, 0]);
  const counts = Object.fromEntries(entries) as ImportSummary['counts'];
  for (const item of items) {
    if (item.type === 'card') item.answers.forEach(({ type }) => (counts[type] += 1));
    else counts[getCountKind(item)] += 1;
  }
  const cards = items.filter((item) => item.type === 'card');
  const dates = items.flatMap((item) => getImportItemDate(item) ?? []);
  return {
    cardCount: cards.length,
    moods: cards.flatMap(({ date, answers }) => {
      const mood = answers.find((answer) => answer.type === 'mood')?.mood ?? null;
      return mood === null ? [] : { date, mood };
    }),
    dateRange:
      dates.length === 0
        ? null
        : {
            startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
            endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
          },
    counts,
  };
}

function listShareScopes(item: ImportItem): ShareScope[] {
  if (item.type === 'card') return ['card', 'analytics'];
  const kind = getCountKind(item);
  if (kind === 'journalEntry') return ['journal'];
  return kind === 'assessment' ? ['assessments'] : [];
}

/**
 * Counts the days of `items` that `grant` covers. A grant that is pending, paused or not live counts
 * too, because it can start to show them with no further choice of days.
 */
export function countSharedDays(items: readonly ImportItem[], grant: ShareGrant): number {
  const sharedDates = items.flatMap((item) => {
    const date = getImportItemDate(item);
    const scopes = listShareScopes(item);
    return date && scopes.some((scope) => isCoveredByGrant(grant, scope, date)) ? date : [];
  });
  return new Set(sharedDates).size;
}
