import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import { formatDate } from '@/i18n';
import { getCountValues } from '../getCountValues';
import { UNDO_RETENTION_DAY_COUNT } from '../job/ImportJob';
import type { ImportRecord } from '../job/ImportStorage';
import { UndoImportButton } from '../progress/UndoImportButton';

export function RecentImports({ records }: { records: readonly ImportRecord[] }): ReactElement {
  const { t } = useTranslation('dataImport');
  return (
    <>
      <SectionHeader title={t('recent.title')} />
      <RowGroup>
        {[...records].reverse().map((record) => (
          <ListRow
            key={record.id}
            title={record.fileName}
            subtitle={t('recent.subtitle', {
              ...getCountValues(record.cardCount),
              date: formatDate(record.date, 'monthDay'),
            })}
            trailing={<UndoImportButton isInline record={record} />}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('undo.period', { dayCount: UNDO_RETENTION_DAY_COUNT })}
      </Text>
    </>
  );
}
