import {
  addDays,
  getEntryItemId,
  getHomeworkRange,
  isCardFinished,
  listOpenHomework,
  SINGLETON_ROW_ID,
  type NotificationSettings,
} from '@midpath/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useClockValue, useToday } from '@/hooks';
import { useServices } from '@/services';
import {
  selectRow,
  selectRowsInRange,
  useAppSelector,
  useRangeLoad,
  useRow,
  useRows,
  useUser,
} from '@/store';
import { AFFIRMATIONS } from '@content/affirmations';

const HOMEWORK_COLLECTIONS = ['homeworkItems'] as const;
const NO_COLLECTIONS = [] as const;

/** Yesterday's card counts too, because a reminder soon after midnight asks for it. */
function useFinishedCardDates(today: string): string[] {
  const targets = useRows('targets');
  const dates = [addDays(today, -1), today];
  return useAppSelector(
    (state) =>
      dates.filter((date) =>
        isCardFinished({
          entry: selectRow(state, 'diaryEntries', date),
          targets,
          findAnswer: (id) => selectRow(state, 'entryTargets', getEntryItemId(date, id)),
        }),
      ),
    shallowEqual,
  );
}

/** Returns null while the homework loads. Unless `isEnabled`, it loads none. */
function useHomeworkDueDates(today: string, isEnabled: boolean): string[] | null {
  const range = getHomeworkRange(today);
  const { status } = useRangeLoad(isEnabled ? HOMEWORK_COLLECTIONS : NO_COLLECTIONS, range);
  const dueDates = useAppSelector((state) => {
    if (!isEnabled) return [];
    const { homeworkItems } = selectRowsInRange(state, HOMEWORK_COLLECTIONS, range);
    return listOpenHomework(homeworkItems).map(({ dueDate }) => dueDate);
  }, shallowEqual);
  return status === 'loading' ? null : dueDates;
}

/** Returns null until all of the settings are loaded. */
export function useNotificationSettings(): NotificationSettings | null {
  const { clock } = useServices();
  const today = useToday();
  const timeZone = useClockValue(() => clock.getTimeZone());
  const user = useUser();
  const reminders = useRows('reminders');
  const affirmationSchedule = useRow('affirmationSchedules', SINGLETON_ROW_ID);
  const finishedCardDates = useFinishedCardDates(today);
  const homeworkDueDates = useHomeworkDueDates(today, user.homeworkReminderTime !== null);

  return useMemo(
    () =>
      homeworkDueDates && {
        uid: user.id,
        timeZone,
        reminders,
        affirmationSchedule,
        affirmations: AFFIRMATIONS,
        finishedCardDates,
        preparation: { ...user, homeworkDueDates },
      },
    [affirmationSchedule, finishedCardDates, homeworkDueDates, reminders, timeZone, user],
  );
}
