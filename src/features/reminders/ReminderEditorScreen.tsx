import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildCreateEdit,
  buildReminderContent,
  buildUpdateEdit,
  defineText,
  getReminderFeature,
  MAX_REMINDER_MESSAGE_LENGTH,
  reminderSchema,
  type Reminder,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { DiscardChangesGuard, TimeRow } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, IconButton, RowGroup, Separator } from '@/components/ui';
import { usePaidFeature } from '@/features/subscription';
import { useCloseScreen, useDeleteRow, useSaveEdits, type ScreenProps } from '@/hooks';
import { WEEKDAYS } from '@/i18n';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { ReminderTypeField } from './ReminderTypeField';
import { useRequestPermission } from './useRequestPermission';
import { WeekdaysField } from './WeekdaysField';

const formSchema = reminderSchema
  .pick(['type', 'time', 'days'])
  .shape({ message: defineText(MAX_REMINDER_MESSAGE_LENGTH).trim() });

type FormValues = InferType<typeof formSchema>;

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useTranslation('reminders');
  const { isClosing, closeScreen } = useCloseScreen();
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const requestPermission = useRequestPermission();
  const reminder = useRows('reminders').find(({ id }) => id === route.params?.reminderId);
  // One id per editor, so that saving again after a storage failure adds no second reminder.
  const [newReminderId] = useState(() => createId());

  const { control, handleSubmit, formState } = useForm<FormValues>({
    resolver: yupResolver(formSchema),
    defaultValues: {
      type: reminder?.type ?? 'diary',
      time: reminder?.time ?? '20:00',
      days: reminder?.days ?? WEEKDAYS,
      message: reminder?.message ?? '',
    },
  });
  const type = useController({ control, name: 'type' }).field;
  const time = useController({ control, name: 'time' }).field;
  const days = useController({ control, name: 'days' }).field;
  const access = usePaidFeature(getReminderFeature(type.value));

  async function saveReminder(values: FormValues): Promise<void> {
    if (!access.isUnlocked && values.type !== reminder?.type) return access.openPaywall();
    const fields = { ...values, message: values.message || null };
    const edit = reminder
      ? buildUpdateEdit('reminders', reminder, fields)
      : buildCreateEdit('reminders', newReminderId, { ...fields, enabled: true });
    if (!(await saveEdits([edit]))) return;
    requestPermission();
    closeScreen();
  }

  async function deleteReminder(row: Reminder): Promise<void> {
    if (await deleteRow('reminders', row, t('editor.deleted'))) closeScreen();
  }

  return (
    <StackScreen
      title={route.params ? t('editor.editTitle') : t('editor.newTitle')}
      backIcon="close"
      actions={
        reminder && (
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => deleteReminder(reminder)}
          />
        )
      }
      footer={
        <Button
          label={t('editor.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveReminder)}
        />
      }
    >
      <RowGroup>
        <TimeRow
          icon="time-outline"
          title={t('editor.time')}
          time={time.value}
          onChange={time.onChange}
        />
      </RowGroup>
      <Card>
        <ReminderTypeField value={type.value} savedType={reminder?.type} onChange={type.onChange} />
        <Separator />
        <WeekdaysField
          label={t('editor.days')}
          error={formState.errors.days && t('editor.noDays')}
          days={days.value}
          onChange={days.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="message"
          label={t('editor.message')}
          hint={t('editor.messageHint')}
          placeholder={
            type.value === 'affirmation'
              ? t('editor.affirmationPlaceholder')
              : buildReminderContent({ type: type.value, message: null }).body
          }
          lengthLimit={MAX_REMINDER_MESSAGE_LENGTH}
          multiline
        />
      </Card>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isClosing} />
    </StackScreen>
  );
}
