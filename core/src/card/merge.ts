import type { CardCollection } from '../rows/collections';
import { buildTombstone, isTombstone, type ServerRow, type UntypedRow } from '../rows/row';
import { mergeSkillRating } from './ratings';
import type { VoiceCheckIn } from './schemas';

const ANSWER_FIELDS: Record<CardCollection, string[]> = {
  diaryEntries: ['mood', 'note'],
  entryTargets: ['rating', 'acted', 'count'],
  entrySkills: ['rating'],
  entryActivities: ['value'],
};

function listCheckInsAfter(row: UntypedRow, instant: number): VoiceCheckIn[] {
  return (row.voiceCheckIns as VoiceCheckIn[]).filter((checkIn) => checkIn.checkedInAt > instant);
}

function mergeCheckIns(rating: number | null, checkIns: VoiceCheckIn[]): number | null {
  return checkIns.reduce((merged, checkIn) => mergeSkillRating(merged, checkIn.rating), rating);
}

/** A phone's rating cannot lower a voice rating that the phone had not seen. */
export function keepUnseenVoiceRating(rows: {
  mergedRow: ServerRow;
  serverRow: ServerRow;
  phoneRow: UntypedRow;
}): object {
  const { mergedRow, serverRow, phoneRow } = rows;
  const isRatingReplaced = mergedRow.fieldUpdatedAt.rating !== serverRow.fieldUpdatedAt.rating;
  if (!isRatingReplaced) return {};
  const lastSeenAt = listCheckInsAfter(phoneRow, 0).pop()?.checkedInAt ?? 0;
  const unseenCheckIns = listCheckInsAfter(serverRow, lastSeenAt);
  return { rating: mergeCheckIns(mergedRow.rating as number | null, unseenCheckIns) };
}

/** Handles an app edit that reaches an entry which a check-in created in the meantime. */
export function markVoiceEntryMerged(rows: { mergedRow: ServerRow; phoneRow: UntypedRow }): object {
  return rows.mergedRow.source === 'voice' && rows.phoneRow.source !== 'voice'
    ? { source: 'merged' }
    : {};
}

function discardAnswersBefore(
  collection: CardCollection,
  row: ServerRow,
  clearedAt: number,
): ServerRow {
  const result = { ...row };
  const checkIns = collection === 'entrySkills' ? listCheckInsAfter(row, clearedAt) : [];
  if (collection === 'entrySkills') result.voiceCheckIns = checkIns;
  for (const field of ANSWER_FIELDS[collection]) {
    if ((row.fieldUpdatedAt[field] ?? 0) < clearedAt) result[field] = mergeCheckIns(null, checkIns);
  }
  return result;
}

/**
 * Makes one of a card's rows agree with its diary entry: deleted exactly when the entry is, and
 * without the answers of a card that was replaced.
 */
export function reconcileCardRow(
  collection: CardCollection,
  row: ServerRow,
  entry: ServerRow,
): ServerRow {
  if (isTombstone(row)) return row;
  if (isTombstone(entry)) return buildTombstone(row);
  const result = { ...row, deletedAt: entry.deletedAt };
  return typeof entry.clearedAt === 'number'
    ? discardAnswersBefore(collection, result, entry.clearedAt)
    : result;
}

/** True if a change to a diary entry affects what `reconcileCardRow` returns for its rows. */
export function needsCardReconciliation(
  previousEntry: Record<string, unknown>,
  entry: Record<string, unknown>,
): boolean {
  return previousEntry.deletedAt !== entry.deletedAt || previousEntry.clearedAt !== entry.clearedAt;
}
