import { countDaysBetween, type DateRange } from '../dates';

export const MAX_PDF_DAY_COUNT = 366;

export type PdfRangeError = 'reversed' | 'tooLong';

export function findPdfRangeError({ startDate, endDate }: DateRange): PdfRangeError | null {
  if (startDate > endDate) return 'reversed';
  return countDaysBetween(startDate, endDate) + 1 > MAX_PDF_DAY_COUNT ? 'tooLong' : null;
}
