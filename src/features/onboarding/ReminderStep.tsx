import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeRow } from '@/components/forms';
import { Artwork, Icon, RowGroup } from '@/components/ui';
import { ON_ARTWORK_COLOR, useIsNarrowScreen } from '@/theme';

export function ReminderStep({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactElement {
  const { t } = useTranslation('onboarding');
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <Artwork size={isNarrowScreen ? 170 : 260} palette="dusk" style={{ alignSelf: 'center' }}>
        <Icon name="notifications-outline" size={64} color={ON_ARTWORK_COLOR} />
      </Artwork>
      <RowGroup>
        <TimeRow icon="time-outline" title={t('reminder.time')} time={time} onChange={onChange} />
      </RowGroup>
    </>
  );
}
