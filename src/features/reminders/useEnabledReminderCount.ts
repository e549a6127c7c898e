import { useRows, useUser } from '@/store';

/** Counts the reminders that are on, including those for homework and the agenda. */
export function useEnabledReminderCount(): number {
  const { homeworkReminderTime, agendaReminderTime } = useUser();
  const rowCount = useRows('reminders').filter(({ enabled }) => enabled).length;
  return rowCount + [homeworkReminderTime, agendaReminderTime].filter(Boolean).length;
}
