import { getWeekRange, splitIntoWeeks } from '../weeks';

const TUESDAY = 2;

it('ends a week on the therapy day itself', () => {
  expect(getWeekRange('2026-03-10', TUESDAY)).toEqual({
    startDate: '2026-03-04',
    endDate: '2026-03-10',
  });
});

it('starts a new week on the day after the therapy day', () => {
  expect(getWeekRange('2025-12-31', TUESDAY)).toEqual({
    startDate: '2025-12-31',
    endDate: '2026-01-06',
  });
});

it('splits daily values after each therapy day', () => {
  const daysOfMonth = [10, 11, 12, 13, 14, 15, 16, 17, 18];

  expect(splitIntoWeeks(daysOfMonth, '2026-03-10', TUESDAY)).toEqual([
    [10],
    [11, 12, 13, 14, 15, 16, 17],
    [18],
  ]);
});
