import { createFakeLocale } from '@tests/support/locales';
import {
  applyLocale,
  formatCount,
  formatDate,
  formatDateRange,
  formatDateWithContext,
  formatNumber,
  formatTime,
  listWeekdays,
} from '..';

/** Shows each no-break space of `text` as a tilde. */
function markNoBreakSpaces(text) {
  return text.replaceAll('\u00a0', '~');
}

it.each([
  ['en-US', 'Wednesday, May~13', 'Wed,~May~13', 'May~13,~2026'],
  ['en-GB', 'Wednesday 13~May', 'Wed~13~May', '13~May~2026'],
  ['de-DE', 'Wednesday 13~May', 'Wed~13~May', '13~May~2026'],
  ['ja-JP', 'Wednesday, May~13', 'Wed,~May~13', 'May~13,~2026'],
])('orders the day and month as %s does', (languageTag, ...expectedTexts) => {
  applyLocale(createFakeLocale(languageTag));

  expect(
    ['long', 'short', 'monthDayYear'].map((name) =>
      markNoBreakSpaces(formatDate('2026-05-13', name)),
    ),
  ).toEqual(expectedTexts);
});

it.each(['th-TH', 'fa-IR', 'ar-EG'])('keeps Gregorian dates and Latin digits in %s', (tag) => {
  applyLocale(createFakeLocale(tag));

  expect([markNoBreakSpaces(formatDate('2026-05-13', 'monthDayYear')), formatNumber(6.5)]).toEqual([
    '13~May~2026',
    '6.5',
  ]);
});

it.each([
  ['en-US', '2026-01-03', 'Jan~3~– 9'],
  ['en-US', '2025-12-28', 'Dec~28~– Jan~9'],
  ['en-GB', '2026-01-03', '3~– 9~Jan'],
  ['en-GB', '2025-12-28', '28~Dec~– 9~Jan'],
  ['en-GB', '2026-01-09', '9~Jan'],
  ['en-GB', '2025-01-09', '9~Jan~2025~– 9~Jan~2026'],
])('formats a range in %s from %s', (languageTag, startDate, expectedText) => {
  applyLocale(createFakeLocale(languageTag));

  expect(markNoBreakSpaces(formatDateRange({ startDate, endDate: '2026-01-09' }))).toBe(
    expectedText,
  );
});

it('keeps a 12-hour time on one line', () => {
  expect(markNoBreakSpaces(formatTime('20:00', false))).toBe('8:00~PM');
});

it('adds the year to a date in another year', () => {
  applyLocale(createFakeLocale('en-GB'));

  expect(markNoBreakSpaces(formatDateWithContext('2025-12-31', '2026-01-01'))).toBe('31~Dec~2025');
});

it.each([
  ['en-US', [0, 1, 2, 3, 4, 5, 6]],
  ['en-GB', [1, 2, 3, 4, 5, 6, 0]],
  ['ar-EG', [6, 0, 1, 2, 3, 4, 5]],
])('lists the weekdays in the order of %s', (languageTag, expectedWeekdays) => {
  applyLocale(createFakeLocale(languageTag));

  expect(listWeekdays()).toEqual(expectedWeekdays);
});

it.each([
  ['en-GB', ['6.5', '3.0', '12,345']],
  ['de-DE', ['6,5', '3,0', '12\u00a0345']],
])('uses the number separators of %s', (languageTag, expectedTexts) => {
  applyLocale(createFakeLocale(languageTag));

  expect([formatNumber(6.5), formatNumber(3, 1), formatCount(12345)]).toEqual(expectedTexts);
});
