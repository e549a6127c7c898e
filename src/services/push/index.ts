import { PhonePush } from './PhonePush';
import type { PushServices } from './Push';

export type { NotificationCenter, NotificationPermission, Push, PushServices } from './Push';

export function createPhonePushServices(): PushServices {
  const push = new PhonePush();
  return { push, notificationCenter: push };
}
