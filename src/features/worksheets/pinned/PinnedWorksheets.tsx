import { getEntrySummary, type JournalEntry } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, SectionHeader, Sheet } from '@/components/ui';
import { findWorksheet } from '@content/worksheets';
import { ResultBlocks } from '../blocks/ResultBlocks';

/** Lists pinned results on Crisis, and opens each read-only in a sheet. It needs no account. */
export function PinnedWorksheets({
  entries,
}: {
  entries: readonly JournalEntry[];
}): ReactElement | null {
  const { t } = useTranslation('worksheets');
  const [openEntryId, setOpenEntryId] = useState<string>();
  const openEntry = entries.find(({ id }) => id === openEntryId);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('pinned.title')} />
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon="reader-outline"
            tone="success"
            title={entry.title}
            subtitle={getEntrySummary(entry)}
            onPress={() => setOpenEntryId(entry.id)}
          />
        ))}
      </RowGroup>
      {openEntry && <ResultSheet entry={openEntry} onClose={() => setOpenEntryId(undefined)} />}
    </>
  );
}

function ResultSheet({
  entry,
  onClose,
}: {
  entry: JournalEntry;
  onClose: () => void;
}): ReactElement {
  const caution = findWorksheet(entry.worksheetId)?.caution;
  return (
    <Sheet title={entry.title} onClose={onClose}>
      {caution && <Notice isStatic message={caution} />}
      <ResultBlocks entry={entry} />
    </Sheet>
  );
}
