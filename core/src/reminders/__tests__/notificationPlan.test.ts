import { AFFIRMATIONS } from '@content/affirmations';
import {
  buildAffirmationScheduleRow,
  buildAssortedReminderRows,
  buildReminderRow,
} from '@dev/reminders/sampleRows';
import { getLocalTime } from '../../dates';
import { buildNotificationPlan } from '../notificationPlan';
import { listNotificationOccurrences } from '../occurrences';
import { createInstantResolver } from '../timeOfDay';

const NOW = Date.parse('2026-03-04T15:00Z');
const CONTEXT = { uid: 'user', now: NOW };
const EMPTY_SETTINGS = {
  uid: 'user',
  timeZone: 'America/New_York',
  reminders: [],
  affirmationSchedule: undefined,
  affirmations: AFFIRMATIONS,
};

function buildSettings(...reminderFields) {
  const reminders = reminderFields.map(
    (fields, index) => buildReminderRow(CONTEXT, `reminder-${index}`, fields).row,
  );
  return { ...EMPTY_SETTINGS, reminders };
}

function listTriggers(settings) {
  return buildNotificationPlan(settings, NOW).scheduledReminders.map(({ trigger }) => trigger);
}

it('uses one wall-clock trigger, with no horizon, for an everyday reminder', () => {
  expect(buildNotificationPlan(buildSettings({ type: 'meditation' }), NOW)).toMatchObject({
    scheduledReminders: [{ trigger: { type: 'daily', time: '20:00' } }],
    horizonAt: null,
  });
});

it.each([
  ['20:00', '2026-03-05'],
  ['00:30', '2026-03-06'],
])('skips only the %s diary reminder that asks for a finished card', (time, expectedDate) => {
  const [firstTrigger] = listTriggers({
    ...buildSettings({ time }),
    finishedCardDates: ['2026-03-04'],
  });

  expect(firstTrigger.date).toBe(expectedDate);
});

it('keeps other notifications on a day whose card is finished', () => {
  const settings = { ...buildSettings({ type: 'affirmation' }), finishedCardDates: ['2026-03-04'] };

  expect(listTriggers(settings)[0].date).toBe('2026-03-04');
});

describe('preparation reminders', () => {
  const preparation = {
    therapyDay: 5,
    agendaReminderTime: '19:00',
    homeworkReminderTime: '18:00',
    homeworkDueDates: ['2026-03-01', '2026-03-09', '2026-03-09'],
  };
  const { scheduledReminders } = buildNotificationPlan({ ...EMPTY_SETTINGS, preparation }, NOW);

  it('arrive once on the day before', () => {
    expect(scheduledReminders.slice(0, 3).map(({ id }) => id)).toEqual([
      'agenda_2026-03-05',
      'homework_2026-03-08',
      'agenda_2026-03-12',
    ]);
  });

  it('do not mention therapy', () => {
    expect(scheduledReminders.map(({ content }) => content.body).join()).not.toMatch(
      /therap|homework|agenda|session|skill|group|DBT/i,
    );
  });
});

it('schedules nothing for a disabled or deleted reminder', () => {
  expect(listTriggers(buildSettings({ enabled: false }, { deletedAt: NOW }))).toEqual([]);
});

it('schedules each weekday once when two identical reminders overlap', () => {
  expect(
    listTriggers(buildSettings({ type: 'custom', days: [0, 2] }, { type: 'custom', days: [2, 4] })),
  ).toEqual([0, 2, 4].map((weekday) => ({ type: 'weekly', time: '20:00', weekday })));
});

it('gives an affirmation reminder without a message a new text each day', () => {
  const { scheduledReminders } = buildNotificationPlan(buildSettings({ type: 'affirmation' }), NOW);

  expect(new Set(scheduledReminders.map(({ content }) => content.body)).size).toBe(29);
});

it('keeps reminders that share an instant on one side of the horizon', () => {
  const fields = Array.from({ length: 10 }, (_, index) => ({
    message: `Message ${index}`,
    days: [1, 2, 3, 4, 5],
  }));

  expect(listTriggers(buildSettings(...fields))).toHaveLength(60);
});

describe.each([20, 40])('with %i reminders and three affirmations a day', (reminderCount) => {
  const settings = {
    ...EMPTY_SETTINGS,
    reminders: buildAssortedReminderRows(CONTEXT, reminderCount).map(({ row }) => row),
    affirmationSchedule: buildAffirmationScheduleRow(CONTEXT).row,
  };
  const plan = buildNotificationPlan(settings, NOW);
  const singleReminders = plan.scheduledReminders.filter(({ trigger }) => trigger.type === 'once');

  function listOccurrenceIds(after) {
    const query = { after, dayCount: 28, excludedReminderIds: plan.repeatingReminderIds };
    return listNotificationOccurrences(settings, query).map(({ id }) => id);
  }

  it('schedules 64 notifications without a duplicate', () => {
    expect(plan.scheduledReminders).toHaveLength(64);
    expect(new Set(plan.scheduledReminders.map(({ id }) => id)).size).toBe(64);
  });

  it('schedules the soonest first', () => {
    const dueTimes = singleReminders.map(({ trigger }) => trigger.dueAt);

    expect(dueTimes).toEqual([...dueTimes].sort((left, right) => left - right));
    expect(dueTimes[0]).toBeGreaterThan(NOW);
  });

  it('hands over to the server at the horizon with no gap or overlap', () => {
    const deliveredIds = [
      ...singleReminders.map(({ id }) => id),
      ...listOccurrenceIds(plan.horizonAt),
    ];

    expect(deliveredIds.slice(0, 120)).toEqual(listOccurrenceIds(NOW).slice(0, 120));
  });
});

it.each([
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('keeps a 20:00 reminder at 20:00 all year in %s', (timeZone) => {
  const query = { after: NOW, dayCount: 365, excludedReminderIds: [] };
  const occurrences = listNotificationOccurrences({ ...buildSettings({}), timeZone }, query);

  expect(new Set(occurrences.map(({ dueAt }) => getLocalTime(new Date(dueAt), timeZone)))).toEqual(
    new Set(['20:00']),
  );
});

it('moves a time that daylight saving skips forward by the gap', () => {
  expect(createInstantResolver('2026-03-08', 'America/New_York')('02:30')).toBe(
    Date.parse('2026-03-08T03:30-04:00'),
  );
});

it('uses the first instant of a time that daylight saving repeats', () => {
  expect(createInstantResolver('2026-11-01', 'America/New_York')('01:30')).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
});
