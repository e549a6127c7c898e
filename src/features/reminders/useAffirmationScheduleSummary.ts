import { useTranslation } from 'react-i18next';
import { formatTime } from '@/i18n';
import { useServices } from '@/services';
import { useRows } from '@/store';
import { formatWeekdays } from './formatWeekdays';

/** Describes when affirmations arrive, or returns null if none do. */
export function useAffirmationScheduleSummary(): string | null {
  const { t } = useTranslation('reminders');
  const uses24HourClock = useServices().locale.uses24HourClock();
  const [schedule] = useRows('affirmationSchedules');
  if (!schedule || schedule.perDay === 0) return null;

  const summary = t('affirmations.summary', {
    perDay: schedule.perDay,
    start: formatTime(schedule.windowStart, uses24HourClock),
    end: formatTime(schedule.windowEnd, uses24HourClock),
  });
  if (schedule.quietDays.length === 0) return summary;
  return t('affirmations.summaryWithQuietDays', {
    summary,
    days: formatWeekdays(schedule.quietDays),
  });
}
