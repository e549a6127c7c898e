import { convertHtmlToText } from '../../journal/html';
import type { SkippedRow } from '../content';
import { memoizeByCell, normalizeCell, trimCellText } from '../csv/cells';
import { listDateOrders, type DateOrder } from '../csv/dates';
import { normalizeHeading } from '../csv/header';
import { listColumnCells, readCsvTable, readDatedRows, type CsvTable } from '../csv/table';
import { ImportFileError } from '../ImportFileError';

export interface DaylioEntry {
  lineNumber: number;
  date: string;
  /** `21:10` or `9:10 pm`, following the file. Text that is not a time is kept as it is. */
  time: string;
  /** Minutes since midnight, or 0 if `time` is not a time. */
  minuteOfDay: number;
  moodName: string;
  activities: string[];
  /** Daylio's sliders, such as "Stress: Low 2/5". */
  scales: string;
  title: string;
  /** Plain text. */
  note: string;
}

export interface DaylioEntries {
  entries: DaylioEntry[];
  skippedRows: SkippedRow[];
}

type DaylioHeading =
  'full date' | 'time' | 'mood' | 'activities' | 'scales' | 'note title' | 'note';

const TIME_PATTERN = /^(\d{1,2})[:.](\d{2})(?::\d{2})?\s*(?:([ap])\.?\s?m\.?)?$/;
/** Daylio's editor has these, and the journal's does not. */
const STRIKETHROUGH_TAG_PATTERN = /<\/?(s|strike|del)>/gi;

/** Returns the index of a column, or -1. */
export function findDaylioColumn({ headings }: CsvTable, heading: DaylioHeading): number {
  return headings.map(normalizeHeading).indexOf(heading);
}

export function isDaylioTable(table: CsvTable): boolean {
  return findDaylioColumn(table, 'full date') >= 0 && findDaylioColumn(table, 'mood') >= 0;
}

function parseTime(cell: string): Pick<DaylioEntry, 'time' | 'minuteOfDay'> {
  const [, hours, minutes, meridiem] = TIME_PATTERN.exec(normalizeCell(cell)) ?? [];
  if (hours === undefined) return { time: trimCellText(cell), minuteOfDay: 0 };
  const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  return {
    time: meridiem
      ? `${Number(hours)}:${minutes} ${meridiem}m`
      : `${hours.padStart(2, '0')}:${minutes}`,
    minuteOfDay: hourOfDay * 60 + Number(minutes),
  };
}

function parseNote(cell: string): string {
  const hasMarkup = cell.includes('<') || cell.includes('&');
  return trimCellText(
    hasMarkup ? convertHtmlToText(cell.replace(STRIKETHROUGH_TAG_PATTERN, '')) : cell,
  );
}

/** Returns the entries in the file's order, which is newest first. */
export function readDaylioEntries(table: CsvTable, dateOrder: DateOrder | null): DaylioEntries {
  function createColumnReader<Value>(
    heading: DaylioHeading,
    parseCell: (cell: string) => Value,
  ): (cells: string[]) => Value {
    const columnIndex = findDaylioColumn(table, heading);
    const parseMemoized = memoizeByCell(parseCell);
    return (cells) => parseMemoized(cells[columnIndex] ?? '');
  }

  const parseName = memoizeByCell(trimCellText);
  const readTime = createColumnReader('time', parseTime);
  const readMoodName = createColumnReader('mood', trimCellText);
  const readActivities = createColumnReader('activities', (cell) =>
    cell.split('|').map(parseName).filter(Boolean),
  );
  const readScales = createColumnReader('scales', trimCellText);
  const readTitle = createColumnReader('note title', trimCellText);
  const readNote = createColumnReader('note', parseNote);

  const dateIndex = findDaylioColumn(table, 'full date');
  const { rows, skippedRows } = readDatedRows(table, dateIndex, dateOrder);
  const entries = rows.map(({ lineNumber, date, cells }) => ({
    lineNumber,
    date,
    time: readTime(cells).time,
    minuteOfDay: readTime(cells).minuteOfDay,
    moodName: readMoodName(cells),
    activities: readActivities(cells),
    scales: readScales(cells),
    title: readTitle(cells),
    note: readNote(cells),
  }));
  return { entries, skippedRows };
}

/**
 * Reads Daylio's CSV export. A date whose day and month could be either way round is skipped.
 * Throws `ImportFileError` if `text` is not such a file.
 */
export function parseDaylioCsv(text: string): DaylioEntries {
  const table = readCsvTable(text);
  if (!isDaylioTable(table)) throw new ImportFileError('noHeader');
  const dateCells = listColumnCells(table, findDaylioColumn(table, 'full date'));
  const [order = null, ...otherOrders] = listDateOrders(dateCells).orders;
  return readDaylioEntries(table, otherOrders.length === 0 ? order : null);
}
