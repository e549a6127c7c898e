import { ALL_DATES, buildRestoreEdit, isLiveRow, sortJournalEntries } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/states';
import { ListRow, RowGroup, Sheet, Text, TextButton } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { formatDate } from '@/i18n';
import { useRowsInRange } from '@/store';
import { getEntryName } from '../getEntryName';
import { JOURNAL_COLLECTIONS } from './useJournalEntries';

/** Lists the soft-deleted entries of every month, each with Restore. */
export function DeletedEntriesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('journal');
  const saveEdits = useSaveEdits();
  const { rows, ...load } = useRowsInRange(JOURNAL_COLLECTIONS, ALL_DATES);
  const entries = sortJournalEntries(rows.journalEntries.filter((entry) => !isLiveRow(entry)));
  return (
    <Sheet overline={t('deleted.retention')} title={t('deleted.title')} onClose={onClose}>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => {
            const title = getEntryName(entry);
            return (
              <ListRow
                key={entry.id}
                title={title}
                subtitle={formatDate(entry.date, 'monthDayYear')}
                trailing={
                  <TextButton
                    label={t('deleted.restore')}
                    aria-label={t('deleted.restoreEntry', { title })}
                    onPress={() => saveEdits([buildRestoreEdit('journalEntries', entry)])}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
      <LoadState load={load} skeletonHeights={[64]}>
        {entries.length === 0 && <Text tone="secondary">{t('deleted.empty')}</Text>}
      </LoadState>
    </Sheet>
  );
}
