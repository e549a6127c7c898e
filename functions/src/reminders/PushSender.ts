import { HOUR_MS, type NotificationOccurrence, type PushToken } from '@midpath/core';

/** A notification that cannot arrive within this time of `dueAt` is discarded. */
export const MAX_DELIVERY_DELAY_MS = HOUR_MS;
export const PUSH_TIMEOUT_MS = 10_000;

export type PushResult = 'sent' | 'tokenExpired';

export interface PushSender {
  /** Rejects on any failure that is not the token's, so that the caller retries. */
  sendNotification(pushToken: PushToken, occurrence: NotificationOccurrence): Promise<PushResult>;
}
