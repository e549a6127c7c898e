import {
  buildCreateEdit,
  buildReminderContent,
  defineText,
  getReminderFeature,
  MAX_REMINDER_MESSAGE_LENGTH,
  reminderSchema,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { DiscardChangesGuard, TimeRow } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import {
  Button,
  Card,
  FormTextField,
  IconButton,
  RowGroup,
  Separator,
  SwitchRow,
} from '@/components/ui';
import { usePaidFeature, useRowEditor, type ScreenProps } from '@/hooks';
import { WEEKDAYS } from '@/i18n';
import { ReminderTypeField } from './ReminderTypeField';
import { useRequireUniqueReminder } from './useRequireUniqueReminder';
import { useRequestPermission } from './useRequestPermission';
import { WeekdaysField } from './WeekdaysField';

const formSchema = reminderSchema
  .pick(['type', 'time', 'days', 'enabled'])
  .shape({ message: defineText(MAX_REMINDER_MESSAGE_LENGTH).trim() });

type FormValues = InferType<typeof formSchema>;

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useTranslation('reminders');
  const requestPermission = useRequestPermission();
  const requireUniqueReminder = useRequireUniqueReminder();
  const {
    control,
    row: reminder,
    ...editor
  } = useRowEditor({
    collection: 'reminders',
    rowId: route.params?.reminderId,
    schema: formSchema,
    getInitialValues: (row): FormValues => ({
      type: row?.type ?? 'diary',
      time: row?.time ?? '20:00',
      days: row?.days ?? WEEKDAYS,
      enabled: row?.enabled ?? true,
      message: row?.message ?? '',
    }),
    convertToFields: (values) => ({ ...values, message: values.message || null }),
    buildCreateEdits: (id, fields) => [buildCreateEdit('reminders', id, fields)],
    canSave: (fields, row): boolean =>
      requireUniqueReminder(fields, row?.id) &&
      (fields.type === row?.type || access.requireUnlocked()),
    onSaved: ({ enabled }) => enabled && void requestPermission(),
  });
  const type = useController({ control, name: 'type' }).field;
  const time = useController({ control, name: 'time' }).field;
  const days = useController({ control, name: 'days' }).field;
  const enabled = useController({ control, name: 'enabled' }).field;
  const access = usePaidFeature(getReminderFeature(type.value));

  return (
    <StackScreen
      title={route.params ? t('editor.editTitle') : t('editor.newTitle')}
      backIcon="close"
      actions={
        reminder && (
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => editor.deleteRow(t('editor.deleted'))}
          />
        )
      }
      footer={
        <Button label={t('editor.save')} isLoading={editor.isSaving} onPress={editor.saveRow} />
      }
    >
      <RowGroup>
        {!editor.isNewRow && (
          <SwitchRow
            icon={enabled.value ? 'notifications-outline' : 'notifications-off-outline'}
            tone={enabled.value ? 'info' : 'neutral'}
            title={enabled.value ? t('editor.on') : t('editor.off')}
            isOn={enabled.value}
            onChange={enabled.onChange}
          />
        )}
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
          hint={type.value === 'diary' ? t('editor.diaryHint') : undefined}
          error={editor.errors.days && t('editor.noDays')}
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
      <DiscardChangesGuard hasChanges={editor.hasChanges} />
    </StackScreen>
  );
}
