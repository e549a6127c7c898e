import {
  DAY_MS,
  getEntryItemId,
  isEqualValue,
  mergeVoiceCheckIn,
  type ServerRow,
  type SkillItem,
} from '@midpath/core';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { computeSha256 } from '../shared/computeSha256';
import { getDeletionMarkers } from '../shared/deletionMarkers';
import { addSyncedAt, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

export interface CheckInRating {
  skill: SkillItem;
  rating: number;
}

interface CheckIn {
  uid: string;
  date: string;
  ratings: CheckInRating[];
  /** A request with this id is applied only once. */
  requestId: string | undefined;
}

const RECEIPT_LIFETIME_MS = 2 * DAY_MS;

function writeChangedRow(
  transaction: Transaction,
  snapshot: DocumentSnapshot | undefined,
  row: ServerRow,
): void {
  if (snapshot && !isEqualValue(snapshot.data(), row))
    transaction.set(snapshot.ref, addSyncedAt(row));
}

/** Merges `ratings` into the card of `date`, in one transaction. */
export function saveCheckIn(
  { database, getNow }: ServerContext,
  { uid, date, ratings, requestId }: CheckIn,
): Promise<'saved' | 'cardDeleted' | 'accountDeleted'> {
  return database.runTransaction(async (transaction) => {
    const now = getNow();
    const receiptReference = database.doc(
      `voiceReceipts/${computeSha256(JSON.stringify([uid, requestId]))}`,
    );
    const [deletionMarker, receipt, entry, ...skillRows] = await transaction.getAll(
      getDeletionMarkers(database).doc(uid),
      receiptReference,
      getRowReference(database, uid, 'diaryEntries', date),
      ...ratings.map(({ skill }) =>
        getRowReference(database, uid, 'entrySkills', getEntryItemId(date, skill.id)),
      ),
    );
    if (deletionMarker?.exists) return 'accountDeleted';
    if (receipt?.exists) return 'saved';

    const result = mergeVoiceCheckIn({
      uid,
      date,
      now,
      storedEntry: entry?.data() as ServerRow | undefined,
      ratings: ratings.map((item, index) => ({
        ...item,
        storedRow: skillRows[index]?.data() as ServerRow | undefined,
      })),
    });
    if (result.status === 'cardDeleted') return 'cardDeleted';

    writeChangedRow(transaction, entry, result.entry);
    result.skillRows.forEach((row, index) => writeChangedRow(transaction, skillRows[index], row));
    if (requestId) {
      transaction.create(receiptReference, {
        uid,
        deleteAfter: Timestamp.fromMillis(now + RECEIPT_LIFETIME_MS),
      });
    }
    return 'saved';
  });
}
