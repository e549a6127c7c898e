import { escapeHtml, getWeekday, WEEK_DAY_COUNT, type CardTable } from '@midpath/core';
import { formatDate, formatWeekday, getCachedText } from '@/i18n';
import type { PdfBlock, PdfLine } from '@/pdf/paginateBlocks';
import { CONTENT_WIDTH } from '@/pdf/paper';
import { buildTextBlocks } from '@/pdf/textBlocks';
import { wrapText } from '@/pdf/wrapText';
import { buildGridSections, type GridCell, type GridRow } from '../grid/gridSections';

// Lengths are in CSS points.
const FONT_SIZE = 8.5;
const LINE_HEIGHT = 10.5;
const CELL_PADDING = 0.75;
const BORDER_WIDTH = 0.75;
const DAY_COLUMN_WIDTH = 38;
const LABEL_PADDING = 4;
const TABLE_MARGIN = 6;
const LABEL_WIDTH =
  CONTENT_WIDTH - WEEK_DAY_COUNT * DAY_COLUMN_WIDTH - 2 * (LABEL_PADDING + BORDER_WIDTH);

/** Grays only, with the darkest kept for urges. Weight or a ring repeats each fill, for a photocopier. */
export const GRID_CSS = `
  .grid {
    width: 100%;
    margin-top: ${TABLE_MARGIN}pt;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: ${FONT_SIZE}pt;
    line-height: ${LINE_HEIGHT}pt;
  }
  .grid th, .grid td { padding: ${CELL_PADDING}pt 0; border: ${BORDER_WIDTH}pt solid #aaa; text-align: center; }
  .grid th:first-child { padding: ${CELL_PADDING}pt ${LABEL_PADDING}pt; font-weight: 400; text-align: left; }
  .grid th + th, .grid td { width: ${DAY_COLUMN_WIDTH}pt; white-space: nowrap; }
  .grid .section th { font-size: 7pt; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase; }
  .unanswered { color: #666; }
  .shade-1 { background: #f4f4f4; }
  .shade-2 { background: #e6e6e6; }
  .shade-3 { background: #d2d2d2; }
  .shade-4 { background: #bcbcbc; font-weight: 700; }
  .shade-5 { background: #a4a4a4; font-weight: 700; }
  .urges .shade-4 { background: #606060; color: #fff; }
  .urges .shade-5 { background: #333; color: #fff; }
  .grid b { padding: 0 4pt; border: 1.25pt solid #111; border-radius: 6pt; background: #fff; color: #111; }`;

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING + BORDER_WIDTH;
}

function renderCell(cell: GridCell | null): string {
  if (!cell) return '<td class="unanswered">–</td>';
  return `<td class="shade-${cell.shade}">${cell.isActed ? `<b>${cell.text}</b>` : cell.text}</td>`;
}

function buildAnswerLine({ label, cells }: GridRow, sectionName: string): PdfLine {
  return {
    html: `<tr class="${sectionName}"><th dir="auto">${escapeHtml(label)}</th>${cells.map(renderCell).join('')}</tr>`,
    height: getRowHeight(wrapText(label, LABEL_WIDTH / FONT_SIZE).length),
  };
}

function buildSectionLine(title: string, dayCount: number): PdfLine {
  return {
    html: `<tr class="section"><th colspan="${dayCount + 1}">${title}</th></tr>`,
    height: getRowHeight(1),
  };
}

export function buildGridBlock(table: CardTable): PdfBlock {
  const dayHeadings = table.dates.map(
    (date) => `<th>${formatWeekday(getWeekday(date), 'short')} ${formatDate(date, 'day')}</th>`,
  );
  return {
    openingHtml: `<table class="grid"><thead><tr><th></th>${dayHeadings.join('')}</tr></thead><tbody>`,
    closingHtml: '</tbody></table>',
    frameHeight: TABLE_MARGIN + getRowHeight(1) + BORDER_WIDTH,
    lines: buildGridSections(table).flatMap(({ name, rows }) => [
      ...(name === 'mood'
        ? []
        : [buildSectionLine(getCachedText(`week:sections.${name}`), table.dates.length)]),
      ...rows.map((row) => buildAnswerLine(row, name)),
    ]),
    keepsWithNext: true,
  };
}

export function buildLegendBlocks(): PdfBlock[] {
  const describeScale = (labels: readonly string[]): string =>
    labels.map((label, rating) => `${rating}\u00A0${label.toLowerCase()}`).join(' · ');
  const legend = getCachedText('dataExport:document.legend', {
    moodScale: describeScale(getCachedText('moodLabels', { returnObjects: true })),
    skillScale: describeScale(getCachedText('skillRatingLabels', { returnObjects: true })),
  });
  return buildTextBlocks('caption', legend);
}
