import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

export function WorksheetsRow(): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="reader-outline"
      tone="success"
      title={t('library.row')}
      subtitle={t('library.rowSubtitle')}
      onPress={() => navigation.navigate('Worksheets')}
    />
  );
}
