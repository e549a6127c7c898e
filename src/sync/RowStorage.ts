import { isTombstone, type CollectionName, type UntypedRow } from '@midpath/core';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { getPartition } from './partitions';

export interface CollectionRow {
  collection: CollectionName;
  row: UntypedRow;
}

/** Rows with long text get a key each, so that no value nears Android's 2 MB limit. */
const KEY_PER_ROW_COLLECTIONS: CollectionName[] = [
  'journalEntries',
  'skills',
  'crisisItems',
  'unmergedTexts',
];

function getShardKey({ collection, row }: CollectionRow): string {
  const partitionKey = `${collection}/${getPartition(collection, row)}`;
  return KEY_PER_ROW_COLLECTIONS.includes(collection) ? `${partitionKey}/${row.id}` : partitionKey;
}

/** Launch parses every key, and on Hermes `split` costs several times as much as these slices. */
export function parseShardKey(key: string): {
  collection: CollectionName;
  partition: string;
  id: string;
} {
  const partitionStart = key.indexOf('/') + 1;
  const partitionEnd = key.includes('/', partitionStart) ? key.lastIndexOf('/') : key.length;
  return {
    collection: key.slice(0, partitionStart - 1) as CollectionName,
    partition: key.slice(partitionStart, partitionEnd),
    id: key.slice(partitionEnd + 1),
  };
}

/** The rows that the server has confirmed, in shards. Unconfirmed edits are in `WriteQueue`. */
export class RowStorage {
  constructor(private readonly storage: EncryptedStorage) {}

  async readPartitions(
    shouldRead: (collection: CollectionName, partition: string) => boolean,
  ): Promise<CollectionRow[]> {
    const keys = (await this.storage.listKeys()).filter((key) => {
      const { collection, partition } = parseShardKey(key);
      return shouldRead(collection, partition);
    });
    const shards = await this.storage.readValues<UntypedRow[]>(keys);
    return [...shards].flatMap(([key, rows]) => {
      const { collection } = parseShardKey(key);
      return rows.map((row) => ({ collection, row }));
    });
  }

  /** Stores `rows`, and removes those that are tombstones. A shard that cannot be read is not written. */
  async writeRows(rows: readonly CollectionRow[]): Promise<void> {
    const storedShards = await this.storage.readValues<UntypedRow[]>([
      ...new Set(rows.map(getShardKey)),
    ]);
    const shards = new Map<string, Map<string, UntypedRow>>();
    for (const collectionRow of rows) {
      const key = getShardKey(collectionRow);
      const shard = shards.get(key) ?? new Map(storedShards.get(key)?.map((row) => [row.id, row]));
      shards.set(key, shard);
      const { row } = collectionRow;
      if (isTombstone(row)) shard.delete(row.id);
      else shard.set(row.id, row);
    }

    const entries = Array.from(shards, ([key, shard]) => [key, [...shard.values()]] as const);
    const emptyKeys = entries.filter(([, shardRows]) => shardRows.length === 0).map(([key]) => key);
    await this.storage.writeValues(entries.filter(([, shardRows]) => shardRows.length > 0));
    await this.storage.removeValues([...emptyKeys, ...(await this.listFormerJournalKeys(rows))]);
  }

  /** A journal entry is the only row whose date, and so whose key, can change. */
  private async listFormerJournalKeys(rows: readonly CollectionRow[]): Promise<string[]> {
    const journalRows = rows.filter(({ collection }) => collection === 'journalEntries');
    if (journalRows.length === 0) return [];
    const currentKeys = new Map(
      journalRows.map((journalRow) => [journalRow.row.id, getShardKey(journalRow)]),
    );
    return (await this.storage.listKeys()).filter((key) => {
      const { collection, id } = parseShardKey(key);
      return collection === 'journalEntries' && currentKeys.has(id) && currentKeys.get(id) !== key;
    });
  }
}
