import { MAX_REMINDER_COUNT } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { UpdateNotice } from '@/components/states';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import { useRows } from '@/store';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { PermissionNotice } from './PermissionNotice';
import { PreparationSection } from './PreparationSection';
import { REMINDER_ICONS } from './reminderIcons';
import { ReminderItem } from './ReminderItem';
import { useAffirmationScheduleSummary } from './useAffirmationScheduleSummary';
import { useEnabledReminderCount } from './useEnabledReminderCount';

const COLLECTIONS = ['reminders', 'affirmationSchedules', 'users'] as const;

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const affirmationSummary = useAffirmationScheduleSummary();
  const reminders = [...useRows('reminders')].sort(
    (left, right) => left.time.localeCompare(right.time) || left.id.localeCompare(right.id),
  );
  const hasSchedule = useEnabledReminderCount() > 0 || affirmationSummary !== null;
  useRefresh(COLLECTIONS);

  return (
    <StackScreen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        reminders.length < MAX_REMINDER_COUNT ? (
          <Button
            icon="add"
            label={t('add')}
            onPress={() => navigation.navigate('ReminderEditor')}
          />
        ) : (
          <Notice message={t('limitReached', { limit: MAX_REMINDER_COUNT })} />
        )
      }
    >
      <PermissionNotice hasSchedule={hasSchedule} />
      <UpdateNotice collections={['reminders']} />
      {reminders.length === 0 ? (
        <EmptyState
          icon="notifications-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      ) : (
        <RowGroup>
          {reminders.map((reminder) => (
            <ReminderItem key={reminder.id} reminder={reminder} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon={REMINDER_ICONS.affirmation}
          title={t('affirmations.title')}
          subtitle={affirmationSummary ?? t('affirmations.off')}
          onPress={() => navigation.navigate('Affirmations')}
        />
      </RowGroup>
      <PreparationSection />
      {hasSchedule && <ExactAlarmNotice />}
    </StackScreen>
  );
}
