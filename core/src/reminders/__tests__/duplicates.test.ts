import { areRemindersEqual } from '../duplicates';

const REMINDER = { type: 'diary', time: '20:00', days: [1, 3], message: null, enabled: true };

it.each([
  [{ days: [3, 1] }, true],
  [{ enabled: false }, true],
  [{ message: 'A minute to look back on your day?' }, true],
  [{ days: [1] }, false],
  [{ days: [1, 4] }, false],
  [{ time: '20:01' }, false],
  [{ type: 'meditation' }, false],
  [{ message: 'Card time' }, false],
])('compares a reminder with a copy that has %j as equal=%s', (changes, isEqual) => {
  expect(areRemindersEqual(REMINDER, { ...REMINDER, ...changes })).toBe(isEqual);
});
