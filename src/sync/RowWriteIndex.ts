import type { CollectionName, Operation, RowWrite } from '@midpath/core';

/** `sequences` is ascending, and has the sequence of the write at the same index. */
interface RowWrites {
  sequences: number[];
  writes: RowWrite[];
}

/** The queued writes of each row, in order. */
export class RowWriteIndex {
  private readonly rowsByCollection: Partial<Record<CollectionName, Map<string, RowWrites>>> = {};

  listWrites(collection: CollectionName, id: string): readonly RowWrite[] {
    return this.rowsByCollection[collection]?.get(id)?.writes ?? [];
  }

  /** Stored operations can load in any order. */
  addOperation({ sequence, writes }: Operation): void {
    for (const write of writes) {
      const rows = (this.rowsByCollection[write.collection] ??= new Map<string, RowWrites>());
      const row = rows.get(write.row.id);
      if (!row) {
        rows.set(write.row.id, { sequences: [sequence], writes: [write] });
        continue;
      }
      let index = row.sequences.length;
      while ((row.sequences[index - 1] ?? 0) > sequence) index -= 1;
      row.sequences.splice(index, 0, sequence);
      row.writes.splice(index, 0, write);
    }
  }

  removeOperation({ sequence, writes }: Operation): void {
    for (const write of writes) {
      const rows = this.rowsByCollection[write.collection];
      const row = rows?.get(write.row.id);
      const index = row?.sequences.indexOf(sequence) ?? -1;
      if (!row || index === -1) continue;
      row.sequences.splice(index, 1);
      row.writes.splice(index, 1);
      if (row.writes.length === 0) rows?.delete(write.row.id);
    }
  }
}
