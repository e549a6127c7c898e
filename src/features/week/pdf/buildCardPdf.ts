import {
  getRangeOfDates,
  listDates,
  splitIntoWeeks,
  type CardTable,
  type DateRange,
  type SessionTopic,
} from '@midpath/core';
import { formatDate, getCachedText } from '@/i18n';
import type { PdfContent } from '@/pdf/renderPdfHtml';
import type { PdfBlock } from '@/pdf/paginateBlocks';
import { buildTextBlocks } from '@/pdf/textBlocks';
import { buildWeekReport, type WeekSources } from '../buildWeekReport';
import { buildAgendaBlocks } from './agendaBlocks';
import { buildGridBlock, buildLegendBlocks, GRID_CSS } from './gridBlocks';

export interface CardPdfInput extends WeekSources {
  range: DateRange;
  lastWeekday: number;
  includesNotes: boolean;
  /** They go in the last week's agenda. */
  topics: readonly SessionTopic[];
  /** Each follows the week of its date. */
  worksheets: readonly { date: string; blocks: PdfBlock[] }[];
}

function buildNoteBlocks(notes: CardTable['notes']): PdfBlock[] {
  if (notes.length === 0) return [];
  return [
    ...buildTextBlocks('title', getCachedText('week:notes')),
    ...notes.flatMap(({ date, text }) => [
      ...buildTextBlocks('label', formatDate(date, 'long')),
      ...buildTextBlocks('body', text),
    ]),
  ];
}

function describeWeek({ dates, filledDayCount }: CardTable): string {
  const { startDate, endDate } = getRangeOfDates(dates);
  const period = [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, 'monthDayYear'))
    .join(' – ');
  return `${period} · ${getCachedText('week:filledDays', { filledCount: filledDayCount, count: dates.length })}`;
}

/** Each week starts a page with its agenda. Its grid, notes and worksheets follow. */
export function buildCardPdf(input: CardPdfInput): PdfContent {
  const { range, includesNotes, topics, worksheets } = input;
  const legendBlocks = buildLegendBlocks();
  const sections = splitIntoWeeks(listDates(range), range.startDate, input.lastWeekday).map(
    (dates) => {
      const { table, agenda } = buildWeekReport(dates, input);
      const blocks = [
        ...buildTextBlocks('title', getCachedText('week:views.agenda')),
        ...buildAgendaBlocks(agenda, dates.includes(range.endDate) ? topics : []),
        ...buildTextBlocks('title', getCachedText('dataExport:document.gridTitle')),
        buildGridBlock(table),
        ...legendBlocks,
        ...buildNoteBlocks(includesNotes ? table.notes : []),
        ...worksheets
          .filter(({ date }) => dates.includes(date))
          .flatMap((worksheet) => worksheet.blocks),
      ];
      return { subtitle: describeWeek(table), blocks };
    },
  );
  return { title: getCachedText('dataExport:document.title'), sections, css: GRID_CSS };
}
