import { buildRestoreEdit, type JournalEntry } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, Sheet, TextButton } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { formatDate } from '@/i18n';
import { getEntryName } from '../getEntryName';

/** A header button that opens the soft-deleted `entries`, each with Restore. */
export function DeletedEntries({ entries }: { entries: JournalEntry[] }): ReactElement {
  const { t } = useTranslation('journal');
  const saveEdits = useSaveEdits();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="archive-outline"
        label={t('deleted.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          overline={t('deleted.retention')}
          title={t('deleted.title')}
          onClose={() => setIsOpen(false)}
        >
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
        </Sheet>
      )}
    </>
  );
}
