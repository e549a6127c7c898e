import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { addDays, isLocalDate } from '../../dates';
import { normalizeCell } from './cells';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const FIELDS_BY_ORDER: Record<DateOrder, string> = {
  dayFirst: 'DMY',
  monthFirst: 'MDY',
  yearFirst: 'YMD',
};

/** An earlier date is a typing error, or a spreadsheet's zero. */
const MIN_DATE = '1950-01-01';
/** A spreadsheet stores a date as the number of days since this one. */
const SERIAL_EPOCH_DATE = '1899-12-30';
const MAX_DATE_CELL_LENGTH = 60;

/** Returns the day, month and year as written, without a weekday, a time or "th". */
function splitDate(cell: string): string[] {
  if (cell.length > MAX_DATE_CELL_LENGTH) return [];
  return normalizeCell(cell)
    .replace(/(t|\s|\sat\s)\d{1,2}:\d{2}.*$/, '')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1 $2 $3')
    .split(/[\s,./()-]+/)
    .filter(Boolean);
}

/** Returns the order that a month's name or a leading four-digit year shows. */
function findEvidentOrder([first = '', second = '']: string[]): DateOrder | null {
  if (/^\d{4}$/.test(first)) return 'yearFirst';
  if (/^\D/.test(first)) return 'monthFirst';
  return /^\D/.test(second) ? 'dayFirst' : null;
}

/** Returns a part of a date as dayjs's strict mode expects it, with its format token. */
function convertDatePart(part: string, field: string): { text: string; token: string } {
  if (field === 'Y') return { text: part, token: part.length === 2 ? 'YY' : 'YYYY' };
  if (field === 'M' && /^\D/.test(part))
    return { text: part.charAt(0).toUpperCase() + part.slice(1, 3), token: 'MMM' };
  return { text: part.replace(/^0/, ''), token: field };
}

function parseDateParts(parts: string[], assumedOrder: DateOrder | null): string | null {
  if (/^[2-5]\d{4}$/.test(parts.join(' '))) return addDays(SERIAL_EPOCH_DATE, Number(parts[0]));
  const order = findEvidentOrder(parts) ?? assumedOrder;
  if (parts.length !== 3 || order === null) return null;
  const converted = parts.map((part, index) =>
    convertDatePart(part, FIELDS_BY_ORDER[order].charAt(index)),
  );
  dayjs.extend(customParseFormat);
  const date = dayjs(
    converted.map(({ text }) => text).join(' '),
    converted.map(({ token }) => token).join(' '),
    true,
  );
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/** Returns the `YYYY-MM-DD` date in `cell`. With a null `order`, a date such as 3/4/2026 is null. */
export function parseDateCell(cell: string, order: DateOrder | null): string | null {
  const date = isLocalDate(cell) ? cell : parseDateParts(splitDate(cell), order);
  return date !== null && date >= MIN_DATE ? date : null;
}

export function isDateCell(cell: string): boolean {
  return /\d\d/.test(cell) && DATE_ORDERS.some((order) => parseDateCell(cell, order) !== null);
}

export interface DateOrderCandidates {
  /** With more than one, the user must choose. */
  orders: DateOrder[];
  /** A cell that the orders read differently. */
  exampleCell: string | undefined;
}

type DateReading = (string | null)[];

/** True if `reading` has a date wherever `otherReading` has one. */
function coversReading(reading: DateReading, otherReading: DateReading): boolean {
  return otherReading.every((date, index) => date === null || reading[index] !== null);
}

/** Returns the orders that a column of dates can have. An order is ruled out if another reads all its dates and more. */
export function listDateOrders(cells: readonly string[]): DateOrderCandidates {
  const numericCells = [...new Set(cells)].filter((cell) => parseDateCell(cell, null) === null);
  const readings = DATE_ORDERS.map((order) => ({
    order,
    dates: numericCells.map((cell) => parseDateCell(cell, order)),
  }));
  const candidates = readings.filter(({ dates }, index) =>
    readings.every(({ dates: otherDates }, otherIndex) => {
      const isRuledOut = coversReading(otherDates, dates) && !coversReading(dates, otherDates);
      const isDuplicate = otherIndex < index && otherDates.join() === dates.join();
      return !isRuledOut && !isDuplicate;
    }),
  );

  const distinctDates = numericCells.map(
    (_, index) => new Set(candidates.map(({ dates }) => dates[index])),
  );
  const differingCells = numericCells.filter((_, index) => (distinctDates[index]?.size ?? 0) > 1);
  const orders = candidates.map(({ order }) => order);
  return {
    orders,
    exampleCell:
      differingCells.find((cell) => orders.every((order) => parseDateCell(cell, order))) ??
      differingCells[0],
  };
}
