import {
  REMINDER_TYPES,
  SINGLETON_ROW_ID,
  type AffirmationSchedule,
  type Reminder,
} from '@midpath/core';
import { buildSeedRow, type SeedContext, type SeedRow } from '../sampleData/seedRow';

type Context = Pick<SeedContext, 'uid' | 'now'>;

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAY_PATTERNS = [[1, 2, 3, 4, 5], [0, 6], [1, 3, 5], [0, 2, 4, 6], EVERY_DAY];

/** By default, a diary reminder at 20:00 every day. */
export function buildReminderRow(
  context: Context,
  id: string,
  fields: Partial<Reminder> = {},
): SeedRow {
  return buildSeedRow(context, 'reminders', id, {
    type: 'diary',
    time: '20:00',
    days: EVERY_DAY,
    message: null,
    enabled: true,
    ...fields,
  });
}

/** Up to 48 reminders of assorted types and days, half an hour apart. */
export function buildAssortedReminderRows(context: Context, count: number): SeedRow[] {
  return Array.from({ length: count }, (_, index) =>
    buildReminderRow(context, `reminder-${index}`, {
      type: REMINDER_TYPES[index % REMINDER_TYPES.length],
      time: `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
      days: DAY_PATTERNS[index % DAY_PATTERNS.length],
    }),
  );
}

/** By default, three a day from 09:00 to 20:00. */
export function buildAffirmationScheduleRow(
  context: Context,
  fields: Partial<AffirmationSchedule> = {},
): SeedRow {
  return buildSeedRow(context, 'affirmationSchedules', SINGLETON_ROW_ID, {
    perDay: 3,
    windowStart: '09:00',
    windowEnd: '20:00',
    quietDays: [],
    ...fields,
  });
}
