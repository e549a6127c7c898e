import { normalizeText } from '../../text';
import { isBlankCell, parseNumber, trimCellText } from './cells';
import { isDateCell } from './dates';
import type { CsvRow } from './rows';

/** In order of preference, for a table with several columns of dates. */
const DATE_HEADINGS = ['full date', 'date', 'day', 'datum', 'fecha'];
const UNIT_PATTERN = /^[([]?(\d+ ?(?:[-–]|to) ?\d+|hours|hrs|h|minutes|mins?)[)\]]?$/i;

/** Returns the lower-case words of a heading, however they are joined: "full date" for `Full_Date`. */
export function normalizeHeading(heading: string): string {
  return normalizeText(
    heading
      .normalize('NFKC')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_\-–—/:.,?*#()[\]]/g, ' '),
  );
}

/** Returns the first of the `candidates` with the highest score. */
export function findHighestScoring<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined {
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))];
}

export function hasDateCell({ cells }: CsvRow): boolean {
  return cells.some(isDateCell);
}

/** A title has few cells, a row of units or group names repeats itself, and answers are numbers. */
function scoreHeader({ cells }: CsvRow): number {
  const words = cells.filter((cell) => !isBlankCell(cell) && parseNumber(cell) === null);
  const hasDateHeading = words.some((word) => DATE_HEADINGS.includes(normalizeHeading(word)));
  return words.length < 2 ? 0 : 2 * words.length + new Set(words).size + (hasDateHeading ? 2 : 0);
}

/** Returns the row of column headings among the first rows of a file. */
export function findHeaderRow(rows: readonly CsvRow[]): CsvRow | undefined {
  const candidates = rows.filter((row) => !hasDateCell(row) && scoreHeader(row) > 0);
  const row = findHighestScoring(candidates, scoreHeader);
  const nextRow = row && rows[rows.indexOf(row) + 1];
  if (!row || !nextRow || !candidates.includes(nextRow)) return row;
  // A merged cell is saved as its text and then empty cells, with its columns' own headings below.
  const hasMergedCells = nextRow.cells.some(
    (cell, index) => cell.trim() && row.cells[index] === '',
  );
  return hasMergedCells && nextRow.cells.every((cell) => parseNumber(cell) === null)
    ? nextRow
    : row;
}

/**
 * Returns a heading for each column. An empty or repeated one, such as "Urge" under each of several
 * merged cells, is completed from `groupRow`, the row above.
 */
export function listHeadings(headerRow: CsvRow, groupRow: CsvRow | undefined): string[] {
  const headings = headerRow.cells.map((cell) => trimCellText(cell).replace(/\s*\n\s*/g, ' '));
  const groupNames = groupRow?.cells.map(trimCellText) ?? [];
  if (groupNames.slice(1).every((name) => name === '')) return headings;

  let groupName = '';
  return headings.map((heading, index) => {
    groupName = groupNames[index] || groupName;
    if (heading === '') return groupNames[index] ?? '';
    const isRepeated = headings.indexOf(heading) !== headings.lastIndexOf(heading);
    const needsGroupName = isRepeated || /^(urge|act|acted|action)$/i.test(heading);
    return needsGroupName ? `${groupName} ${heading}`.trim() : heading;
  });
}

/** Returns the cells of `row` that give a scale or a unit, such as "0-10" or "hours". A day's row has none. */
export function listUnits(row: CsvRow | undefined): (string | undefined)[] {
  if (!row || hasDateCell(row) || row.cells.some((cell) => parseNumber(cell) !== null)) return [];
  return row.cells.map((cell) => UNIT_PATTERN.exec(cell.trim())?.[1]);
}

/** Returns the index of the column of dates, or -1. A heading such as "Date" decides between several. */
export function findDateColumn(headings: readonly string[], rows: readonly CsvRow[]): number {
  const columns = headings
    .map((heading, index) => ({
      index,
      name: normalizeHeading(heading),
      dateCount: rows.filter(({ cells }) => isDateCell(cells[index] ?? '')).length,
    }))
    .filter(({ dateCount }) => dateCount > 0);
  const namedColumns = DATE_HEADINGS.flatMap((heading) =>
    columns.filter(({ name }) => name === heading),
  );
  return (
    (namedColumns[0] ?? findHighestScoring(columns, ({ dateCount }) => dateCount))?.index ?? -1
  );
}
