import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

/** A `RowGroup` row that opens the import. */
export function ImportRow(): ReactElement {
  const { t } = useTranslation('dataImport');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('row.title')}
      subtitle={t('row.subtitle')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
