import { findLatestMissedDate, getEveningDate, getOpenCardDate } from '../cardDate';

const MONDAY = '2026-03-09';
const TUESDAY = '2026-03-10';

function parseInstant(date, time) {
  return Date.parse(`${date}T${time}:00Z`);
}

function buildEntry(date, editDate, editTime, fields) {
  return {
    date,
    source: 'app',
    deletedAt: null,
    updatedAt: parseInstant(editDate, editTime),
    ...fields,
  };
}

function buildReminder(fields) {
  return {
    type: 'diary',
    enabled: true,
    days: [1],
    time: '21:30',
    createdAt: 0,
    deletedAt: null,
    ...fields,
  };
}

const BEGUN_MONDAY = buildEntry(MONDAY, MONDAY, '23:54');

it.each([
  ['nothing was begun', '00:06', {}, TUESDAY],
  ['a card was begun before midnight', '00:06', { entries: [BEGUN_MONDAY] }, MONDAY],
  ['a card was begun before midnight', '03:59', { entries: [BEGUN_MONDAY] }, MONDAY],
  ['a card was begun before midnight', '04:00', { entries: [BEGUN_MONDAY] }, TUESDAY],
  [
    'yesterday was begun after midnight',
    '01:00',
    { entries: [buildEntry(MONDAY, TUESDAY, '00:30')] },
    MONDAY,
  ],
  [
    'today was edited last',
    '01:00',
    { entries: [BEGUN_MONDAY, buildEntry(TUESDAY, TUESDAY, '00:30')] },
    TUESDAY,
  ],
  [
    'yesterday was edited last',
    '01:00',
    { entries: [buildEntry(MONDAY, TUESDAY, '00:40'), buildEntry(TUESDAY, TUESDAY, '00:30')] },
    MONDAY,
  ],
  [
    'today has only a voice check-in',
    '01:00',
    { entries: [BEGUN_MONDAY, buildEntry(TUESDAY, TUESDAY, '00:30', { source: 'voice' })] },
    MONDAY,
  ],
  ['yesterday is deleted', '01:00', { entries: [{ ...BEGUN_MONDAY, deletedAt: 1 }] }, TUESDAY],
  ['a reminder is tapped', '00:40', { isReminderTap: true }, MONDAY],
  ['a reminder is tapped', '21:00', { isReminderTap: true }, TUESDAY],
  ['a reminder was due', '00:40', { reminders: [buildReminder()] }, MONDAY],
  ['the reminder is off', '00:40', { reminders: [buildReminder({ enabled: false })] }, TUESDAY],
  [
    'the reminder is for another weekday',
    '00:40',
    { reminders: [buildReminder({ days: [2] })] },
    TUESDAY,
  ],
  [
    'the reminder is for meditation',
    '00:40',
    { reminders: [buildReminder({ type: 'meditation' })] },
    TUESDAY,
  ],
  [
    'the reminder was created after midnight',
    '00:40',
    { reminders: [buildReminder({ createdAt: parseInstant(TUESDAY, '00:20') })] },
    TUESDAY,
  ],
])(
  'when %s, the open card at %s is the expected one',
  (_name, time, { entries = [], ...context }, expectedDate) => {
    const date = getOpenCardDate({
      now: parseInstant(TUESDAY, time),
      timeZone: 'UTC',
      findEntry: (entryDate) => entries.find((entry) => entry.date === entryDate),
      reminders: [],
      ...context,
    });

    expect(date).toBe(expectedDate);
  },
);

it.each([
  ['2026-03-08T03:59:00-05:00', '2026-03-07'],
  ['2026-03-08T04:00:00-05:00', '2026-03-08'],
])(
  'ends the evening by the wall clock on the night that it changes: %s',
  (instant, expectedDate) => {
    expect(getEveningDate(Date.parse(instant), 'America/Chicago')).toBe(expectedDate);
  },
);

it.each([
  [['2026-03-07', MONDAY], '2026-03-08'],
  [[], MONDAY],
  [['2026-03-07', '2026-03-08', MONDAY], undefined],
])('with cards on %j, the latest missed date is %s', (filledDates, expectedDate) => {
  expect(findLatestMissedDate({ startDate: '2026-03-07', endDate: MONDAY }, filledDates)).toBe(
    expectedDate,
  );
});
