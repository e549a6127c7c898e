import {
  buildCreateEdit,
  MAX_AFFIRMATIONS_PER_DAY,
  MIN_AFFIRMATION_WINDOW_MINUTES,
  SINGLETON_ROW_ID,
  type AffirmationScheduleFields,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, TimeRow } from '@/components/forms';
import {
  Button,
  ChipGroup,
  FieldError,
  FieldLabel,
  Separator,
  Text,
  VStack,
} from '@/components/ui';
import { useRequestPermission, WeekdaysField } from '@/features/reminders';
import { useRowEditor } from '@/hooks';
import { scheduleFormSchema } from './scheduleFormSchema';

interface ScheduleSheetProps {
  maxPerDay: number;
  onClose: () => void;
}

export function ScheduleSheet({ maxPerDay, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation('affirmations');
  const requestPermission = useRequestPermission();
  const { control, ...editor } = useRowEditor({
    collection: 'affirmationSchedules',
    rowId: SINGLETON_ROW_ID,
    schema: scheduleFormSchema,
    getInitialValues: (schedule): AffirmationScheduleFields => ({
      perDay: schedule?.perDay ?? 1,
      windowStart: schedule?.windowStart ?? '09:00',
      windowEnd: schedule?.windowEnd ?? '20:00',
      quietDays: schedule?.quietDays ?? [],
    }),
    convertToFields: (values) => values,
    buildCreateEdits: (id, fields) => [buildCreateEdit('affirmationSchedules', id, fields)],
    onSaved: (fields) => fields.perDay > 0 && requestPermission(),
    onClose,
  });
  const perDay = useController({ control, name: 'perDay' }).field;
  const windowStart = useController({
    control,
    name: 'windowStart',
    rules: { deps: 'windowEnd' },
  }).field;
  const windowEnd = useController({ control, name: 'windowEnd' }).field;
  const quietDays = useController({ control, name: 'quietDays' }).field;

  return (
    <FormSheet
      title={t('schedule.title')}
      hasChanges={editor.hasChanges}
      onClose={onClose}
      footer={
        <Button label={t('schedule.save')} isLoading={editor.isSaving} onPress={editor.saveRow} />
      }
    >
      <VStack gap="sm">
        <FieldLabel>{t('schedule.perDay')}</FieldLabel>
        <ChipGroup
          label={t('schedule.perDay')}
          options={Array.from({ length: maxPerDay + 1 }, (_, value) => ({
            value,
            label: value === 0 ? t('schedule.none') : t('schedule.perDayOption', { perDay: value }),
          }))}
          value={perDay.value}
          onChange={perDay.onChange}
        />
        <Text variant="caption" tone="secondary">
          {maxPerDay < MAX_AFFIRMATIONS_PER_DAY
            ? t('schedule.perDayLocked')
            : t('schedule.perDayHint')}
        </Text>
      </VStack>
      <VStack>
        <Separator />
        <TimeRow
          title={t('schedule.windowStart')}
          time={windowStart.value}
          onChange={windowStart.onChange}
        />
        <Separator />
        <TimeRow
          title={
            windowEnd.value < windowStart.value
              ? t('schedule.windowEndNextDay')
              : t('schedule.windowEnd')
          }
          time={windowEnd.value}
          onChange={windowEnd.onChange}
        />
        <Separator />
      </VStack>
      <FieldError
        message={
          editor.errors.windowEnd &&
          t('schedule.windowTooShort', { minuteCount: MIN_AFFIRMATION_WINDOW_MINUTES })
        }
      />
      <WeekdaysField
        label={t('schedule.quietDays')}
        hint={t('schedule.quietDaysHint')}
        error={editor.errors.quietDays && t('schedule.allDaysQuiet')}
        days={quietDays.value}
        onChange={quietDays.onChange}
      />
    </FormSheet>
  );
}
