import type { ReminderType } from '../reminders/schemas';
import type { EditableCollection } from '../rows/collections';
import { getReminderFeature, requiresSubscription } from '../subscription/features';
import type { Operation, RowWrite } from './operation';

export type RefusalReason = 'noAccess' | 'futureDate' | 'needsSubscription' | 'unknown';

const PAID_COLLECTIONS: EditableCollection[] = [
  'skills',
  'targets',
  'activities',
  'crisisItems',
  'affirmationSchedules',
];

interface AccountFacts {
  isAccessRefused: boolean;
  isSubscribed: boolean;
  serverToday: string;
}

function isPaidWrite({ collection, row }: RowWrite): boolean {
  return collection === 'reminders'
    ? requiresSubscription(getReminderFeature(row.type as ReminderType))
    : PAID_COLLECTIONS.includes(collection);
}

/** The rules give no reason for a denial, so it is inferred from what they check. */
export function inferRefusalReason(
  operations: readonly Operation[],
  facts: AccountFacts,
): RefusalReason {
  const writes = operations.flatMap((operation) => operation.writes);
  if (facts.isAccessRefused) return 'noAccess';
  if (writes.some(({ row }) => typeof row.date === 'string' && row.date > facts.serverToday))
    return 'futureDate';
  return !facts.isSubscribed && writes.some(isPaidWrite) ? 'needsSubscription' : 'unknown';
}
