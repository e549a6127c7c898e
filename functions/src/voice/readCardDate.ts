import {
  getEveningDate,
  getLocalDate,
  getOpenCardDate,
  MAX_REMINDER_COUNT,
  type Reminder,
  type User,
} from '@midpath/core';
import { getRowCollection, readRow } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';

/** Returns the date of the card that Today opens on, which just after midnight can be yesterday's. */
export async function readCardDate(
  { database, getNow }: ServerContext,
  { id: uid, timezone: timeZone }: User,
): Promise<string> {
  const now = getNow();
  const today = getLocalDate(new Date(now), timeZone);
  const eveningDate = getEveningDate(now, timeZone);
  if (eveningDate === today) return today;

  const [reminders, ...entries] = await Promise.all([
    getRowCollection(database, uid, 'reminders')
      .where('deletedAt', '==', null)
      .limit(MAX_REMINDER_COUNT)
      .get(),
    readRow(database, uid, 'diaryEntries', eveningDate),
    readRow(database, uid, 'diaryEntries', today),
  ]);
  return getOpenCardDate({
    now,
    timeZone,
    findEntry: (date) => entries.find((entry) => entry?.date === date),
    reminders: reminders.docs.map((document) => document.data() as Reminder),
  });
}
