import {
  affirmationScheduleSchema,
  countWindowMinutes,
  MIN_AFFIRMATION_WINDOW_MINUTES,
  timeOfDayField,
  weekdaysField,
} from '@midpath/core';

/** Refuses a schedule that is on, but has no time in which to deliver. */
export const scheduleFormSchema = affirmationScheduleSchema.shape({
  windowEnd: timeOfDayField.test(
    'windowLength',
    (_windowEnd, { parent }) =>
      parent.perDay === 0 || countWindowMinutes(parent) >= MIN_AFFIRMATION_WINDOW_MINUTES,
  ),
  quietDays: weekdaysField.test(
    'activeDay',
    (quietDays, { parent }) => parent.perDay === 0 || quietDays.length < 7,
  ),
});
