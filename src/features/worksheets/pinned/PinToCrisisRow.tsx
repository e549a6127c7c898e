import {
  buildCreateEdit,
  buildDeleteEdit,
  getMonth,
  isLiveRow,
  type JournalEntry,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useRow } from '@/store';

export function PinToCrisisRow({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation('worksheets');
  const saveEdits = useSaveEdits();
  const pin = useRow('pinnedWorksheets', entry.id);
  // Release 1.0 can move the entry to a month that Crisis would not load.
  const isPinned =
    pin !== undefined && isLiveRow(pin) && getMonth(pin.entryDate) === getMonth(entry.date);

  function togglePin(): void {
    void saveEdits([
      isPinned
        ? buildDeleteEdit('pinnedWorksheets', pin)
        : buildCreateEdit('pinnedWorksheets', entry.id, { entryDate: entry.date }),
    ]);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="help-buoy-outline"
        title={t('result.pin')}
        subtitle={t('result.pinSubtitle')}
        isOn={isPinned}
        onChange={togglePin}
      />
    </RowGroup>
  );
}
