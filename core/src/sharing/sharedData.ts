import type { Analytics } from '../analytics/computeAnalytics';
import type { AssessmentResponse } from '../assessments/schemas';
import type { DiaryCard } from '../card/assemble';
import type { DateRange } from '../dates';
import type { JournalEntry } from '../journal/schemas';
import type { DatedCollection } from '../rows/collections';
import type { ShareScope } from './schemas';

export const SHARED_ANALYTICS_DAY_COUNTS = [7, 30, 90] as const;

/** The aggregates of fewer cards than this reveal each answer, so such a period is withheld. */
export const MIN_SHARED_PERIOD_CARD_COUNT = 3;

/** The collection of each scope's `entry` rows. */
export const ENTRY_COLLECTIONS = {
  card: 'diaryEntries',
  journal: 'journalEntries',
  assessments: 'assessmentResponses',
  analytics: 'diaryEntries',
} as const satisfies Record<ShareScope, DatedCollection>;

export type EntryCollection = (typeof ENTRY_COLLECTIONS)[ShareScope];

/** The unit in which each scope is copied and previewed. Analytics are computed from cards. */
interface SharedItems {
  card: DiaryCard;
  journal: { date: string; entry: JournalEntry };
  assessments: { date: string; entry: AssessmentResponse };
  analytics: DiaryCard;
}

export type SharedItem<Scope extends ShareScope = ShareScope> = SharedItems[Scope];

/** A position among items ordered by `(date, entry.id)`, descending. */
export interface SharedItemCursor {
  date: string;
  id: string;
}

export interface AnalyticsPeriod {
  /** One of `SHARED_ANALYTICS_DAY_COUNTS`. `range` is shorter if the grant started more recently. */
  maxDayCount: number;
  range: DateRange;
  analytics: Analytics;
}

/** One page of what a provider can read in a scope. */
export type SharedDataPage = { nextCursor: SharedItemCursor | null } & (
  | { scope: 'card'; items: SharedItem<'card'>[] }
  | { scope: 'journal'; items: SharedItem<'journal'>[] }
  | { scope: 'assessments'; items: SharedItem<'assessments'>[] }
  | { scope: 'analytics'; items: AnalyticsPeriod[] }
);
