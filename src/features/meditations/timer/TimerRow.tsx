import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui';
import { TimerSheet } from './TimerSheet';

export function TimerRow(): ReactElement {
  const { t } = useTranslation('meditations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="timer-outline"
          title={t('timer.title')}
          subtitle={t('timer.summary')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <TimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
