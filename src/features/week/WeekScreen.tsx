import { addDays, type CardTable, type DateRange } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Button, EmptyState, HStack, IconButton, RowGroup, VStack } from '@/components/ui';
import {
  useAppNavigation,
  useCardTable,
  usePaidFeature,
  useToday,
  type ScreenProps,
} from '@/hooks';
import { formatDate, formatDateRange } from '@/i18n';
import { SessionTopics } from './SessionTopics';
import { TherapyDayRow } from './WeekdayRows';
import { useWeekRange } from './useWeekRange';
import { WeekGrid } from './WeekGrid';
import { WeekNotes } from './WeekNotes';

function WeekContent({
  table,
  elapsedRange,
}: {
  table: CardTable;
  elapsedRange: DateRange;
}): ReactElement {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const today = useToday();
  if (table.filledDayCount === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        palette="sky"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action', { weekday: formatDate(elapsedRange.endDate, 'weekday') }),
          variant: 'card',
          onPress: () => navigation.navigate('Card', { date: elapsedRange.endDate }),
        }}
      />
    );
  }
  return (
    <>
      <WeekGrid table={table} today={today} />
      <SessionTopics table={table} range={elapsedRange} />
      <WeekNotes notes={table.notes} />
    </>
  );
}

export function WeekScreen({ route }: ScreenProps<'WeekGrid'>): ReactElement {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const pdfExport = usePaidFeature('pdfExport');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? today);
  const { startDate, endDate } = useWeekRange(selectedDate);
  const { table, ...load } = useCardTable({ startDate, endDate });
  const isCurrentWeek = endDate >= today;
  const lastDate = isCurrentWeek ? today : endDate;
  const elapsedRange = { startDate, endDate: lastDate };
  const nextEndDate = addDays(endDate, table.dates.length);

  const isCurrentYear = lastDate.slice(0, 4) === today.slice(0, 4);
  const period = formatDateRange({ startDate, endDate });
  const overlineParts = [
    isCurrentYear ? period : t('periodWithYear', { period, year: lastDate.slice(0, 4) }),
  ];
  if (load.status === 'ready' && table.filledDayCount > 0) {
    const elapsedDayCount = table.dates.indexOf(lastDate) + 1;
    overlineParts.push(
      t('filledDays', { filledCount: table.filledDayCount, count: elapsedDayCount }),
    );
  }

  return (
    <StackScreen
      footer={
        <Button
          icon={pdfExport.isUnlocked ? 'share-outline' : 'lock-closed-outline'}
          label={t('exportPdf')}
          onPress={() =>
            pdfExport.runIfUnlocked(() => navigation.navigate('ExportPdf', elapsedRange))
          }
        />
      }
    >
      <HStack gap="sm" align="flex-end">
        <VStack fill>
          <ScreenTitle title={t('title')} overline={overlineParts.join(' · ')} />
        </VStack>
        <IconButton
          icon="arrow-back"
          label={t('previousWeek')}
          onPress={() => setSelectedDate(addDays(startDate, -1))}
        />
        <IconButton
          icon="arrow-forward"
          label={t('nextWeek')}
          disabled={isCurrentWeek}
          onPress={() => setSelectedDate(nextEndDate < today ? nextEndDate : today)}
        />
      </HStack>
      <LoadState load={load} skeletonHeights={[360, 100]}>
        <WeekContent table={table} elapsedRange={elapsedRange} />
      </LoadState>
      <RowGroup>
        <TherapyDayRow />
      </RowGroup>
    </StackScreen>
  );
}
