import {
  CARD_ITEM_COLLECTIONS,
  isEqualValue,
  reconcileCardRow,
  type ServerRow,
} from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import { addSyncedAt, getRowCollection, getRowReference } from '../shared/rows';

/** Far above what the app puts on a card. The rules cannot count rows, and accounts share this trigger. */
const MAX_ROW_COUNT_PER_COLLECTION = 1000;

/**
 * Copies a card's deletion, restore or replacement to all its rows, including rows that the phone
 * never saw. It reads the current entry, so triggers may run twice or out of order.
 */
export function reconcileCard(database: Firestore, uid: string, date: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entrySnapshot = await transaction.get(
      getRowReference(database, uid, 'diaryEntries', date),
    );
    if (!entrySnapshot.exists) return;
    const entry = entrySnapshot.data() as ServerRow;

    const results = await Promise.all(
      CARD_ITEM_COLLECTIONS.map(async (collection) => ({
        collection,
        snapshot: await transaction.get(
          getRowCollection(database, uid, collection)
            .where('date', '==', date)
            .limit(MAX_ROW_COUNT_PER_COLLECTION),
        ),
      })),
    );
    for (const { collection, snapshot } of results) {
      for (const document of snapshot.docs) {
        const row = document.data() as ServerRow;
        const reconciledRow = reconcileCardRow(collection, row, entry);
        if (!isEqualValue(row, reconciledRow))
          transaction.set(document.ref, addSyncedAt(reconciledRow));
      }
    }
  });
}
