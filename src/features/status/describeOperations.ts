import {
  getRowName,
  isCardCollection,
  type EditableCollection,
  type Operation,
  type RowWrite,
} from '@midpath/core';
import { formatDate, i18n } from '@/i18n';

/** Names a row by its kind, such as "a target" or "the card for Jan 9". */
export function describeRow(collection: EditableCollection, date: unknown): string {
  return isCardCollection(collection)
    ? i18n.t('status:refused.card', { date: formatDate(String(date), 'monthDay') })
    : i18n.t(`status:refused.items.${collection}`);
}

function describeWrite({ collection, row }: RowWrite): string {
  const item = describeRow(collection, row.date);
  const name = isCardCollection(collection) ? undefined : getRowName(row);
  return name === undefined ? item : i18n.t('status:refused.namedItem', { item, name });
}

export function describeOperations(operations: readonly Operation[]): string {
  return [...new Set(operations.flatMap(({ writes }) => writes.map(describeWrite)))].join(', ');
}

export function getOperationCardDate(operation: Operation): string | undefined {
  return operation.writes.find(({ collection }) => collection === 'diaryEntries')?.row.id;
}
