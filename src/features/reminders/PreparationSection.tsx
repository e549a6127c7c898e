import { buildUpdateEdit, type RowFields } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeRow } from '@/components/forms';
import {
  FieldError,
  FieldLabel,
  RowGroup,
  SectionHeader,
  SwitchRow,
  VStack,
  WeekdayPicker,
} from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useUser } from '@/store';
import { spacing } from '@/theme';
import { useRequestPermission } from './useRequestPermission';

const DEFAULT_TIME = '18:00';

/** The reminders on the evening before homework is due, and before therapy. */
export function PreparationSection(): ReactElement {
  const { t } = useTranslation('reminders');
  const saveEdits = useSaveEdits();
  const requestPermission = useRequestPermission();
  const user = useUser();
  const { homeworkReminderTime, agendaReminderTime, therapyDay } = user;

  function updateUser(changes: Partial<RowFields<'users'>>): void {
    void saveEdits([buildUpdateEdit('users', user, changes)]);
  }

  function setEnabled(field: 'homeworkReminderTime' | 'agendaReminderTime', isOn: boolean): void {
    updateUser({ [field]: isOn ? DEFAULT_TIME : null });
    if (isOn) void requestPermission();
  }

  return (
    <>
      <SectionHeader title={t('preparation.heading')} />
      <RowGroup>
        <SwitchRow
          icon="create-outline"
          title={t('preparation.homework')}
          subtitle={t('preparation.homeworkHint')}
          isOn={homeworkReminderTime !== null}
          onChange={(isOn) => setEnabled('homeworkReminderTime', isOn)}
        />
        {homeworkReminderTime !== null && (
          <TimeRow
            title={t('editor.time')}
            time={homeworkReminderTime}
            onChange={(time) => updateUser({ homeworkReminderTime: time })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="list-outline"
          title={t('preparation.agenda')}
          subtitle={t('preparation.agendaHint')}
          isOn={agendaReminderTime !== null}
          onChange={(isOn) => setEnabled('agendaReminderTime', isOn)}
        />
        {agendaReminderTime !== null && (
          <TimeRow
            title={t('editor.time')}
            time={agendaReminderTime}
            onChange={(time) => updateUser({ agendaReminderTime: time })}
          />
        )}
        {agendaReminderTime !== null && (
          <VStack gap="sm" style={{ paddingVertical: spacing.md }}>
            <FieldLabel>{t('preparation.therapyDay')}</FieldLabel>
            <WeekdayPicker
              role="radio"
              selectedDays={therapyDay === null ? [] : [therapyDay]}
              onPressDay={(weekday) => updateUser({ therapyDay: weekday })}
            />
            {therapyDay === null && <FieldError message={t('preparation.noTherapyDay')} />}
          </VStack>
        )}
      </RowGroup>
    </>
  );
}
