import type { NotificationOccurrence, PushToken } from '@midpath/core';
import type { PushResult, PushSender } from '../../functions/src/reminders/PushSender';

/** Records what the server sends, in place of APNs and FCM. */
export class FakePushSender implements PushSender {
  readonly sentNotifications: (NotificationOccurrence & { token: string })[] = [];
  readonly expiredTokens = new Set<string>();
  readonly failingTokens = new Set<string>();

  async sendNotification(
    { token }: PushToken,
    occurrence: NotificationOccurrence,
  ): Promise<PushResult> {
    if (this.failingTokens.has(token)) throw new Error('token is in failingTokens');
    if (this.expiredTokens.has(token)) return 'tokenExpired';
    this.sentNotifications.push({ ...occurrence, token });
    return 'sent';
  }
}
