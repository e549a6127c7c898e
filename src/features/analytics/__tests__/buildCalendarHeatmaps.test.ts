import { getRangeEndingOn, listDates } from '@midpath/core';
import { buildCalendarHeatmaps } from '../charts/buildCalendarHeatmaps';

it.each([8, 30, 90, 189, 365, 3653])(
  'gives each of %d days its own cell inside a heatmap',
  (dayCount) => {
    const dates = listDates(getRangeEndingOn('2026-03-10', dayCount));

    const positions = buildCalendarHeatmaps({ dates, moods: [] }).flatMap(
      ({ cells, columnCount, rowCount }, index) =>
        cells
          .filter(({ column, row }) => column < columnCount && row < rowCount)
          .map(({ column, row }) => `${index}/${column}/${row}`),
    );

    expect(new Set(positions).size).toBe(dayCount);
  },
);
