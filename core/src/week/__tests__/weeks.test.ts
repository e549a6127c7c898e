import { getWeekRange, listWeekRanges } from '../weeks';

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

it('lists every week that a range overlaps', () => {
  const weeks = listWeekRanges({ startDate: '2026-03-10', endDate: '2026-03-18' }, TUESDAY);

  expect(weeks.map(({ endDate }) => endDate)).toEqual(['2026-03-10', '2026-03-17', '2026-03-24']);
});
