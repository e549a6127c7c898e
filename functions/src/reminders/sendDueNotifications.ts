import {
  getRemindedCardDate,
  listNotificationOccurrences,
  MINUTE_MS,
  omitFinishedCardReminders,
  type NotificationOccurrence,
  type NotificationSettings,
} from '@midpath/core';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { isAccountDeleted } from '../shared/callables';
import type { ServerContext } from '../shared/ServerContext';
import { getPushDevices, type PushDevice } from './pushDevices';
import { MAX_DELIVERY_DELAY_MS, type PushSender } from './PushSender';
import { readFinishedCardDates, readSettings } from './readSettings';

const PAGE_SIZE = 100;
/** Long enough to contain the next occurrence of the sparsest schedule. */
const LOOKAHEAD_DAY_COUNT = 28;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

interface Claim {
  device: PushDevice;
  occurrences: NotificationOccurrence[];
}

/** Returns what is due, and at least the next occurrence. Only a sparse schedule needs the whole lookahead. */
function listPendingOccurrences(
  settings: NotificationSettings,
  { horizonAt, repeatingReminderIds }: PushDevice,
  now: number,
): NotificationOccurrence[] {
  const query = {
    after: Math.max(horizonAt, now - MAX_DELIVERY_DELAY_MS),
    excludedReminderIds: repeatingReminderIds,
  };
  const occurrences = listNotificationOccurrences(settings, { ...query, dayCount: 1 });
  return occurrences.some(({ dueAt }) => dueAt > now)
    ? occurrences
    : listNotificationOccurrences(settings, { ...query, dayCount: LOOKAHEAD_DAY_COUNT });
}

/** Advances the device's horizon to `now` before anything is sent, so overlapping runs never send twice. */
function claimDueOccurrences(reference: DocumentReference, now: number): Promise<Claim | null> {
  const database = reference.firestore;
  return database.runTransaction(async (transaction) => {
    const device = (await transaction.get(reference)).data() as PushDevice | undefined;
    if (!device || device.nextDueAt > now) return null;

    const occurrences = (await isAccountDeleted(database, device.uid))
      ? []
      : listPendingOccurrences(await readSettings(database, device, now), device, now);
    const dueOccurrences = occurrences.filter(({ dueAt }) => dueAt <= now);
    const cardDates = new Set(dueOccurrences.flatMap((item) => getRemindedCardDate(item) ?? []));
    const finishedDates = await readFinishedCardDates({ database, uid: device.uid }, [
      ...cardDates,
    ]);

    const nextOccurrence = occurrences.find(({ dueAt }) => dueAt > now);
    if (nextOccurrence) {
      transaction.update(reference, { horizonAt: now, nextDueAt: nextOccurrence.dueAt });
    } else {
      transaction.delete(reference);
    }
    return { device, occurrences: omitFinishedCardReminders(dueOccurrences, finishedDates) };
  });
}

/** Moves the horizon back before `dueAt`, unless the phone has registered or unregistered since `claimedAt`. */
function releaseClaim(
  reference: DocumentReference,
  claimedAt: number,
  dueAt: number,
): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('horizonAt') !== claimedAt) return;
    transaction.update(reference, { horizonAt: dueAt - 1, nextDueAt: claimedAt + RETRY_DELAY_MS });
  });
}

async function notifyDevice(
  pushSender: PushSender,
  reference: DocumentReference,
  now: number,
): Promise<void> {
  const claim = await claimDueOccurrences(reference, now);
  if (!claim) return;
  for (const occurrence of claim.occurrences) {
    try {
      if ((await pushSender.sendNotification(claim.device, occurrence)) === 'tokenExpired') {
        await reference.delete();
        return;
      }
    } catch (error) {
      await releaseClaim(reference, now, occurrence.dueAt);
      throw error;
    }
  }
}

/** Sends what is due past each phone's horizon. It reads only the devices whose `nextDueAt` has passed. */
export async function sendDueNotifications(
  { database, getNow }: ServerContext,
  pushSender: PushSender,
): Promise<void> {
  const now = getNow();
  const query = getPushDevices(database)
    .where('nextDueAt', '<=', now)
    .orderBy('nextDueAt')
    .limit(PAGE_SIZE);

  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    await Promise.all(
      docs.map(({ ref }) =>
        notifyDevice(pushSender, ref, now).catch((error: unknown) =>
          logger.error('notifyDevice failed', { cause: String(error) }),
        ),
      ),
    );
    cursor = docs[PAGE_SIZE - 1];
  } while (cursor);
}
