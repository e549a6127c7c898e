import { areRemindersEqual, type ReminderFields } from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks';
import { useRows } from '@/store';

/**
 * Returns a check that fails, with a toast, if a reminder other than `id` equals `fields`. Two phones can
 * still create equal reminders, so switching one off always passes.
 */
export function useRequireUniqueReminder(): (fields: ReminderFields, id?: string) => boolean {
  const { t } = useTranslation('reminders');
  const showToast = useToast();
  const reminders = useRows('reminders');
  return (fields, id) => {
    const duplicate = reminders.find(
      (other) => other.id !== id && areRemindersEqual(other, fields),
    );
    if (!duplicate || !fields.enabled) return true;
    showToast({ message: t(duplicate.enabled ? 'editor.duplicate' : 'editor.disabledDuplicate') });
    return false;
  };
}
