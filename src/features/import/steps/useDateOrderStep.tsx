import {
  listColumnCells,
  listDateOrders,
  parseDateCell,
  type CsvTable,
  type DateOrder,
} from '@midpath/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, OptionRow, Text, VStack } from '@/components/ui';
import { formatDate } from '@/i18n';
import type { ImportStep } from './StepSequence';

/** Returns the order of the dates at `dateIndex`, with the step that asks for it if they allow several. */
export function useDateOrderStep(
  table: CsvTable,
  dateIndex: number,
): { dateOrder: DateOrder | null; dateStep: ImportStep | false } {
  const { t } = useTranslation('dataImport');
  const [chosenOrder, setChosenOrder] = useState<DateOrder | null>(null);
  const { orders, exampleCell } = useMemo(
    () => listDateOrders(listColumnCells(table, dateIndex)),
    [table, dateIndex],
  );
  if (exampleCell === undefined) return { dateOrder: orders[0] ?? null, dateStep: false };

  const dateOrder = orders.find((order) => order === chosenOrder) ?? null;
  const content = (
    <>
      <Card style={{ gap: 0, alignItems: 'center' }}>
        <Text variant="overline" tone="secondary">
          {t('dates.example')}
        </Text>
        <Text variant="figure" align="center">
          {exampleCell.trim()}
        </Text>
      </Card>
      <VStack role="radiogroup" aria-label={t('dates.title')} gap="md">
        {orders.map((order) => {
          const date = parseDateCell(exampleCell, order);
          return (
            <OptionRow
              key={order}
              isCard
              label={t(`dates.orders.${order}`)}
              description={date ? formatDate(date, 'monthDayYear') : t('dates.notADate')}
              isSelected={order === dateOrder}
              onPress={() => setChosenOrder(order)}
            />
          );
        })}
      </VStack>
    </>
  );
  return { dateOrder, dateStep: { name: 'dates', isComplete: dateOrder !== null, content } };
}
