const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/;
const BLANK_PATTERN = /^([-–—]|n\/?a)?$/;
const YES_PATTERN = /^(yes|y|x|true|done|taken|[✓✔☑✅]\ufe0f?)$/;
const NO_PATTERN = /^(no|n|false|none)$/;
const CLOCK_DURATION_PATTERN = /^(\d{1,2}):([0-5]\d)(:00)?$/;
const WORDED_DURATION_PATTERN =
  /^(?:([\d.,]+) ?h(?:ours?|rs?)?)? ?(?:(\d+) ?(?:m|mins?|minutes?)?)?$/;
/** As minutes, this is either a thousands separator or a decimal mark. */
const AMBIGUOUS_MINUTES_PATTERN = /^1[.,]\d{3}$/;

/** Returns `cell` without letter case, outer spaces or full-width forms. */
export function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').trim().toLowerCase();
}

/** Returns the text of a note or a name, with accents in their composed form. */
export function trimCellText(cell: string): string {
  return cell.trim().normalize('NFC');
}

/** True for an empty cell, and for a mark that means "no answer". */
export function isBlankCell(cell: string): boolean {
  return BLANK_PATTERN.test(normalizeCell(cell));
}

/** Accepts a decimal point or a decimal comma. */
export function parseNumber(cell: string): number | null {
  const text = normalizeCell(cell);
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

export function parseYesOrNo(cell: string): boolean | null {
  const text = normalizeCell(cell);
  if (YES_PATTERN.test(text) || parseNumber(text) === 1) return true;
  return NO_PATTERN.test(text) || parseNumber(text) === 0 ? false : null;
}

/** Returns minutes. A bare number is in `unit`; "7h 30m" and "20 min" name their own. */
export function parseDuration(cell: string, unit: 'minutes' | 'hours'): number | null {
  const text = normalizeCell(cell);
  if (unit === 'minutes' && AMBIGUOUS_MINUTES_PATTERN.test(text)) return null;
  const amount = NO_PATTERN.test(text) ? 0 : parseNumber(text);
  if (amount !== null) return Math.round(unit === 'hours' ? amount * 60 : amount);

  const match =
    WORDED_DURATION_PATTERN.exec(text) ??
    (unit === 'hours' ? CLOCK_DURATION_PATTERN.exec(text) : null);
  const hourCount = match && parseNumber(match[1] ?? '0');
  return hourCount === null ? null : Math.round(hourCount * 60) + Number(match?.[2] ?? 0);
}

/** Returns a `parse` that runs once for each distinct cell. A column repeats few values many times. */
export function memoizeByCell<Result>(parse: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    if (!results.has(cell)) results.set(cell, parse(cell));
    return results.get(cell) as Result;
  };
}
