import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getMonthRange,
  getWeekday,
  isLocalDate,
  listDates,
} from '../dates';

it.each([
  ['2027-01-02T02:25:00Z', 'America/Chicago', '2027-01-01', '20:25'],
  ['2027-01-01T11:05:00Z', 'Pacific/Auckland', '2027-01-02', '00:05'],
  ['2027-06-30T18:30:00Z', 'Asia/Kolkata', '2027-07-01', '00:00'],
])('reads %s in %s as %s at %s', (instant, timeZone, expectedDate, expectedTime) => {
  expect(getLocalDate(new Date(instant), timeZone)).toBe(expectedDate);
  expect(getLocalTime(new Date(instant), timeZone)).toBe(expectedTime);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('numbers Sunday as 0', () => {
  expect(getWeekday('2027-01-03')).toBe(0);
});

it('returns the whole month of a date', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('lists both ends of a range', () => {
  expect(listDates({ startDate: '2026-12-31', endDate: '2027-01-01' })).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});

it.each(['2027-02-30', '2027-13-01', '2027-1-9', '2027-01-09T00:00', ''])(
  'does not accept "%s" as a date',
  (value) => {
    expect(isLocalDate(value)).toBe(false);
  },
);
