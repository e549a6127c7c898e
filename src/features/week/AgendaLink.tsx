import { findUpcomingSession, getLocalTime, listDates } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation, useClockValue, useSignUpDate, useToday, useWeekRange } from '@/hooks';
import { useServices } from '@/services';
import { getToday } from '@/services/device/getToday';
import { useCardsInRange, useUser } from '@/store';

function AgendaLinkRow({ session }: { session: 'today' | 'tomorrow' }): ReactElement {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const today = useToday();
  const range = { startDate: useWeekRange(today).startDate, endDate: today };
  const { cards, status } = useCardsInRange(range);
  const signUpDate = useSignUpDate();
  // Today's card is on the same screen, and can still be filled in.
  const missedDates = listDates(range)
    .filter((date) => date >= signUpDate && date < today)
    .filter((date) => !cards.some((card) => card.date === date));
  const blankDayCount = status === 'ready' ? missedDates.length : 0;
  return (
    <RowGroup>
      <ListRow
        icon="chatbubbles-outline"
        title={t(`link.${session}`)}
        subtitle={t('link.blankDays', { count: blankDayCount })}
        onPress={() => navigation.navigate('WeekGrid')}
      />
    </RowGroup>
  );
}

/** Links to the agenda on the therapy day and the evening before. At other times it renders nothing. */
export function AgendaLink(): ReactElement | null {
  const { clock } = useServices();
  const { therapyDay } = useUser();
  const session = useClockValue(() => {
    if (therapyDay === null) return 'none';
    const time = getLocalTime(new Date(clock.getNow()), clock.getTimeZone());
    return findUpcomingSession(therapyDay, getToday(clock), time);
  });
  return session === 'none' ? null : <AgendaLinkRow session={session} />;
}
