import { findUpcomingSession } from '../upcomingSession';

const SUNDAY = 0;

it.each([
  ['2026-03-07', '16:59', 'none'],
  ['2026-03-07', '17:00', 'tomorrow'],
  ['2026-03-08', '00:30', 'today'],
  ['2026-03-08', '23:59', 'today'],
  ['2026-03-09', '20:00', 'none'],
])('finds a Sunday session on %s at %s: %s', (today, time, expected) => {
  expect(findUpcomingSession(SUNDAY, today, time)).toBe(expected);
});
