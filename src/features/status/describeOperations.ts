import { isCardCollection, type Operation, type RowWrite } from '@midpath/core';
import { formatDate, i18n } from '@/i18n';

function describeWrite({ collection, row }: RowWrite): string {
  return isCardCollection(collection)
    ? i18n.t('status:refused.card', { date: formatDate(String(row.date), 'monthDay') })
    : i18n.t(`status:refused.items.${collection}`);
}

/** Names what `operations` change, such as "a target, the card for Jan 9". */
export function describeOperations(operations: readonly Operation[]): string {
  return [...new Set(operations.flatMap(({ writes }) => writes.map(describeWrite)))].join(', ');
}

export function getOperationCardDate(operation: Operation): string | undefined {
  return operation.writes.find(({ collection }) => collection === 'diaryEntries')?.row.id;
}
