import type { ActivityItem, SkillItem, TargetItem } from '../../card/edits';
import { isBlankCell, normalizeCell, parseNumber, parseYesOrNo } from '../csv/cells';
import { isDateCell } from '../csv/dates';
import { findDateColumn } from '../csv/header';
import { listColumnCells, SAMPLE_ROW_COUNT, type CsvTable } from '../csv/table';
import { ImportFileError } from '../ImportFileError';
import type { SourceUnit } from '../newItems';

export interface NumberRange {
  min: number;
  max: number;
}

/** A column that has at least one value. */
export interface SpreadsheetColumn {
  /** Its index among a row's cells. */
  index: number;
  heading: string;
  /** Its first few distinct values. */
  sampleValues: string[];
  /** The scale that the heading states, such as "(0–10)". */
  statedRange: NumberRange | null;
  /** Its lowest and highest numbers. */
  valueRange: NumberRange | null;
  hasFractions: boolean;
  /** True if it has words or marks for yes and no, and no number but 0 and 1. */
  isYesOrNo: boolean;
}

export interface Spreadsheet {
  table: CsvTable;
  columns: SpreadsheetColumn[];
  /** The `index` of the column that looks most like the cards' dates. */
  dateIndex: number;
}

/** What a column's values become. */
export type ColumnMatch =
  | { role: 'ignored' | 'date' | 'mood' | 'note' }
  | { role: 'target' | 'acted' | 'count'; target: TargetItem }
  | { role: 'skill'; skill: SkillItem }
  | { role: 'activity'; activity: ActivityItem; unit: SourceUnit };

export type ColumnRole = ColumnMatch['role'];

export interface MatchedColumn {
  column: SpreadsheetColumn;
  match: ColumnMatch;
}

const SAMPLE_VALUE_COUNT = 4;
/** A longer cell is text, so it is not tested for a number. */
const MAX_VALUE_LENGTH = 40;
const RANGE_PATTERN = /(?:^|[^\w-])(-?\d+) ?(?:[-–—]|to) ?\+?(\d+)/g;
const MAXIMUM_PATTERN = /(?:out of|(?:^|\D)\/) ?(\d+)/;

/** Reads the last range in `heading`, since a label can have numbers of its own. */
function parseStatedRange(heading: string): NumberRange | null {
  const text = normalizeCell(heading)
    .replace(/(\d)_(\d)/, '$1-$2')
    .replace(/_/g, ' ');
  const [, min = 0, max = MAXIMUM_PATTERN.exec(text)?.[1]] =
    [...text.matchAll(RANGE_PATTERN)].pop() ?? [];
  return Number(min) < Number(max) ? { min: Number(min), max: Number(max) } : null;
}

function describeColumn(table: CsvTable, heading: string, index: number): SpreadsheetColumn {
  const values = [...new Set(listColumnCells(table, index).map((cell) => cell.trim()))].filter(
    (value) => value !== '',
  );
  const shortValues = values.filter(
    (value) => value.length <= MAX_VALUE_LENGTH && !isBlankCell(value),
  );
  const numbers = shortValues
    .map(parseNumber)
    .filter((number) => number !== null)
    .sort((left, right) => left - right);
  const [min, max] = [numbers[0], numbers[numbers.length - 1]];
  return {
    index,
    heading,
    sampleValues: values.slice(0, SAMPLE_VALUE_COUNT),
    statedRange: parseStatedRange(heading),
    valueRange: min === undefined || max === undefined ? null : { min, max },
    hasFractions: !numbers.every(Number.isInteger),
    isYesOrNo:
      numbers.every((number) => number === 0 || number === 1) &&
      shortValues.some((value) => parseNumber(value) === null && parseYesOrNo(value) !== null),
  };
}

/** True if `column` can be a column of ticks: it has yes and no, or no number above 1. */
export function isBinaryColumn({
  isYesOrNo,
  valueRange,
  hasFractions,
}: SpreadsheetColumn): boolean {
  return isYesOrNo || (valueRange !== null && valueRange.max <= 1 && !hasFractions);
}

/** Throws `ImportFileError` unless `table` has a column of dates. */
export function readSpreadsheet(table: CsvTable): Spreadsheet {
  const dateIndex = findDateColumn(table.headings, table.rows.slice(0, SAMPLE_ROW_COUNT));
  if (dateIndex < 0) throw new ImportFileError('noDates');
  // A row of totals must not make a column look like another scale.
  const rows = table.rows.filter(({ cells }) => isDateCell(cells[dateIndex] ?? ''));
  const columns = table.headings
    .map((heading, index) => describeColumn({ ...table, rows }, heading, index))
    .filter(({ sampleValues }) => sampleValues.length > 0);
  return { table, columns, dateIndex };
}
