import type { SkippedRow, SkipReason } from '../content';
import { ImportFileError } from '../ImportFileError';
import { memoizeByCell } from './cells';
import { isDateCell, parseDateCell, type DateOrder } from './dates';
import { findHeaderRow, findHighestScoring, hasDateCell, listHeadings, listUnits } from './header';
import { parseCsvRows, type CsvRow } from './rows';

export const MAX_CSV_ROW_COUNT = 100_000;
export const MAX_CSV_COLUMN_COUNT = 1000;
/** The header and the date column are looked for in this many rows. */
export const SAMPLE_ROW_COUNT = 50;

const SAMPLE_LENGTH = 200_000;
const DELIMITERS = [',', ';', '\t'];

export interface CsvTable {
  headings: string[];
  rows: CsvRow[];
  skippedRows: SkippedRow[];
}

export type DatedCsvRow = CsvRow & { date: string };

/** Papa's own guess is misled by a title and by decimal commas. The right delimiter isolates the dates. */
function findDelimiter(text: string): string {
  const delimiter = findHighestScoring(DELIMITERS, (candidate) => {
    const { rows } = parseCsvRows(text.slice(0, SAMPLE_LENGTH), candidate, SAMPLE_ROW_COUNT);
    const splitRows = rows.filter(({ cells }) => cells.length > 1);
    return splitRows.filter(hasDateCell).length * SAMPLE_ROW_COUNT + splitRows.length;
  });
  return delimiter ?? ',';
}

function parseAllRows(fileText: string): CsvRow[] {
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const { rows, isTruncated, malformedLineNumber } = parseCsvRows(
    text,
    findDelimiter(text),
    MAX_CSV_ROW_COUNT,
  );
  if (rows.length === 0) throw new ImportFileError('empty');
  if (isTruncated || rows.some(({ cells }) => cells.length > MAX_CSV_COLUMN_COUNT))
    throw new ImportFileError('tooManyCells');
  // After an unpaired quote, Papa reads the following rows as part of one cell.
  if (malformedLineNumber) throw new ImportFileError('unclosedQuote', malformedLineNumber);
  return rows;
}

/** Finds the table in a CSV file as a person or a spreadsheet saved it. Throws `ImportFileError`. */
export function readCsvTable(text: string): CsvTable {
  const allRows = parseAllRows(text);
  const headerRow = findHeaderRow(allRows.slice(0, SAMPLE_ROW_COUNT));
  if (!headerRow) throw new ImportFileError('noHeader');
  const headerIndex = allRows.indexOf(headerRow);
  const units = listUnits(allRows[headerIndex + 1]);
  const unitRow = units.some(Boolean) ? allRows[headerIndex + 1] : undefined;
  const headings = listHeadings(headerRow, allRows[headerIndex - 1]).map((heading, index) =>
    units[index] && !heading.includes(`(${units[index]})`)
      ? `${heading} (${units[index]})`
      : heading,
  );

  const table: CsvTable = { headings, rows: [], skippedRows: [] };
  for (const row of allRows) {
    const { lineNumber, cells } = row;
    if (row === unitRow) continue;
    // A sheet can repeat its header for each week.
    if (cells.every((cell, index) => cell === headerRow.cells[index])) continue;
    if (lineNumber < headerRow.lineNumber) {
      if (hasDateCell(row)) table.skippedRows.push({ lineNumber, reason: 'aboveHeader' });
    } else if (cells.slice(headings.length).some((cell) => cell.trim() !== '')) {
      table.skippedRows.push({ lineNumber, reason: 'extraCells' });
    } else {
      table.rows.push(row);
    }
  }
  return table;
}

export function listColumnCells({ rows }: CsvTable, columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '');
}

function getDateSkipReason(cell: string, order: DateOrder | null): SkipReason {
  if (cell === '') return 'missingDate';
  return order === null && isDateCell(cell) ? 'ambiguousDate' : 'invalidDate';
}

/** Returns the rows that have a date in the column at `dateIndex`, and every skipped row of `table`. */
export function readDatedRows(
  table: CsvTable,
  dateIndex: number,
  order: DateOrder | null,
): { rows: DatedCsvRow[]; skippedRows: SkippedRow[] } {
  const parseDate = memoizeByCell((cell) => parseDateCell(cell, order));
  const rows: DatedCsvRow[] = [];
  const skippedRows = [...table.skippedRows];
  for (const { lineNumber, cells } of table.rows) {
    const cell = cells[dateIndex]?.trim() ?? '';
    const date = parseDate(cell);
    if (date !== null) rows.push({ lineNumber, cells, date });
    else skippedRows.push({ lineNumber, reason: getDateSkipReason(cell, order), excerpt: cell });
  }
  return { rows, skippedRows };
}
