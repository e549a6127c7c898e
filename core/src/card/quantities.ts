const WHOLE_NUMBER = /^(\d+)$/;
const MINUTES = /^(\d+) ?(?:m[a-z]*)?$/;
const DECIMAL_HOURS = /^(\d+[.,:]?|\d*[.,]\d+) ?(?:h[a-z]*)?$/;
const HOURS_AND_MINUTES = /^(\d+)(?::(?=\d\d$)| ?h[a-z]* ?)([0-5]?\d) ?(?:m[a-z]*)?$/;

function matchText(text: string, pattern: RegExp): RegExpExecArray | null {
  return pattern.exec(text.trim().toLowerCase());
}

/** Returns null unless `text` is a whole number. */
export function parseCount(text: string): number | null {
  const match = matchText(text, WHOLE_NUMBER);
  return match && Number(match[1]);
}

/** Reads `30` or `30 min`. Returns null for other text. */
export function parseMinutes(text: string): number | null {
  const match = matchText(text, MINUTES);
  return match && Number(match[1]);
}

/** Reads `6.5`, `6,5`, `6:30`, `6 h 30 min` or `20 min` as whole minutes. Returns null for other text. */
export function parseHoursAsMinutes(text: string): number | null {
  const decimalHours = matchText(text, DECIMAL_HOURS)?.[1];
  if (decimalHours) return Math.round(parseFloat(decimalHours.replace(',', '.')) * 60);
  const match = matchText(text, HOURS_AND_MINUTES);
  return match ? Number(match[1]) * 60 + Number(match[2]) : parseMinutes(text);
}

/** Returns the nearest multiple of `step` above `value` if `direction` is 1, or below it if -1. */
export function getNextStep(value: number, step: number, direction: 1 | -1): number {
  const roundSteps = direction === 1 ? Math.floor : Math.ceil;
  return (roundSteps(value / step) + direction) * step;
}
