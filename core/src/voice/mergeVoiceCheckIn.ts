import { buildEmptyEntryFields, buildEmptySkillFields, type SkillItem } from '../card/edits';
import { reconcileCardRow } from '../card/merge';
import { mergeSkillRating } from '../card/ratings';
import { getEntryItemId, type VoiceCheckIn } from '../card/schemas';
import { MINUTE_MS } from '../dates';
import { isLiveRow, isTombstone, type ServerRow } from '../rows/row';

/** Per skill and day. */
export const MAX_VOICE_CHECK_IN_COUNT = 20;
/** A repeat of the last check-in within this time, with no effect on the rating, is a retry. */
const RETRY_WINDOW_MS = 2 * MINUTE_MS;

interface CheckInContext {
  uid: string;
  date: string;
  now: number;
}

export interface VoiceMergeInput extends CheckInContext {
  storedEntry: ServerRow | undefined;
  ratings: { skill: SkillItem; rating: number; storedRow: ServerRow | undefined }[];
}

export type VoiceMergeResult =
  { status: 'cardDeleted' } | { status: 'merged'; entry: ServerRow; skillRows: ServerRow[] };

/** A new row has no edit times, so any edit from a phone wins over its fields. */
function getOrCreateRow(
  storedRow: ServerRow | undefined,
  { uid, now }: CheckInContext,
  id: string,
  fields: object,
): ServerRow {
  if (storedRow && !isTombstone(storedRow)) return storedRow;
  return {
    ...fields,
    id,
    userId: uid,
    createdAt: now,
    updatedAt: 0,
    deletedAt: null,
    fieldUpdatedAt: {},
  };
}

/** Drops only a check-in that a later one equals or exceeds, so an offline phone still merges the highest. */
function limitCheckIns(checkIns: VoiceCheckIn[]): VoiceCheckIn[] {
  if (checkIns.length <= MAX_VOICE_CHECK_IN_COUNT) return checkIns;
  const redundantIndex = checkIns.findIndex(({ rating }, index) =>
    checkIns.slice(index + 1).some((laterCheckIn) => laterCheckIn.rating >= rating),
  );
  return checkIns.filter((_, index) => index !== redundantIndex);
}

function appendCheckIn(row: ServerRow, rating: number, now: number): ServerRow {
  const checkIns = row.voiceCheckIns as VoiceCheckIn[];
  const previousRating = row.rating as number | null;
  const mergedRating = mergeSkillRating(previousRating, rating);
  const lastCheckIn = checkIns[checkIns.length - 1];
  const isRepeat =
    lastCheckIn?.rating === rating && now - lastCheckIn.checkedInAt < RETRY_WINDOW_MS;
  if (isRepeat && mergedRating === previousRating) return row;

  const checkedInAt = Math.max(now, (lastCheckIn?.checkedInAt ?? 0) + 1);
  const voiceCheckIns = limitCheckIns([...checkIns, { rating, previousRating, checkedInAt }]);
  return { ...row, rating: mergedRating, voiceCheckIns };
}

/**
 * Returns the card's entry and one row per item of `ratings`, in order. Each skill takes the higher
 * rating. No `updatedAt` changes, so a check-in never displaces an offline edit.
 */
export function mergeVoiceCheckIn({
  storedEntry,
  ratings,
  ...context
}: VoiceMergeInput): VoiceMergeResult {
  const { date, now } = context;
  const entry = getOrCreateRow(storedEntry, context, date, {
    ...buildEmptyEntryFields(date),
    source: 'voice',
  });
  if (!isLiveRow(entry)) return { status: 'cardDeleted' };

  // Release 1.0 discards the check-ins before `clearedAt`, which is a phone's estimate of the server's clock.
  const checkInTime = Math.max(now, Number(entry.clearedAt ?? 0) + 1);
  const skillRows = ratings.map(({ skill, rating, storedRow }) => {
    const id = getEntryItemId(date, skill.id);
    const row = getOrCreateRow(storedRow, context, id, buildEmptySkillFields(date, skill));
    return reconcileCardRow('entrySkills', appendCheckIn(row, rating, checkInTime), entry);
  });
  const source = entry.source === 'voice' ? 'voice' : 'merged';
  return { status: 'merged', entry: { ...entry, source }, skillRows };
}
