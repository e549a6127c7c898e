import type { ImportItem } from '../content';

/** About two months of cards, which are saved without a pause that the user would notice. */
const MAX_BATCH_ITEM_COUNT = 60;
/** Characters of JSON. Once encrypted, a batch must stay under Android's 2 MB limit on a value. */
const MAX_BATCH_LENGTH = 200_000;

/** Splits `items` into the batches in which they are stored and applied, in order. */
export function splitImportBatches(items: readonly ImportItem[]): ImportItem[][] {
  const batches: ImportItem[][] = [];
  let batch: ImportItem[] = [];
  let batchLength = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    const isFull =
      batch.length >= MAX_BATCH_ITEM_COUNT || batchLength + itemLength > MAX_BATCH_LENGTH;
    if (batches.length === 0 || isFull) {
      batch = [];
      batchLength = 0;
      batches.push(batch);
    }
    batch.push(item);
    batchLength += itemLength;
  }
  return batches;
}
