import {
  applyFieldDefaults,
  getEntryItemId,
  getLocalDate,
  isCardFinished,
  listOpenHomework,
  MAX_CARD_SECTION_ITEM_COUNT,
  MAX_REMINDER_COUNT,
  SINGLETON_ROW_ID,
  type CollectionName,
  type NotificationSettings,
  type PreparationSettings,
  type Row,
} from '@midpath/core';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { AFFIRMATIONS } from '@content/affirmations';
import { getRowCollection, getRowReference } from '../shared/rows';
import type { PushDevice } from './pushDevices';

/** The most rows that one query reads. Two offline phones can each reach the app's limits. */
export const MAX_ROW_COUNT = Math.max(2 * MAX_REMINDER_COUNT, MAX_CARD_SECTION_ITEM_COUNT);

/** Only fields whose size the rules limit are read, so that one account cannot exhaust the job's memory. */
const FIELD_MASKS = {
  users: ['therapyDay', 'agendaReminderTime', 'homeworkReminderTime'],
  reminders: ['id', 'deletedAt', 'enabled', 'type', 'time', 'days', 'message'],
  affirmationSchedules: ['deletedAt', 'perDay', 'windowStart', 'windowEnd', 'quietDays'],
  homeworkItems: ['deletedAt', 'createdAt', 'dueDate', 'completedDate'],
  diaryEntries: ['deletedAt', 'isFinished', 'mood'],
  targets: ['id', 'deletedAt', 'active'],
  entryTargets: ['deletedAt', 'targetId', 'rating'],
} satisfies Partial<Record<CollectionName, string[]>>;

type MaskedCollection = keyof typeof FIELD_MASKS;

interface AccountSource {
  database: Firestore;
  uid: string;
}

function convertToRows<Name extends MaskedCollection>(
  collection: Name,
  documents: DocumentSnapshot[],
): Row<Name>[] {
  return documents
    .filter(({ exists }) => exists)
    .map((document) => applyFieldDefaults(collection, document.data() as Row<Name>));
}

async function readRowsById<Name extends MaskedCollection>(
  { database, uid }: AccountSource,
  collection: Name,
  ids: string[],
): Promise<Row<Name>[]> {
  if (ids.length === 0) return [];
  const references = ids.map((id) => getRowReference(database, uid, collection, id));
  const fieldMask = FIELD_MASKS[collection];
  return convertToRows(collection, await database.getAll(...references, { fieldMask }));
}

async function queryRows<Name extends MaskedCollection>(
  { database, uid }: AccountSource,
  collection: Name,
  addFilters: (query: Query) => Query,
): Promise<Row<Name>[]> {
  const { docs } = await addFilters(getRowCollection(database, uid, collection))
    .select(...FIELD_MASKS[collection])
    .limit(MAX_ROW_COUNT)
    .get();
  return convertToRows(collection, docs);
}

async function readPreparationSettings(
  source: AccountSource,
  today: string,
): Promise<PreparationSettings | undefined> {
  const [user] = await readRowsById(source, 'users', [source.uid]);
  if (!user) return undefined;
  const items =
    user.homeworkReminderTime === null
      ? []
      : await queryRows(source, 'homeworkItems', (query) => query.where('dueDate', '>=', today));
  return { ...user, homeworkDueDates: listOpenHomework(items).map(({ dueDate }) => dueDate) };
}

export async function readSettings(
  database: Firestore,
  { uid, timeZone, handlesPreparationReminders }: PushDevice,
  now: number,
): Promise<NotificationSettings> {
  const source = { database, uid };
  const [reminders, [affirmationSchedule], preparation] = await Promise.all([
    queryRows(source, 'reminders', (query) =>
      query.where('deletedAt', '==', null).where('enabled', '==', true),
    ),
    readRowsById(source, 'affirmationSchedules', [SINGLETON_ROW_ID]),
    handlesPreparationReminders
      ? readPreparationSettings(source, getLocalDate(new Date(now), timeZone))
      : undefined,
  ]);
  return { uid, timeZone, reminders, affirmationSchedule, affirmations: AFFIRMATIONS, preparation };
}

/** Returns those of `dates` whose card is finished. */
export async function readFinishedCardDates(
  source: AccountSource,
  dates: readonly string[],
): Promise<string[]> {
  const results = await Promise.all(dates.map((date) => readIsCardFinished(source, date)));
  return dates.filter((_date, index) => results[index]);
}

async function readIsCardFinished(source: AccountSource, date: string): Promise<boolean> {
  const [entry] = await readRowsById(source, 'diaryEntries', [date]);
  if (!entry) return false;
  const targets = await queryRows(source, 'targets', (query) =>
    query.where('deletedAt', '==', null).where('active', '==', true),
  );
  const answerIds = targets.map(({ id }) => getEntryItemId(date, id));
  const answers = await readRowsById(source, 'entryTargets', answerIds);
  return isCardFinished({
    entry,
    targets,
    findAnswer: (id) => answers.find(({ targetId }) => targetId === id),
  });
}
