import type { CardCollection } from '../rows/collections';
import { buildTombstone, isTombstone, type ServerRow } from '../rows/row';
import type { MergeRuleInput } from '../sync/mergeWrite';
import { mergeSkillRating } from './ratings';
import type { VoiceCheckIn } from './schemas';

const ANSWER_FIELDS: Partial<Record<CardCollection, string[]>> = {
  entryTargets: ['rating', 'acted'],
  entrySkills: ['rating'],
  entryActivities: ['value'],
};

/** A phone's rating withdraws the check-ins that the phone had seen, and cannot lower one that it had not. */
export function keepUnseenCheckIns({ serverRow, phoneRow, appliedFields }: MergeRuleInput): object {
  if (!appliedFields.includes('rating')) return {};
  const lastSeenAt = Math.max(
    0,
    ...(phoneRow.voiceCheckIns as VoiceCheckIn[]).map(({ checkedInAt }) => checkedInAt),
  );
  const voiceCheckIns = (serverRow.voiceCheckIns as VoiceCheckIn[]).filter(
    ({ checkedInAt }) => checkedInAt > lastSeenAt,
  );
  const rating = voiceCheckIns.reduce(
    (mergedRating, checkIn) => mergeSkillRating(mergedRating, checkIn.rating),
    phoneRow.rating as number | null,
  );
  return { rating, voiceCheckIns };
}

/** A value keeps the unit that it was entered in, even if another phone has changed the unit. */
export function keepValueUnit({ phoneRow, serverRow, appliedFields }: MergeRuleInput): object {
  if (!appliedFields.includes('value') && phoneRow.value === serverRow.value) return {};
  const { unit, displayUnit = null } = appliedFields.includes('value') ? phoneRow : serverRow;
  return { unit, displayUnit };
}

/** Handles an app edit that reaches an entry which a check-in created in the meantime. */
export function markVoiceEntryMerged({ mergedRow, phoneRow }: MergeRuleInput): object {
  return mergedRow.source === 'voice' && phoneRow.source !== 'voice' ? { source: 'merged' } : {};
}

/** An answer row is deleted while its card is, and while it has no answer, so that no provider reads it. */
export function reconcileCardRow(
  collection: CardCollection,
  row: ServerRow,
  entry: ServerRow,
): ServerRow {
  if (isTombstone(row)) return row;
  if (isTombstone(entry)) return buildTombstone(row);
  const isUnanswered = ANSWER_FIELDS[collection]?.every((field) => row[field] === null);
  const clearedAt = isUnanswered ? Math.max(row.updatedAt, row.createdAt) : null;
  return { ...row, deletedAt: entry.deletedAt ?? clearedAt };
}

/** True if a diary entry was deleted, restored or replaced. */
export function needsCardReconciliation(
  previousEntry: Record<string, unknown>,
  entry: Record<string, unknown>,
): boolean {
  return previousEntry.deletedAt !== entry.deletedAt || isCardReplaced(previousEntry, entry);
}

/** True if `entry` is a new card in place of `previousEntry`. */
export function isCardReplaced(
  previousEntry: Record<string, unknown>,
  entry: Record<string, unknown>,
): boolean {
  return ['clearedAt', 'replacedAt'].some(
    (field) => (previousEntry[field] ?? null) !== (entry[field] ?? null),
  );
}
