import { getRowKey, isTextField, type Operation, type RowWrite } from '@midpath/core';

/** Format 1 stores one operation per value, under its sequence. */
export function isFormat1QueueKey(key: string): boolean {
  return !key.includes('/');
}

/** Gives each text edit the text that it was based on, where an earlier queued edit shows it. */
export function migrateFormat1Queue(operations: readonly Operation[]): Operation[] {
  const textsByRow = new Map<string, Record<string, unknown>>();

  function migrateWrite(write: RowWrite): RowWrite {
    const textFields = write.changedFields.filter((field) => isTextField(write.collection, field));
    if (textFields.length === 0) return write;
    const rowKey = getRowKey(write.collection, write.row.id);
    const baseValues = textsByRow.get(rowKey);
    textsByRow.set(rowKey, {
      ...baseValues,
      ...Object.fromEntries(textFields.map((field) => [field, write.row[field]])),
    });
    return { ...write, baseValues };
  }

  return [...operations]
    .sort((left, right) => left.sequence - right.sequence)
    .map((operation) => ({
      ...operation,
      writes: operation.writes.map(migrateWrite),
    }));
}
