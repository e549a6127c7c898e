import { getWeekday, listDates } from '../../dates';
import { listAffirmationDeliveries } from '../deliveryTimes';

const DATES = listDates({ startDate: '2026-03-01', endDate: '2026-04-29' });
const DAY_SCHEDULE = { perDay: 3, windowStart: '09:00', windowEnd: '18:00', quietDays: [] };
const NIGHT_SCHEDULE = { ...DAY_SCHEDULE, windowStart: '22:00', windowEnd: '02:00' };

function listDeliveries(schedule, uid = 'user') {
  return DATES.flatMap((date) => listAffirmationDeliveries(schedule, uid, date));
}

it.each([0, 1, 2, 3])('delivers %i a day', (perDay) => {
  expect(listDeliveries({ ...DAY_SCHEDULE, perDay })).toHaveLength(perDay * DATES.length);
});

it('puts one delivery in each third of the window', () => {
  const bounds = ['09:00', '12:00', '15:00', '18:00'];

  expect(
    listDeliveries(DAY_SCHEDULE).filter(
      ({ slot, time }) => time < bounds[slot - 1] || time >= bounds[slot],
    ),
  ).toEqual([]);
});

it('varies the time from day to day', () => {
  const times = listDeliveries({ ...DAY_SCHEDULE, perDay: 1 }).map(({ time }) => time);

  expect(new Set(times).size).toBeGreaterThan(50);
});

it('draws the same times for the same account only', () => {
  expect(listDeliveries(DAY_SCHEDULE)).toEqual(listDeliveries(DAY_SCHEDULE));
  expect(listDeliveries(DAY_SCHEDULE)).not.toEqual(listDeliveries(DAY_SCHEDULE, 'other'));
});

it('uses both sides of midnight in a window that crosses it', () => {
  const hours = listDeliveries(NIGHT_SCHEDULE).map(({ time }) => time.slice(0, 2));

  expect(new Set(hours)).toEqual(new Set(['22', '23', '00', '01']));
});

it('delivers nothing on a quiet day, even from the previous night’s window', () => {
  const weekdays = listDeliveries({ ...NIGHT_SCHEDULE, quietDays: [0, 3] }).map(({ date }) =>
    getWeekday(date),
  );

  expect(new Set(weekdays)).toEqual(new Set([1, 2, 4, 5, 6]));
});
