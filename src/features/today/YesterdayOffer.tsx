import { addDays, getLocalTime } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { useClockValue } from '@/hooks';
import { formatDate } from '@/i18n';
import { useServices } from '@/services';
import { selectCard, useAppSelector } from '@/store';

/** Before this local time, someone who opens the app has probably not gone to bed yet. */
const OFFER_END_TIME = '04:00';

export function YesterdayOffer({
  today,
  onSelect,
}: {
  today: string;
  onSelect: (date: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('today');
  const { clock } = useServices();
  const yesterday = addDays(today, -1);
  const isBeforeEndTime = useClockValue(
    () => getLocalTime(new Date(clock.getNow()), clock.getTimeZone()) < OFFER_END_TIME,
  );
  const isOffered = useAppSelector((state) => isBeforeEndTime && !selectCard(state, yesterday));
  if (!isOffered) return null;
  return (
    <RowGroup>
      <ListRow
        icon="moon-outline"
        title={t('yesterdayOffer.title')}
        subtitle={t('yesterdayOffer.subtitle', { day: formatDate(yesterday, 'weekday') })}
        onPress={() => onSelect(yesterday)}
      />
    </RowGroup>
  );
}
