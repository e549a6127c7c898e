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
  expect(buildNotificationPlan(buildSettings({}), NOW)).toMatchObject({
    scheduledReminders: [{ trigger: { type: 'daily', time: '20:00' } }],
    horizonAt: null,
  });
});

it('schedules nothing for a disabled or deleted reminder', () => {
  expect(listTriggers(buildSettings({ enabled: false }, { deletedAt: NOW }))).toEqual([]);
});

it('schedules each weekday once when two identical reminders overlap', () => {
  expect(listTriggers(buildSettings({ days: [0, 2] }, { days: [2, 4] }))).toEqual(
    [0, 2, 4].map((weekday) => ({ type: 'weekly', time: '20:00', weekday })),
  );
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
