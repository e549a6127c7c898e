import {
  addDays,
  CARD_COLLECTIONS,
  HOUR_MS,
  WEEK_DAY_COUNT,
  type CardTable,
  type DateRange,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { ChipGroup, HStack, IconButton, RowGroup, VStack } from '@/components/ui';
import { TopicSheet } from '@/features/topics';
import { useRefresh, useResumeAfter, useToday, useWeekRange, type ScreenProps } from '@/hooks';
import { formatDate, formatDateRange, i18n } from '@/i18n';
import { useServices } from '@/services';
import { getToday } from '@/services/device/getToday';
import { useUser } from '@/store';
import { WeekAgenda } from './agenda/WeekAgenda';
import { WeekGrid } from './grid/WeekGrid';
import { WeekNotes } from './grid/WeekNotes';
import { useWeekReport } from './useWeekReport';
import { WeekActions } from './WeekActions';
import { TherapyDayRow } from './WeekdayRows';

const VIEWS = ['agenda', 'grid'] as const;
const COLLECTIONS = [...CARD_COLLECTIONS, 'homeworkItems', 'sessionTopics'] as const;

function describeWeek(week: DateRange, today: string, table: CardTable | undefined): string {
  const year = week.endDate.slice(0, 4);
  const dates = formatDateRange(week);
  const period =
    year < today.slice(0, 4) ? i18n.t('week:periodWithYear', { period: dates, year }) : dates;
  if (!table) return period;
  const counts = { filledCount: table.filledDayCount, count: table.dates.length };
  return `${period} · ${i18n.t('week:filledDays', counts)}`;
}

export function WeekScreen({ route }: ScreenProps<'WeekGrid'>): ReactElement {
  const { t } = useTranslation('week');
  const pullRows = useRefresh(COLLECTIONS);
  const { clock } = useServices();
  const today = useToday();
  const { therapyDay } = useUser();
  const [view, setView] = useState<(typeof VIEWS)[number]>('agenda');
  const [isAddingTopic, setIsAddingTopic] = useState(false);
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? today);
  const week = useWeekRange(selectedDate < today ? selectedDate : today);
  const isCurrentWeek = week.endDate >= today;
  const elapsedRange = isCurrentWeek ? { ...week, endDate: today } : week;
  const { report, ...load } = useWeekReport(elapsedRange, today);
  // An agenda that was left open after one session must not pass for the next one's.
  useResumeAfter(HOUR_MS, () => setSelectedDate(getToday(clock)));

  return (
    <StackScreen
      title={
        therapyDay === null
          ? t('title')
          : t('sessionTitle', { weekday: formatDate(week.endDate, 'weekday') })
      }
      overline={describeWeek(week, today, report?.table)}
      onRefresh={pullRows}
      footer={
        <WeekActions
          range={elapsedRange}
          onAddTopic={view === 'agenda' ? () => setIsAddingTopic(true) : undefined}
        />
      }
    >
      <HStack gap="sm">
        <VStack fill>
          <ChipGroup
            label={t('view')}
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </VStack>
        <IconButton
          isRepeatable
          icon="arrow-back"
          label={t('previousWeek')}
          onPress={() => setSelectedDate(addDays(week.startDate, -1))}
        />
        <IconButton
          isRepeatable
          icon="arrow-forward"
          label={t('nextWeek')}
          disabled={isCurrentWeek}
          onPress={() => setSelectedDate(addDays(week.endDate, WEEK_DAY_COUNT))}
        />
      </HStack>
      <UpdateNotice collections={CARD_COLLECTIONS} range={elapsedRange} />
      <LoadState load={load} skeletonHeights={[100, 100, 160]}>
        {report && view === 'agenda' && (
          <WeekAgenda
            report={report}
            showsTopics={isCurrentWeek}
            onShowGrid={() => setView('grid')}
          />
        )}
        {report && view === 'grid' && (
          <>
            <WeekGrid table={report.table} week={week} today={today} />
            <WeekNotes notes={report.table.notes} />
          </>
        )}
      </LoadState>
      <RowGroup>
        <TherapyDayRow />
      </RowGroup>
      {isAddingTopic && (
        <TopicSheet
          onSaved={() => setSelectedDate(today)}
          onClose={() => setIsAddingTopic(false)}
        />
      )}
    </StackScreen>
  );
}
