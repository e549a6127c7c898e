import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { useEveningDate, useToday } from '@/hooks';
import { formatDate } from '@/i18n';

interface OtherDayOfferProps {
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** Between midnight and the end of the evening, offers yesterday's card from today's, and the reverse. */
export function OtherDayOffer({ selectedDate, onSelect }: OtherDayOfferProps): ReactElement | null {
  const { t } = useTranslation('today');
  const today = useToday();
  const eveningDate = useEveningDate();
  if (eveningDate === today || selectedDate < eveningDate) return null;

  const offeredDate = selectedDate === today ? eveningDate : today;
  const offeredDay = offeredDate === today ? 'today' : 'yesterday';
  return (
    <RowGroup>
      <ListRow
        icon="moon-outline"
        title={t(`dayOffer.${offeredDay}.title`)}
        subtitle={t(`dayOffer.${offeredDay}.subtitle`, { day: formatDate(offeredDate, 'weekday') })}
        onPress={() => onSelect(offeredDate)}
      />
    </RowGroup>
  );
}
