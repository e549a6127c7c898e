import { NOTIFICATION_CHANNEL_ID, type NotificationOccurrence } from '@midpath/core';
import { MAX_DELIVERY_DELAY_MS, PUSH_TIMEOUT_MS, type PushSender } from './PushSender';

export interface FcmSettings {
  origin: string;
  projectId: string;
  accessToken: string;
}

interface FcmErrorResponse {
  error?: { details?: { errorCode?: string }[] };
}

function buildMessage(token: string, { id, content, dueAt }: NotificationOccurrence): object {
  const ttlSeconds = Math.max(0, Math.floor((dueAt + MAX_DELIVERY_DELAY_MS - Date.now()) / 1000));
  return {
    token,
    notification: { title: content.title, body: content.body },
    data: content.data,
    android: {
      priority: 'HIGH',
      ttl: `${ttlSeconds}s`,
      // The tag replaces a local notification of the same occurrence.
      notification: { channel_id: NOTIFICATION_CHANNEL_ID, tag: id },
    },
  };
}

/** Sends through FCM's HTTP v1 API. */
export function createFcmSender(
  getSettings: () => Promise<FcmSettings>,
  timeoutMs = PUSH_TIMEOUT_MS,
): PushSender {
  return {
    async sendNotification({ token }, occurrence) {
      const { origin, projectId, accessToken } = await getSettings();
      const response = await fetch(`${origin}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: buildMessage(token, occurrence) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { error } = (await response.json()) as FcmErrorResponse;
      if (response.ok) return 'sent';

      const errorCode = error?.details?.find((detail) => detail.errorCode)?.errorCode;
      if (errorCode === 'UNREGISTERED' || errorCode === 'SENDER_ID_MISMATCH') return 'tokenExpired';
      throw new Error(`FCM responded with status=${response.status}, errorCode=${errorCode}`);
    },
  };
}
