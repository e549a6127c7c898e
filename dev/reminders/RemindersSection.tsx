import { NOTIFICATION_TYPES, type ScheduledReminder } from '@midpath/core';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { formatWeekday } from '@/i18n';
import { DevAction, type DevSectionProps } from '../panel/DevAction';
import { FakePush } from './FakePush';

function describeReminder({ trigger, content }: ScheduledReminder): string {
  const details = `${trigger.time}: ${content.body}`;
  if (trigger.type === 'daily') return `Daily ${details}`;
  if (trigger.type === 'weekly') return `${formatWeekday(trigger.weekday, 'long')}s ${details}`;
  return `${trigger.date} ${details}`;
}

/** Renders nothing on a phone, which shows real notifications. */
export function RemindersSection({ services: { push } }: DevSectionProps): ReactElement | null {
  if (!(push instanceof FakePush)) return null;
  return (
    <Card title="Notifications">
      <DevAction label="Deny permission" action={() => push.setPermission('denied')} />
      <DevAction label="Grant permission" action={() => push.setPermission('granted')} />
      <DevAction
        label="List scheduled notifications"
        action={() =>
          [...push.scheduledReminders.values()].map(describeReminder).join('\n') || 'None'
        }
      />
      {NOTIFICATION_TYPES.map((type) => (
        <DevAction
          key={type}
          label={`Tap ${type} notification`}
          action={() => push.tapNotification({ type })}
        />
      ))}
    </Card>
  );
}
