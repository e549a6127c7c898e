import type { ReminderDependencies } from '../../functions/src/reminders';
import { FakePushSender } from './FakePushSender';

export function createDevReminderDependencies(): ReminderDependencies {
  return { pushSender: new FakePushSender(), secrets: [] };
}
