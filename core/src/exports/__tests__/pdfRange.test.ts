import { findPdfRangeError } from '../pdfRange';

it.each([
  ['a single day', '2026-03-10', '2026-03-10', null],
  ['a leap year', '2024-01-01', '2024-12-31', null],
  ['367 days', '2024-01-01', '2025-01-01', 'tooLong'],
  ['a start after the end', '2026-03-11', '2026-03-10', 'reversed'],
])('classifies %s', (_description, startDate, endDate, expected) => {
  expect(findPdfRangeError({ startDate, endDate })).toBe(expected);
});
