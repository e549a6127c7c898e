import { getRangeOfDates, getWeekday, WEEK_DAY_COUNT, type CardTable } from '@midpath/core';
import type { HeatmapCell, HeatmapProps } from '@/components/charts';
import { formatDate, formatWeekday, listWeekdays } from '@/i18n';

/** Up to this many weeks are rows, as in a month's calendar. More are columns. */
const MAX_WEEK_ROW_COUNT = 9;
const MAX_COLUMN_COUNT = 27;
/** A month's name needs this many columns before the next name or the right edge. */
const MIN_LABEL_COLUMN_COUNT = 3;
const MAX_YEARLESS_DAY_COUNT = 366;

interface CalendarDay extends HeatmapCell {
  date: string;
}

/** With `showsYears`, the first month and January also have their year. */
function listMonthLabels(
  days: CalendarDay[],
  columnCount: number,
  showsYears: boolean,
): HeatmapProps['columnLabels'] {
  const monthStarts = days.filter(({ date }, index) => index === 0 || date.endsWith('-01'));
  return monthStarts
    .filter(
      ({ column }, index) =>
        (monthStarts[index + 1]?.column ?? columnCount) - column >= MIN_LABEL_COLUMN_COUNT,
    )
    .map(({ column, date }, index) => {
      const isYear = showsYears && (index === 0 || date.includes('-01-'));
      return {
        column,
        text: isYear
          ? `${formatDate(date, 'month')} ’${date.slice(2, 4)}`
          : formatDate(date, 'month'),
      };
    });
}

/** Lays out each day's mood by week. A long range takes several heatmaps, oldest first. */
export function buildCalendarHeatmaps({
  dates,
  moods,
}: Pick<CardTable, 'dates' | 'moods'>): HeatmapProps[] {
  const weekdays = listWeekdays();
  const startOffset = weekdays.indexOf(getWeekday(getRangeOfDates(dates).startDate));
  const weekCount = Math.ceil((startOffset + dates.length) / WEEK_DAY_COUNT);
  const days = dates.map((date, dayIndex) => ({
    date,
    column: Math.floor((startOffset + dayIndex) / WEEK_DAY_COUNT),
    row: (startOffset + dayIndex) % WEEK_DAY_COUNT,
    rating: moods[dayIndex] ?? null,
  }));

  if (weekCount <= MAX_WEEK_ROW_COUNT) {
    return [
      {
        cells: days.map(({ column, row, rating }) => ({ column: row, row: column, rating })),
        columnCount: WEEK_DAY_COUNT,
        rowCount: weekCount,
        columnLabels: weekdays.map((weekday, column) => ({
          column,
          text: formatWeekday(weekday, 'short'),
        })),
      },
    ];
  }

  const heatmapCount = Math.ceil(weekCount / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(weekCount / heatmapCount);
  const getStartIndex = (heatmapIndex: number): number =>
    Math.max(0, heatmapIndex * columnCount * WEEK_DAY_COUNT - startOffset);
  return Array.from({ length: heatmapCount }, (_, heatmapIndex) => {
    const cells = days
      .slice(getStartIndex(heatmapIndex), getStartIndex(heatmapIndex + 1))
      .map((day) => ({ ...day, column: day.column % columnCount }));
    const columnLabels = listMonthLabels(cells, columnCount, dates.length > MAX_YEARLESS_DAY_COUNT);
    return { cells, columnCount, rowCount: WEEK_DAY_COUNT, columnLabels };
  });
}
